import type { VideoResult } from './downloadVideos';
import type { DownloadedFile } from '../domain/downloadedFile';
import type { MediaItem } from '../domain/post';
import type { MediaRecord } from '../domain/postRecord';
import { createId } from '../utils/createId';

/**
 * `picture` is the image itself or a video's thumbnail. `videoResult` is undefined for an image and
 * for a video that was not attempted.
 */
export function createMediaItem(
  record: MediaRecord,
  picture: DownloadedFile | null,
  videoResult: VideoResult = { skipReason: 'notSelected' },
): MediaItem {
  const video = record.kind === 'video' ? record : null;
  const videoFile = 'file' in videoResult ? videoResult.file : null;
  const file = video ? videoFile : picture;
  const thumbnail = video ? picture : null;
  return {
    id: createId(),
    kind: record.kind,
    state: file === null ? 'notSaved' : 'saved',
    fileName: file?.fileName ?? null,
    bytes: file?.bytes ?? 0,
    width: record.width,
    height: record.height,
    altText: record.altText,
    isGif: video?.isGif ?? false,
    durationMs: video?.durationMs ?? null,
    thumbnailFileName: thumbnail?.fileName ?? null,
    thumbnailBytes: thumbnail?.bytes ?? 0,
    variants: video?.variants ?? [],
    chosenVariantUrl: videoFile?.url ?? null,
    skipReason: video && 'skipReason' in videoResult ? videoResult.skipReason : null,
  };
}
