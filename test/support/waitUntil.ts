import { setImmediate } from 'node:timers/promises';

/** Polls once per turn of the event loop, also under fake timers. The test's timeout bounds it. */
export async function waitUntil(predicate: () => boolean): Promise<void> {
  while (!predicate()) {
    await setImmediate();
  }
}
