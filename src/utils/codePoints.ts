export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Decides by UTF-16 length where possible, so that a very large input is never iterated. */
export function exceedsCodePoints(text: string, maxCount: number): boolean {
  if (text.length <= maxCount) {
    return false;
  }
  return text.length > 2 * maxCount || countCodePoints(text) > maxCount;
}
