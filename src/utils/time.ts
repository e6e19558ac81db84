export const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Counts whole days. */
export function countDaysSince(time: number): number {
  return Math.max(Math.floor((Date.now() - time) / MS_PER_DAY), 0);
}
