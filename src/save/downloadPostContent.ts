import pLimit from 'p-limit';

import { createChildController, waitForAllOrAbort } from './abortControllers';
import { createMediaItem } from './createMediaItem';
import { downloadImage, downloadOptionalImage } from './downloadImage';
import { downloadVideos } from './downloadVideos';
import type { SaveOptions, SaveProgress } from './saveOptions';
import type { PostContent } from '../database/postWrites';
import { getSettings } from '../database/settings';
import type { MediaRecord, PostRecord } from '../domain/postRecord';
import type { ReserveFileName } from '../mediaFiles/withPendingFiles';
import type { StorageServices } from '../services/services';

const MAX_PARALLEL_IMAGE_DOWNLOADS = 6;

/** Downloads the icon, images and thumbnails in parallel, and the videos alongside them. */
export async function downloadPostContent(
  { database, fileStore }: StorageServices,
  record: PostRecord,
  reserveFileName: ReserveFileName,
  options: SaveOptions,
): Promise<PostContent> {
  const { autoVideoLimitMb } = await getSettings(database);
  const controller = createChildController(options.signal);
  const context = { fileStore, reserveFileName, signal: controller.signal };
  const limit = pLimit(MAX_PARALLEL_IMAGE_DOWNLOADS);

  let progress: SaveProgress = { record, iconFileName: null, savedImageCount: 0, video: null };
  function reportProgress(change: Partial<SaveProgress>) {
    progress = { ...progress, ...change };
    options.onProgress?.(progress);
  }

  async function downloadIcon() {
    const icon = await downloadOptionalImage(context, record.author.iconUrls);
    reportProgress({ iconFileName: icon?.fileName ?? null });
    return icon;
  }

  async function downloadPicture(item: MediaRecord) {
    if (item.kind === 'video') {
      return downloadOptionalImage(context, [item.thumbnailUrl]);
    }
    const image = await downloadImage(context, item.urls);
    reportProgress({ savedImageCount: progress.savedImageCount + 1 });
    return image;
  }

  reportProgress({});
  const iconTask = limit(downloadIcon);
  const pictureTasks = record.media.map(item => limit(downloadPicture, item));

  // A prompt waits for every image, so that the user is not asked about a save that then fails.
  async function getThumbnailFileName(video: MediaRecord) {
    const [, ...pictures] = await Promise.all([iconTask, ...pictureTasks]);
    return pictures[record.media.indexOf(video)]?.fileName ?? null;
  }

  const videos = options.skipVideos ? [] : record.media.filter(item => item.kind === 'video');
  const videosTask = downloadVideos(
    context,
    videos.map(video => ({ ...video, getThumbnailFileName: () => getThumbnailFileName(video) })),
    {
      autoVideoLimitMb,
      isRetry: false,
      chooseVideoVariant: options.chooseVideoVariant,
      onProgress: video => reportProgress({ video }),
    },
  );

  await waitForAllOrAbort([iconTask, ...pictureTasks, videosTask], controller);

  const pictures = await Promise.all(pictureTasks);
  const videoResults = await videosTask;
  const media = record.media.map((item, index) => {
    const videoIndex = videos.findIndex(video => video === item);
    return createMediaItem(item, pictures[index] ?? null, videoResults[videoIndex]);
  });
  return { record, icon: await iconTask, media };
}
