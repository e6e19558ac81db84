export interface DownloadProgress {
  receivedBytes: number;
  /** The Content-Length, or null when the server sends none. */
  announcedBytes: number | null;
}

export interface DownloadRequest {
  url: string;
  fileName: string;
  idleTimeoutMs: number;
  signal: AbortSignal;
  /** Called for a status 200 response: once for the headers, then as the body arrives. */
  onProgress(progress: DownloadProgress): void;
}

export interface DownloadResponse {
  status: number;
  /** The size of the file on disk; 0 when there is no file. */
  storedBytes: number;
  announcedBytes: number | null;
}

/** The media directory. File names are relative to it. */
export interface FileStore {
  /** Creates the directory. Must resolve before any other call and before the database opens. */
  open(): Promise<void>;
  /**
   * Streams a response body to `fileName` and resolves for any HTTP status; the caller validates the
   * result and deletes the file. Rejects with a `SaveError` of kind `Offline`, `Timeout`, `DiskFull`,
   * `StorageFailure` or, when `signal` is aborted, `Cancelled`.
   */
  download(request: DownloadRequest): Promise<DownloadResponse>;
  /** Resolves also when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Returns the URI for an image or video view, whether or not the file exists. */
  getUri(fileName: string): string;
  getFreeBytes(): Promise<number>;
}
