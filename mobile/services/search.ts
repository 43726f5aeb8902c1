/** Removes letter case, accents and the typographic apostrophe that phone keyboards insert. */
function normaliseForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();
}

/** Returns true when every word of `searchText` occurs in one of `fields`. */
export function matchesSearch(searchText: string, fields: string[]): boolean {
  const content = normaliseForSearch(fields.join(' '));
  return normaliseForSearch(searchText)
    .split(/\s+/)
    .every((word) => content.includes(word));
}
