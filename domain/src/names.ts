/** Returns one key for trimmed names that differ only in letter case, spacing or apostrophe style. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').replace(/\s+/g, ' ').replace(/[‘’]/g, "'").toLowerCase();
}

export function isSameName(left: string, right: string): boolean {
  return getNameKey(left) === getNameKey(right);
}
