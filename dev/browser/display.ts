// Display settings that change under an open screen. react-native-web has no font scale, so this
// file applies React Native's scaling rules to the rendered page.
import { Dimensions, type ScaledSize, type TextProps } from 'react-native';
import { applyLanguage, i18n } from '../../src/i18n';

/** The part of React's tree node that `findTextProps` reads. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const getBrowserDimensions = Dimensions.get;
let textAnimations: Animation[] = [];

/** The scaling props never reach the DOM, so they are read from the components above `element`. */
function findTextProps(element: Element): TextProps {
  const [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  let props: TextProps = {};
  let parent: Fiber | null = fiber?.return;
  while (parent && typeof parent.type !== 'string') {
    props = { ...parent.memoizedProps, ...props };
    parent = parent.return;
  }
  return props;
}

/** An animation overrides the style that React manages, and cancelling it restores that style. */
function overrideStyle(element: Element, style: Keyframe): void {
  textAnimations.push(element.animate([style], { fill: 'forwards' }));
}

export const display = {
  async setLocale(locale: string): Promise<void> {
    if (locale !== i18n.language) {
      await applyLanguage(null, locale);
    }
  },

  /** Components read the new `fontScale` at the next window resize. Call `scaleText` after it. */
  setFontScale(fontScale: number): void {
    textAnimations.forEach(animation => animation.cancel());
    textAnimations = [];
    // `useWindowDimensions` requires the same object for as long as the size is unchanged.
    const scaledSizes = new Map<ScaledSize, ScaledSize>();
    Dimensions.get = name => {
      const size = getBrowserDimensions(name);
      const scaledSize = scaledSizes.get(size) ?? { ...size, fontScale };
      scaledSizes.set(size, scaledSize);
      return scaledSize;
    };
  },

  /** Scales the font size and line height of every text and input that is rendered now. */
  scaleText(): void {
    const { fontScale } = Dimensions.get('window');
    // Nested text inherits its size, so every size is read before any is changed.
    const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span')].map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, props: findTextProps(element) };
    });

    for (const { element, fontSize, lineHeight, props } of texts) {
      const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
      const scale = Math.min(fontScale, maxScale || Infinity);
      overrideStyle(element, {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      });
    }
    for (const { element, props } of texts) {
      if (props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
        const ratio = (element.clientWidth - 1) / element.scrollWidth;
        overrideStyle(element, {
          fontSize: `calc(${getComputedStyle(element).fontSize} * ${ratio})`,
        });
      }
    }
  },
};
