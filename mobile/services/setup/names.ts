function normaliseName(name: string): string {
  return name.normalize('NFKC').replace(/\s+/g, ' ').replace(/[‘’]/g, "'").toLowerCase();
}

/** Returns true when two trimmed names differ only in letter case, spacing or apostrophe style. */
export function isSameName(left: string, right: string): boolean {
  return normaliseName(left) === normaliseName(right);
}
