const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Drops case and accents, and the typographic apostrophe that iOS substitutes while typing. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/ß/g, 'ss')
    .replace(/’/g, "'");
}

/**
 * Returns a function that lists the items whose text holds every word of a query, ignoring case
 * and accents. Memoize it: the texts are normalized once, on the first query that is not blank.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const texts: string[] = [];
  return query => {
    const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
    return items.filter((item, index) =>
      words.every(word => (texts[index] ??= normalizeSearchText(getText(item))).includes(word)),
    );
  };
}
