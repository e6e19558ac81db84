import { retryFullCopy } from './retryFullCopy';
import { skipVideo } from './saveOptions';
import { toTextOnlyRecord } from '../../dev/samples/sampleRecord';
import { createTestServices } from '../../test/support/createTestServices';
import {
  EMPTY_LIBRARY,
  findInconsistencies,
  readLibraryState,
} from '../../test/support/libraryState';
import { buildAuthor, buildImages, buildRecord } from '../../test/support/records';
import { saveRecord } from '../../test/support/saveRecord';
import { waitUntil } from '../../test/support/waitUntil';
import { addPostsToGroup, createGroup } from '../database/groups';
import { setFavourite, setMemo, setPastedText } from '../database/postEdits';
import { listPosts } from '../database/postLists';
import { countRows } from '../database/sql';
import { deletePosts } from '../mediaFiles/deletion';

const FULL_RECORD = buildRecord({
  text: 'See https://a.example',
  isTruncated: true,
  media: buildImages(2),
  pollChoices: [{ label: 'Rye', voteCount: 1 }],
});
const TEXT_ONLY_RECORD = { ...toTextOnlyRecord(FULL_RECORD), text: 'See https://t.co/q' };

let services;
let post;

beforeEach(async () => {
  services = await createTestServices();
  post = await saveRecord(services, TEXT_ONLY_RECORD);
  services.postSource.setRecord(FULL_RECORD);
});

function runRetry(postId = post.id) {
  return retryFullCopy(services, postId, { chooseVideoVariant: skipVideo });
}

describe('retryFullCopy', () => {
  it('fills in the icon, media, links and poll', async () => {
    expect(await runRetry()).toMatchObject({
      id: post.id,
      isTextOnly: false,
      text: FULL_RECORD.text,
      author: { iconFileName: expect.any(String) },
      media: [{ state: 'saved' }, { state: 'saved' }],
      pollChoices: FULL_RECORD.pollChoices,
    });
    expect(await findInconsistencies(services)).toEqual([]);
  });

  it('keeps the memo, favourite, pasted text and groups', async () => {
    const { database } = services;
    await setMemo(database, post.id, 'recipe idea');
    await setFavourite(database, post.id, true);
    await setPastedText(database, post.id, 'See all of it');
    await addPostsToGroup(database, await createGroup(database, 'Baking'), [post.id]);

    expect(await runRetry()).toMatchObject({
      memo: 'recipe idea',
      isFavourite: true,
      text: 'See all of it',
      isPartial: false,
    });
    expect(await countRows(database, 'group_memberships')).toBe(1);
  });

  it('makes the new text searchable', async () => {
    await runRetry();

    expect(await listPosts(services.database, { searchTerms: ['RYE'] }, null)).toHaveLength(1);
  });

  it('deletes the icon that it replaces', async () => {
    const record = buildRecord({ isTextOnly: true });
    const postWithIcon = await saveRecord(services, record);
    const author = buildAuthor({ iconUrls: ['https://pbs.twimg.com/new.jpg'] });
    services.postSource.setRecord({ ...record, author, isTextOnly: false });

    await runRetry(postWithIcon.id);

    expect(await findInconsistencies(services)).toEqual([]);
  });

  it.each([
    ['StillTextOnly', () => services.postSource.setRecord(TEXT_ONLY_RECORD)],
    ['Deleted', () => services.postSource.failFetch(post.sourcePostId, 'Deleted')],
    ['Offline', () => services.networkMonitor.setOnline(false)],
    ['Timeout', () => services.fileStore.failDownload(FULL_RECORD.media[1].urls[0], 'Timeout')],
  ])('changes nothing when it fails as %s', async (kind, arrangeFailure) => {
    const stateBefore = await readLibraryState(services);
    arrangeFailure();

    await expect(runRetry()).rejects.toMatchObject({ kind });
    expect(await readLibraryState(services)).toEqual(stateBefore);
  });

  it('refuses to become a second copy of another stored post', async () => {
    const original = buildRecord();
    await saveRecord(services, original);
    services.postSource.setRecord(original, post.sourcePostId);

    await expect(runRetry()).rejects.toMatchObject({ kind: 'Duplicate' });
  });

  it('never refreshes a complete copy', async () => {
    await runRetry();

    await expect(runRetry()).rejects.toMatchObject({ kind: 'PostChanged' });
  });

  it('leaves nothing when the post is deleted meanwhile', async () => {
    const resume = services.fileStore.pauseDownload(FULL_RECORD.media[0].urls[0]);

    const retrying = runRetry();
    await waitUntil(() => services.fileStore.files.size === 3);
    await deletePosts(services, [post.id]);
    resume();

    await expect(retrying).rejects.toMatchObject({ kind: 'PostChanged' });
    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });
});
