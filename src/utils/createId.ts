import { uuidv7 } from 'uuidv7';

/** Version 7 sorts by time, so the index entries of posts saved together share database pages. */
export function createId(): string {
  return uuidv7();
}
