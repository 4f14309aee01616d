import { getToneBackground, getToneColorName, themes, type Tone } from './theme';

const MIN_CONTRAST = 4.5;
const TONES: Tone[] = ['neutral', 'accent', 'success', 'warning', 'danger'];

function parseChannel(color: string, index: number) {
  return parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
}

/** The WCAG relative luminance of `color`. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseChannel(color, index);
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrast(...luminances: [number, number]) {
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(themes))('the %s theme', (_name, theme) => {
  const { colors } = theme;

  test.each([
    ['textMuted', 'surfaceRaised'],
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
    ['accent', 'accentSurface'],
  ] as const)('has readable %s text on %s', (foreground, background) => {
    const contrast = getContrast(
      getLuminance(colors[foreground]),
      getLuminance(colors[background]),
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(TONES)('has a readable %s badge', tone => {
    const contrast = getContrast(
      getLuminance(colors[getToneColorName(tone)]),
      getLuminance(getToneBackground(theme, tone)),
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
