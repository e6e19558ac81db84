import { setImmediate } from 'node:timers/promises';

const MAX_POLL_COUNT = 1_000;

/** Polls once per turn of the event loop. It suits the in-memory fakes, which use no timers. */
export async function waitUntil(predicate: () => boolean): Promise<void> {
  for (let pollCount = 0; !predicate(); pollCount++) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(`predicate was still false after ${MAX_POLL_COUNT} polls: ${predicate}`);
    }
    await setImmediate();
  }
}
