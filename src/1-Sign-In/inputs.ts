import type { ValidationRule } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** For a code that is copied character by character. */
export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  spellCheck: false,
  style: { letterSpacing: 2 },
} satisfies TextInputProps;

/** Rules that give an empty value and a malformed one the same `message`. */
export function createPatternRules(
  pattern: RegExp,
  message: string,
): { required: string; pattern: ValidationRule<RegExp> } {
  return { required: message, pattern: { value: pattern, message } };
}
