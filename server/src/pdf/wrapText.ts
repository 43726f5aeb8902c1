/** After a space, or a hyphen between letters. A minus sign thus stays with its number. */
const WORD_BREAK_PATTERN = /(?<= )|(?<=\p{L}-)(?=\p{L})/u;

/**
 * Splits `text` into lines at matches of `breakPattern`. Text between two matches is split only
 * when it does not fit on a line by itself.
 */
export function wrapText(
  text: string,
  isFitting: (line: string) => boolean,
  breakPattern = WORD_BREAK_PATTERN,
): string[] {
  return text.split('\n').flatMap((paragraph) => {
    const fragments = paragraph
      .split(breakPattern)
      .flatMap((word) => (isFitting(word.trimEnd()) ? word : [...word]));
    const lines: string[] = [];
    let line = '';
    for (const fragment of fragments) {
      if (line !== '' && !isFitting((line + fragment).trimEnd())) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += fragment;
    }
    return [...lines, line.trimEnd()];
  });
}
