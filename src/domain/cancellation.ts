import { SaveError } from './saveError';

function createCancelledError(): SaveError {
  return new SaveError('Cancelled', 'signal was aborted');
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw createCancelledError();
  }
}

/** Runs `task`, but rejects with `Cancelled` as soon as `signal` is aborted, even if `task` ignores it. */
export function runUntilCancelled<Result>(
  task: () => Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    const onAbort = () => reject(createCancelledError());
    signal?.addEventListener('abort', onAbort);
    task()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', onAbort));
  });
}
