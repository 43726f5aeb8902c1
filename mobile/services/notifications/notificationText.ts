const MAX_EXCERPT_LENGTH = 120;
const MAX_LINE_COUNT = 4;

/** Returns "Water check at Riverside Court". */
export function formatJobName(job: { taskTypeName: string; siteName: string }): string {
  return `${job.taskTypeName} at ${job.siteName}`;
}

/** Returns the start of a user's `text` on one line. */
export function formatExcerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

/** Returns "Refit the tank lid (Riverside Court)". */
export function formatActionName(description: string, siteName: string): string {
  return `${formatExcerpt(description)} (${siteName})`;
}

/** Joins the `lines` that an expanded notification can show, and counts the rest. */
export function formatLines(lines: string[]): string {
  if (lines.length <= MAX_LINE_COUNT) return lines.join('\n');
  const shownLines = lines.slice(0, MAX_LINE_COUNT - 1);
  return [...shownLines, `and ${lines.length - shownLines.length} more`].join('\n');
}
