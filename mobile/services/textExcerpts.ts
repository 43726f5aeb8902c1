const MAX_CHARACTER_COUNT = 70;
const PARTIAL_LAST_WORD_PATTERN = /\s+\S{0,20}$/;

/** Shortens `text` for quoting inside a sentence, at a word boundary where there is one. */
export function truncateText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_CHARACTER_COUNT) return text;
  const prefix = characters.slice(0, MAX_CHARACTER_COUNT).join('');
  return `${prefix.replace(PARTIAL_LAST_WORD_PATTERN, '')}…`;
}

export function getFirstLine(text: string): string {
  const [firstLine = ''] = text.split('\n');
  return firstLine;
}
