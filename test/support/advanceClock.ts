/** Fixes `Date.now()` at `durationMs` from now, until the returned spy is restored. */
export function advanceClock(durationMs: number) {
  const time = Date.now() + durationMs;
  return jest.spyOn(Date, 'now').mockReturnValue(time);
}
