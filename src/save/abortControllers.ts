/** Returns a controller that is aborted with `parentSignal`, and can also be aborted alone. */
export function createChildController(parentSignal: AbortSignal | undefined): AbortController {
  const controller = new AbortController();
  if (parentSignal?.aborted) {
    controller.abort();
  }
  parentSignal?.addEventListener('abort', () => controller.abort());
  return controller;
}

/**
 * Waits for all `tasks`. On the first rejection it aborts `controller` and still waits for the other
 * tasks, so that none writes a file after the clean-up, then rethrows that first error.
 */
export async function waitForAllOrAbort(
  tasks: Promise<unknown>[],
  controller: AbortController,
): Promise<void> {
  try {
    await Promise.all(tasks);
  } catch (error) {
    controller.abort();
    await Promise.allSettled(tasks);
    throw error;
  }
}
