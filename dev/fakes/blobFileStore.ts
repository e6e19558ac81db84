import { delay } from './delay';
import { type FakeDevice, isPaused, type PausePoint, waitWhilePaused } from './fakeDevice';
import { receiveChunk } from './fakeNetwork';
import { loadSampleBlob } from './sampleBlobs';
import { BYTES_PER_MB } from '../../src/domain/limits';
import { SaveError } from '../../src/domain/saveError';
import type { DownloadRequest, FileStore } from '../../src/services/fileStore';
import { parseSampleUrl } from '../samples/sampleMedia';

const FREE_BYTES = { normal: 18_200 * BYTES_PER_MB, low: 400 * BYTES_PER_MB, full: 0 };
const CHUNK_COUNT = 10;
/** The chunk before which a download pauses or fails. */
const INTERRUPTED_CHUNK = 5;
/** The pipeline throttles progress, so a paused download repeats its last report after this long. */
const PROGRESS_REPEAT_DELAY_MS = 150;
/** Image and video views fail to decode it, as they do a missing file. */
const MISSING_FILE = new Blob([]);

/** A FileStore over `files`. It serves sample media URLs without contacting their hosts. */
export function createBlobFileStore(
  device: FakeDevice,
  files: Map<string, Blob>,
  onChange: () => void,
): FileStore {
  const objectUrls = new Map<Blob, string>();

  async function download({ url, fileName, signal, onProgress }: DownloadRequest) {
    const sample = parseSampleUrl(url);
    device.state.requestCount += 1;
    await receiveChunk(device, signal);
    if (sample.fault === 'notFound') {
      return { status: 404, storedBytes: 0, announcedBytes: null };
    }

    const blob = await loadSampleBlob(sample.fileName);
    const announcedBytes = sample.reportedBytes ?? blob.size;
    const pausePoints: PausePoint[] = [
      sample.fileName,
      sample.fileName.endsWith('.mp4') ? 'videoDownload' : 'imageDownload',
    ];
    const reportProgress = (chunkCount: number) =>
      onProgress({
        receivedBytes: Math.round((announcedBytes * chunkCount) / CHUNK_COUNT),
        announcedBytes,
      });
    reportProgress(0);

    for (let chunk = 1; chunk <= CHUNK_COUNT; chunk++) {
      const isInterruptedChunk = chunk === INTERRUPTED_CHUNK;
      if (isInterruptedChunk && isPaused(device, pausePoints)) {
        await delay(PROGRESS_REPEAT_DELAY_MS);
        reportProgress(chunk - 1);
      }
      await receiveChunk(device, signal, isInterruptedChunk ? pausePoints : []);
      if (isInterruptedChunk && sample.fault === 'connectionLost') {
        throw new SaveError('Offline', `The connection was lost while downloading ${url}`);
      }
      if (device.state.diskSpace === 'full') {
        throw new SaveError('DiskFull', `Cannot write ${fileName}: diskSpace is "full"`);
      }
      reportProgress(chunk);
    }

    files.set(fileName, blob);
    onChange();
    return { status: 200, storedBytes: announcedBytes, announcedBytes };
  }

  return {
    download,
    open: () => waitWhilePaused(device, 'startUp'),
    getFreeBytes: async () => FREE_BYTES[device.state.diskSpace],

    async deleteFile(fileName) {
      await waitWhilePaused(device, 'fileDeletion');
      files.delete(fileName);
      onChange();
    },

    getUri(fileName) {
      if (device.state.hasRenderFault) {
        throw new Error('getUri failed: hasRenderFault is true');
      }
      const blob = files.get(fileName) ?? MISSING_FILE;
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },
  };
}
