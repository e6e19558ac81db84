import { downloadPostContent } from './downloadPostContent';
import { runSave } from './runSave';
import {
  assertNotDuplicate,
  assertOnline,
  assertQuotaAvailable,
  parseLinkText,
} from './saveChecks';
import type { SaveOptions } from './saveOptions';
import { getPost } from '../database/postReads';
import { insertPost } from '../database/postWrites';
import { throwIfCancelled } from '../domain/cancellation';
import type { Post } from '../domain/post';
import type { SaveServices } from '../services/services';

/**
 * Saves the post that `linkText` links to and resolves once it is committed. Rejects with a
 * `SaveError`, leaving no row and no file.
 */
export function savePost(
  services: SaveServices,
  linkText: string,
  options: SaveOptions,
): Promise<Post> {
  const { database, networkMonitor, postSource } = services;
  return runSave(services, async reserveFileName => {
    const link = parseLinkText(linkText);
    await assertNotDuplicate(database, link.postId);
    await assertQuotaAvailable(database);
    await assertOnline(networkMonitor);

    const record = await postSource.fetch(link.handle, link.postId, options.signal);
    // The link of a repost gives the original post, which has another id.
    await assertNotDuplicate(database, record.sourcePostId);
    const content = await downloadPostContent(services, record, reserveFileName, options);

    return database.runTransaction(async transaction => {
      throwIfCancelled(options.signal);
      // Another save, possibly in the share extension, may have committed during the downloads.
      await assertNotDuplicate(transaction, record.sourcePostId);
      await assertQuotaAvailable(transaction);
      return getPost(transaction, await insertPost(transaction, content));
    });
  });
}
