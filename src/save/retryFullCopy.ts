import { downloadPostContent } from './downloadPostContent';
import { runSave } from './runSave';
import { assertNotDuplicate, assertOnline } from './saveChecks';
import type { SaveOptions } from './saveOptions';
import { findPost, getPost } from '../database/postReads';
import { completeTextOnlyPost } from '../database/postWrites';
import { throwIfCancelled } from '../domain/cancellation';
import type { Post } from '../domain/post';
import { SaveError } from '../domain/saveError';
import type { SqlExecutor } from '../services/database';
import type { SaveServices } from '../services/services';

async function getTextOnlyPost(executor: SqlExecutor, postId: string): Promise<Post> {
  const post = await findPost(executor, postId);
  if (!post?.isTextOnly) {
    throw new SaveError('PostChanged', `No text-only post has the id ${postId}`);
  }
  return post;
}

/** Fetches a text-only post again and stores the rest of it. Changes nothing when it rejects. */
export function retryFullCopy(
  services: SaveServices,
  postId: string,
  options: SaveOptions,
): Promise<Post> {
  const { database, networkMonitor, postSource } = services;
  return runSave(services, async reserveFileName => {
    const { author, sourcePostId } = await getTextOnlyPost(database, postId);
    await assertOnline(networkMonitor);

    const record = await postSource.fetch(author.handle, sourcePostId, options.signal);
    if (record.isTextOnly) {
      throw new SaveError('StillTextOnly', `The source gave only text for ${sourcePostId}`);
    }
    const content = await downloadPostContent(services, record, reserveFileName, options);

    return database.runTransaction(async transaction => {
      throwIfCancelled(options.signal);
      const post = await getTextOnlyPost(transaction, postId);
      if (record.sourcePostId !== sourcePostId) {
        await assertNotDuplicate(transaction, record.sourcePostId);
      }
      await completeTextOnlyPost(transaction, post, content);
      return getPost(transaction, postId);
    });
  });
}
