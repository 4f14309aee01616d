/** i18next formats for words that depend on an interpolated value, as in `{{month, withDe}}`. */
export const GRAMMAR_FORMATS: Record<string, (value: string | number) => string> = {
  // French: "de mars", "d’avril"
  withDe: value => (/^[aeiouàâéèêîô]/i.test(String(value)) ? `d’${value}` : `de ${value}`),
  // French: "1er mars", "2 mars"
  ordinalDay: value => String(value).replace(/\b1\b/, '1er'),
  // Spanish: "y Ana", "e Isabel"
  withY: value => (/^h?[ií](?![aeou])/i.test(String(value)) ? `e ${value}` : `y ${value}`),
};
