import { runUntilCancelled, throwIfCancelled } from '../../src/domain/cancellation';
import { SaveError, type SaveErrorKind } from '../../src/domain/saveError';
import type { DownloadRequest, DownloadResponse, FileStore } from '../../src/services/fileStore';

export const DEFAULT_FILE_BYTES = 1_000;
const DEFAULT_CAPACITY_BYTES = 64_000_000_000;
const CHUNK_COUNT = 4;

/** What the server does for one request. The default is a complete body of `DEFAULT_FILE_BYTES`. */
export interface FakeResponse {
  status?: number;
  bytes?: number;
  /** The Content-Length. Defaults to `bytes`; null omits the header. */
  announcedBytes?: number | null;
  /** Rejects with this kind after the first chunk, leaving a partial file. */
  errorKind?: SaveErrorKind;
  /** Stalls after the first chunk until this resolves or the download is aborted. */
  resumeAfter?: Promise<unknown>;
}

export interface MemoryFile {
  url: string;
  bytes: number;
}

export type MemoryFileStore = ReturnType<typeof createMemoryFileStore>;

/** A FileStore that records each file's size and source URL instead of its content. */
export function createMemoryFileStore(files = new Map<string, MemoryFile>()) {
  const responsesByUrl = new Map<string, FakeResponse[]>();
  const requestedUrls: string[] = [];
  let capacityBytes = DEFAULT_CAPACITY_BYTES;

  const getTotalBytes = () => [...files.values()].reduce((total, file) => total + file.bytes, 0);

  function takeResponse(url: string): FakeResponse {
    const responses = responsesByUrl.get(url) ?? [];
    return (responses.length > 1 ? responses.shift() : responses[0]) ?? {};
  }

  async function download(request: DownloadRequest): Promise<DownloadResponse> {
    const { url, fileName, signal, onProgress } = request;
    requestedUrls.push(url);
    const response = takeResponse(url);
    const { status = 200, bytes = DEFAULT_FILE_BYTES, announcedBytes = bytes } = response;
    await waitUnlessAborted(signal);
    if (status !== 200) {
      return { status, storedBytes: 0, announcedBytes: null };
    }

    onProgress({ receivedBytes: 0, announcedBytes });
    for (let chunkNumber = 1; chunkNumber <= CHUNK_COUNT; chunkNumber++) {
      await waitUnlessAborted(signal, chunkNumber > 1 ? response.resumeAfter : undefined);
      const receivedBytes = Math.round((bytes * chunkNumber) / CHUNK_COUNT);
      files.set(fileName, { url, bytes: receivedBytes });
      onProgress({ receivedBytes, announcedBytes });
      if (response.errorKind) {
        throw new SaveError(response.errorKind, `Injected failure of ${url}`);
      }
    }
    return { status, storedBytes: bytes, announcedBytes };
  }

  const fileStore: FileStore = {
    download,
    open: async () => {},
    deleteFile: async fileName => {
      files.delete(fileName);
    },
    getUri: fileName => `file:///media/${fileName}`,
    getFreeBytes: async () => capacityBytes - getTotalBytes(),
  };

  return {
    ...fileStore,
    files,
    requestedUrls,
    getTotalBytes,
    listFileNames: () => [...files.keys()].sort(),
    /** Successive requests for `url` get successive responses; the last one repeats. */
    setResponses(url: string, ...responses: FakeResponse[]) {
      responsesByUrl.set(url, responses);
    },
    failDownload(url: string, errorKind: SaveErrorKind = 'Offline') {
      responsesByUrl.set(url, [{ errorKind }]);
    },
    /** Stalls downloads of `url`. Returns a function that resumes them. */
    pauseDownload(url: string): () => void {
      let resume = () => {};
      const resumeAfter = new Promise<void>(resolve => {
        resume = resolve;
      });
      responsesByUrl.set(url, [{ resumeAfter }]);
      return resume;
    },
    /** Later downloads and deletions change the free space from this value. */
    setFreeBytes(freeBytes: number) {
      capacityBytes = freeBytes + getTotalBytes();
    },
  };
}

async function waitUnlessAborted(signal: AbortSignal, pending?: Promise<unknown>): Promise<void> {
  if (pending) {
    await runUntilCancelled(() => pending, signal);
  }
  throwIfCancelled(signal);
}
