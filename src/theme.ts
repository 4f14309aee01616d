import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const darkColors = {
  background: '#0B0B0D',
  surface: '#1A1A1E',
  surfaceRaised: '#27272D',
  border: '#34343B',
  text: '#F6F3EE',
  textMuted: '#ABA8A3',
  primary: '#C22B2B',
  onPrimary: '#FFFFFF',
  activeTabIcon: '#E5484D',
  accent: '#62D0F5',
  onAccent: '#06222D',
  accentSurface: '#12303B',
  accentMuted: '#3A6C7F',
  success: '#6FD19A',
  successSurface: '#1F3028',
  warning: '#F2B84B',
  warningSurface: '#352C1B',
  danger: '#FF8A80',
  dangerSurface: '#3A2325',
  backdrop: '#000000A6',
};

export type ColorName = keyof typeof darkColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

const lightColors: Theme['colors'] = {
  background: '#F6F3EE',
  surface: '#FFFFFF',
  surfaceRaised: '#ECE8E1',
  border: '#DDD8D0',
  text: '#1B1A19',
  textMuted: '#625F5B',
  primary: '#B12020',
  onPrimary: '#FFFFFF',
  activeTabIcon: '#B12020',
  accent: '#08628A',
  onAccent: '#FFFFFF',
  accentSurface: '#DDF0F8',
  accentMuted: '#90B8CA',
  success: '#1B6E42',
  successSurface: '#DCF1E3',
  warning: '#855400',
  warningSurface: '#FCEBC7',
  danger: '#B12020',
  dangerSurface: '#FCE2DF',
  backdrop: '#1B1A1980',
};

export const themes: Record<'dark' | 'light', Theme> = {
  dark: { isDark: true, colors: darkColors },
  light: { isDark: false, colors: lightColors },
};

/** The meaning of a badge or a notice. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export function getToneColorName(tone: Tone): ColorName {
  return tone === 'neutral' ? 'textMuted' : tone;
}

export function getToneBackground(theme: Theme, tone: Tone): string {
  return theme.colors[tone === 'neutral' ? 'surfaceRaised' : (`${tone}Surface` as const)];
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 10, card: 14, sheet: 22, pill: 999 } as const;
export const TOUCH_TARGET = 48;
export const CONTROL_HEIGHT = 52;
export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.35)';

// One family per weight: with `fontWeight`, Android falls back to the system font.
export const FONTS = {
  display: 'PlayfairDisplay-Bold',
  heading: 'EBGaramond-SemiBold',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
} as const;

const displayFont: TextStyle = { fontFamily: FONTS.display, fontVariant: ['lining-nums'] };
const headingFont: TextStyle = { fontFamily: FONTS.heading, fontVariant: ['lining-nums'] };

export const textStyles = StyleSheet.create({
  hero: { ...displayFont, fontSize: 56, lineHeight: 68 },
  screenTitle: { ...displayFont, fontSize: 32, lineHeight: 42 },
  statistic: { ...displayFont, fontSize: 28, lineHeight: 36 },
  headline: { ...headingFont, fontSize: 26, lineHeight: 32 },
  title: { ...headingFont, fontSize: 22, lineHeight: 28 },
  button: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  action: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof textStyles;

export const stateStyles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the current theme's style sheet, which is built on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(defineStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
