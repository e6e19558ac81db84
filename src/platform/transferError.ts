import { SaveError, type SaveErrorKind } from '../domain/saveError';
import type { DownloadRequest } from '../services/fileStore';

export interface NativeFileError {
  code?: string;
  message: string;
}

const IOS_DISK_FULL_CODES = [
  'NSPOSIXErrorDomain:28', // ENOSPC
  'NSCocoaErrorDomain:640', // NSFileWriteOutOfSpaceError
  'NSURLErrorDomain:-3003', // NSURLErrorCannotWriteToFile
];

/** Native events reach JavaScript late, so a measured idle time can fall short of the timeout. */
const IDLE_TOLERANCE_RATIO = 0.9;

/** `idleMs` is the time between the last native event and the failure. */
export function toTransferError(error: NativeFileError, request: DownloadRequest, idleMs: number) {
  // iOS gives no cause for a failure in the middle of a body, so a timeout is recognised by time.
  const isTimeout = idleMs >= request.idleTimeoutMs * IDLE_TOLERANCE_RATIO;
  const kind = getStorageErrorKind(error) ?? (isTimeout ? 'Timeout' : 'Offline');
  return new SaveError(kind, `Download of ${request.url} failed: ${error.message}`);
}

function getStorageErrorKind({ code = '', message }: NativeFileError): SaveErrorKind | null {
  if (IOS_DISK_FULL_CODES.includes(code) || /ENOSPC/.test(message)) {
    return 'DiskFull';
  }
  // Android uses this code whenever it cannot create the destination file.
  return code === 'ENOENT' ? 'StorageFailure' : null;
}
