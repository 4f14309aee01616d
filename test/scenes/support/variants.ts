import type { Page, ViewportSize } from '@playwright/test';

export interface Variant {
  colorScheme: 'dark' | 'light';
  viewport: ViewportSize;
  locale: string;
  fontScale: number;
}

const SMALL_VIEWPORT = { width: 320, height: 568 };

export const DEFAULT_VARIANT: Variant = {
  colorScheme: 'dark',
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  fontScale: 1,
};

const LARGE_TEXT = { colorScheme: 'dark', fontScale: 2 } as const;

export const VARIANTS = {
  dark: DEFAULT_VARIANT,
  light: { ...DEFAULT_VARIANT, colorScheme: 'light' },
  smallLight: { ...DEFAULT_VARIANT, colorScheme: 'light', viewport: SMALL_VIEWPORT },
  smallDark: { ...DEFAULT_VARIANT, viewport: SMALL_VIEWPORT },
  smallGerman: { ...DEFAULT_VARIANT, locale: 'de-DE', viewport: SMALL_VIEWPORT },
  // French has the longest sentences and German the longest words. Each has a viewport of its own,
  // because the app reads `fontScale` on a resize.
  largeFrench: { ...LARGE_TEXT, locale: 'fr-FR', viewport: { width: 375, height: 812 } },
  largeGerman: { ...LARGE_TEXT, locale: 'de-DE', viewport: { width: 375, height: 800 } },
} satisfies Record<string, Variant>;

/** The first frame delivers the resize, the second `onLayout`, and the third paints its result. */
export function waitForLayout(phone: Page): Promise<void> {
  return phone.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

export async function applyVariant(phone: Page, variant: Variant): Promise<void> {
  await phone.evaluate(({ fontScale, locale }) => {
    window.sheafDisplay.setFontScale(fontScale);
    return window.sheafDisplay.setLocale(locale);
  }, variant);
  await phone.emulateMedia({ colorScheme: variant.colorScheme });
  await phone.setViewportSize(variant.viewport);
  await waitForLayout(phone);
  if (variant.fontScale !== 1) {
    await phone.evaluate(() => window.sheafDisplay.scaleText());
  }
}
