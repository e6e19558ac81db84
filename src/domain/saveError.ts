export type SaveErrorKind =
  // Checks before the fetch.
  | 'InvalidUrl'
  | 'LinkTextTooLong'
  | 'Duplicate'
  | 'QuotaFull'
  // Any request.
  | 'Offline'
  | 'Timeout'
  | 'Cancelled'
  // The post source.
  | 'Private'
  | 'Deleted'
  | 'NotFound'
  | 'Unavailable'
  | 'Forbidden'
  | 'RateLimited'
  | 'UnexpectedResponse'
  // Downloads and storage.
  | 'MediaUnavailable'
  | 'FileTooLarge'
  | 'DiskFull'
  | 'StorageFailure'
  // Retries.
  | 'StillTextOnly'
  | 'PostChanged';

interface SaveErrorDetails {
  /** For `Duplicate`: the id of the stored post. */
  existingPostId?: string;
  /** True when a video transfer failed, so the post can still be saved without its videos. */
  isVideoFailure?: boolean;
}

/** The failure of a save or a retry. `kind` selects the message that the user sees. */
export class SaveError extends Error {
  readonly kind: SaveErrorKind;
  readonly details: SaveErrorDetails;

  constructor(kind: SaveErrorKind, message: string, details: SaveErrorDetails = {}) {
    super(message);
    this.name = 'SaveError';
    this.kind = kind;
    this.details = details;
  }
}

export function hasErrorKind(error: unknown, kind: SaveErrorKind): boolean {
  return error instanceof SaveError && error.kind === kind;
}

/** Network errors are typed where they occur, so any other error comes from SQLite or the file system. */
export function toSaveError(error: unknown): SaveError {
  if (error instanceof SaveError) {
    return error;
  }
  const message = String(error);
  const isDiskFull = message.includes('database or disk is full');
  return new SaveError(isDiskFull ? 'DiskFull' : 'StorageFailure', message);
}
