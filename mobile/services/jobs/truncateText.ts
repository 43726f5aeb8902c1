const MAX_CHARACTER_COUNT = 70;

/** Shortens `text` for quoting inside a sentence, without splitting a surrogate pair. */
export function truncateText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_CHARACTER_COUNT) return text;
  return `${characters.slice(0, MAX_CHARACTER_COUNT).join('').trimEnd()}…`;
}
