import { textStyles, type TextVariant } from '../theme';

/** From this font scale on, layouts drop decoration and stack what was side by side. */
export const LARGE_FONT_SCALE = 1.5;

const CHARACTER_WIDTH_EM = 0.55;

/** The approximate width of `text` on one line, at a font scale of 1. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  return text.length * CHARACTER_WIDTH_EM * textStyles[variant].fontSize;
}

/** The width below which `text` breaks inside a word. React Native has no `min-content`. */
export function estimateMinTextWidth(text: string, variant: TextVariant): number {
  return Math.max(...text.split(' ').map(word => estimateTextWidth(word, variant)));
}
