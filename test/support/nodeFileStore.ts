import { mkdir, rm, stat, statfs, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { LoopbackAddress } from './loopbackServer';
import { sendNodeRequest } from './nodeRequest';
import type { DownloadRequest, DownloadResponse, FileStore } from '../../src/services/fileStore';

async function storeResponse(
  response: IncomingMessage,
  filePath: string,
  onProgress: DownloadRequest['onProgress'],
): Promise<DownloadResponse> {
  const status = Number(response.statusCode);
  if (status !== 200) {
    response.resume();
    return { status, storedBytes: 0, announcedBytes: null };
  }
  const contentLength = response.headers['content-length'];
  const announcedBytes = contentLength === undefined ? null : Number(contentLength);

  async function* readChunks() {
    let receivedBytes = 0;
    onProgress({ receivedBytes, announcedBytes });
    for await (const chunk of response) {
      receivedBytes += chunk.length;
      onProgress({ receivedBytes, announcedBytes });
      yield chunk;
    }
  }

  await writeFile(filePath, readChunks(), { flag: 'wx' });
  return { status, storedBytes: (await stat(filePath)).size, announcedBytes };
}

/** Streams downloads from `server` to real files in `mediaDirectory`. */
export function createNodeFileStore(server: LoopbackAddress, mediaDirectory: string): FileStore {
  return {
    async open() {
      await mkdir(mediaDirectory, { recursive: true });
    },
    download: ({ url, fileName, idleTimeoutMs, signal, onProgress }) =>
      sendNodeRequest(server.toLoopbackUrl(url), { idleTimeoutMs, signal }, response =>
        storeResponse(response, join(mediaDirectory, fileName), onProgress),
      ),
    deleteFile: fileName => rm(join(mediaDirectory, fileName), { force: true }),
    getUri: fileName => pathToFileURL(join(mediaDirectory, fileName)).href,
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(mediaDirectory);
      return bavail * bsize;
    },
  };
}
