import { downloadVideos } from './downloadVideos';
import { runSave } from './runSave';
import { assertOnline } from './saveChecks';
import type { SaveOptions, VideoProgress } from './saveOptions';
import { markVideoSaved } from '../database/mediaItems';
import { findPost } from '../database/postReads';
import { throwIfCancelled } from '../domain/cancellation';
import type { MediaItem, VideoSkipReason } from '../domain/post';
import { SaveError } from '../domain/saveError';
import type { SqlExecutor } from '../services/database';
import type { SaveServices } from '../services/services';

interface RetryOptions extends Pick<SaveOptions, 'chooseVideoVariant' | 'signal'> {
  onProgress?: (progress: VideoProgress) => void;
}

async function getUnsavedVideos(executor: SqlExecutor, postId: string): Promise<MediaItem[]> {
  const post = await findPost(executor, postId);
  const videos = post?.media.filter(item => item.state === 'notSaved') ?? [];
  if (videos.length === 0) {
    throw new SaveError('PostChanged', `No post with the id ${postId} has an unsaved video`);
  }
  return videos;
}

/**
 * Downloads a post's unsaved videos from their stored URLs, prompting for each. Resolves to the
 * reasons of the videos that remain unsaved. Changes nothing when it rejects.
 */
export function retryVideos(
  services: SaveServices,
  postId: string,
  { chooseVideoVariant, signal, onProgress }: RetryOptions,
): Promise<VideoSkipReason[]> {
  const { database, fileStore, networkMonitor } = services;
  return runSave(services, async reserveFileName => {
    const videos = await getUnsavedVideos(database, postId);
    await assertOnline(networkMonitor);

    const results = await downloadVideos(
      { fileStore, reserveFileName, signal },
      videos.map(video => ({
        ...video,
        getThumbnailFileName: async () => video.thumbnailFileName,
      })),
      {
        autoVideoLimitMb: null,
        isRetry: true,
        chooseVideoVariant,
        onProgress: progress => onProgress?.(progress),
      },
    );

    await database.runTransaction(async transaction => {
      throwIfCancelled(signal);
      for (const { id } of await getUnsavedVideos(transaction, postId)) {
        const result = results[videos.findIndex(video => video.id === id)];
        if (result !== undefined && 'file' in result) {
          await markVideoSaved(transaction, id, result.file);
        }
      }
    });
    return results.flatMap(result => ('skipReason' in result ? [result.skipReason] : []));
  });
}
