import fc from 'fast-check';

import { toTextOnlyRecord } from '../../dev/samples/sampleRecord';
import { getPostQuota } from '../../src/database/entitlement';
import { findPostIdBySourceId } from '../../src/database/postReads';
import { setAutoVideoLimit } from '../../src/database/settings';
import { BYTES_PER_MB as MB } from '../../src/domain/limits';
import { FREE_POST_LIMIT } from '../../src/domain/quota';
import { SaveError } from '../../src/domain/saveError';
import { deleteMedia, deletePosts } from '../../src/mediaFiles/deletion';
import { retryFullCopy } from '../../src/save/retryFullCopy';
import { retryVideos } from '../../src/save/retryVideos';
import { createTestServices, shutDownServices } from '../support/createTestServices';
import { findInconsistencies } from '../support/libraryState';
import { buildAuthor, buildGif, buildImage, buildRecord, buildVideo } from '../support/records';
import { chooseLargestVariant, saveRecord, saveTextPosts } from '../support/saveRecord';

const FREE_SLOT_COUNT = 3;
const OPTIONS = { chooseVideoVariant: chooseLargestVariant };

const RECORDS = [
  [buildImage('a'), buildImage('b')],
  [buildVideo('c', [80])],
  [buildVideo('d', [10]), buildImage('e'), buildVideo('f', [90, 60])],
  [buildGif('g')],
].map((media, index) =>
  buildRecord({ media, author: buildAuthor({ handle: `user${index % 2}` }) }),
);

function setLastItemResponse({ fileStore }, { media }, response) {
  fileStore.setResponses(media.at(-1).urls?.[0] ?? media.at(-1).variants[0].url, response);
}

const ACTIONS = {
  save: (services, record) => saveRecord(services, record),
  saveWithVideo: (services, record) => saveRecord(services, record, OPTIONS),
  saveTextOnly: (services, record) => saveRecord(services, toTextOnlyRecord(record)),
  saveAndCancel(services, record) {
    const controller = new AbortController();
    const onProgress = progress => progress.iconFileName && controller.abort();
    return saveRecord(services, record, { signal: controller.signal, onProgress });
  },
  retryVideos: (services, _record, postId) => retryVideos(services, postId, OPTIONS),
  retryFullCopy(services, record, postId) {
    services.postSource.setRecord(record);
    return retryFullCopy(services, postId, OPTIONS);
  },
  deleteMedia: (services, _record, postId) => deleteMedia(services, [postId]),
  deletePost: (services, _record, postId) => deletePosts(services, [postId]),
  failDownload: (services, record) =>
    setLastItemResponse(services, record, { errorKind: 'Offline' }),
  enlargeDownload: (services, record) => setLastItemResponse(services, record, { bytes: 70 * MB }),
  selectAlwaysAsk: services => setAutoVideoLimit(services.database, null),
};

async function runAction(services, [actionName, recordIndex]) {
  const record = RECORDS[recordIndex];
  try {
    const postId = await findPostIdBySourceId(services.database, record.sourcePostId);
    await ACTIONS[actionName](services, record, postId ?? 'absent');
  } catch (error) {
    expect(error).toBeInstanceOf(SaveError);
    expect(error.kind).not.toBe('StorageFailure');
  }
}

it('keeps the files, the storage total and the quota consistent under any sequence of actions', async () => {
  const nearlyFullServices = await createTestServices();
  await saveTextPosts(nearlyFullServices, FREE_POST_LIMIT - FREE_SLOT_COUNT);
  const diskState = shutDownServices(nearlyFullServices);
  const action = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(RECORDS.length - 1));
  const simultaneousActions = fc.array(action, { minLength: 1, maxLength: 3 });
  const sequence = fc.array(simultaneousActions, { minLength: 8, maxLength: 16 });

  await fc.assert(
    fc.asyncProperty(sequence, async steps => {
      const services = await createTestServices(diskState);
      for (const actions of steps) {
        await Promise.all(actions.map(step => runAction(services, step)));

        expect(await findInconsistencies(services)).toEqual([]);
        const { usedCount } = await getPostQuota(services.database);
        expect(usedCount).toBeLessThanOrEqual(FREE_POST_LIMIT);
      }
      shutDownServices(services);
    }),
    { seed: 1, numRuns: 30 },
  );
});
