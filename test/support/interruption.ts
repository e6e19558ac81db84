import type { TestServices } from './createTestServices';

/**
 * - `error`: the operation rejects and has no effect.
 * - `lateError`: the operation takes effect and then rejects.
 * - `kill`: the operation takes effect, and then nothing runs any more.
 */
export type InterruptionMode = 'error' | 'lateError' | 'kill';

export interface Interruption {
  /** Resolves at the moment of a `kill`. */
  killed: Promise<void>;
  /** The operations started so far, such as "deleteFile" or an SQL statement. */
  operations: string[];
}

const NEVER = new Promise<never>(() => {});

/** Interrupts the file or database operation of `services` that has the index `operationIndex`. */
export function interruptOperation(
  { connection, fileStore }: TestServices,
  operationIndex: number,
  mode: InterruptionMode,
): Interruption {
  const operations: string[] = [];
  let isKilled = false;
  let notifyKilled = () => {};
  const killed = new Promise<void>(resolve => {
    notifyKilled = resolve;
  });

  async function interceptOperation<Result>(name: string, runOperation: () => Promise<Result>) {
    if (isKilled) {
      return NEVER;
    }
    if (operations.push(name) - 1 !== operationIndex) {
      return runOperation();
    }
    if (mode === 'kill') {
      isKilled = true;
      await Promise.allSettled([runOperation()]);
      notifyKilled();
      return NEVER;
    }
    if (mode === 'lateError') {
      await runOperation();
    }
    throw new Error(`Injected failure of ${name}`);
  }

  const { execute } = connection;
  const { download, deleteFile, getFreeBytes } = fileStore;
  connection.execute = (sql, parameters) => interceptOperation(sql, () => execute(sql, parameters));
  fileStore.download = request => interceptOperation('download', () => download(request));
  fileStore.deleteFile = fileName => interceptOperation('deleteFile', () => deleteFile(fileName));
  fileStore.getFreeBytes = () => interceptOperation('getFreeBytes', getFreeBytes);
  return { killed, operations };
}
