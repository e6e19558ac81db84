import { retryVideos } from './retryVideos';
import { skipVideo } from './saveOptions';
import { createTestServices } from '../../test/support/createTestServices';
import {
  EMPTY_LIBRARY,
  findInconsistencies,
  readLibraryState,
} from '../../test/support/libraryState';
import { buildRecord, buildVideo } from '../../test/support/records';
import { chooseLargestVariant, saveRecord, saveTextPosts } from '../../test/support/saveRecord';
import { getPost } from '../database/postReads';
import { FREE_POST_LIMIT } from '../domain/quota';
import { deleteMedia, deletePosts } from '../mediaFiles/deletion';

const VIDEOS = [buildVideo('small', [10]), buildVideo('large', [80]), buildVideo('larger', [90])];

let services;
let post;

beforeEach(async () => {
  services = await createTestServices();
  post = await saveRecord(services, buildRecord({ media: VIDEOS }));
});

function runRetry(chooseVideoVariant = chooseLargestVariant, signal?) {
  return retryVideos(services, post.id, { chooseVideoVariant, signal });
}

async function getMediaStates() {
  return (await getPost(services.database, post.id)).media.map(item => item.state);
}

function chooseAfter(action) {
  return async prompt => {
    await action();
    return chooseLargestVariant(prompt);
  };
}

describe('retryVideos', () => {
  it('saves the unsaved videos after the original post is deleted', async () => {
    services.postSource.failFetch(post.sourcePostId, 'Deleted');

    expect(await runRetry()).toEqual([]);

    expect(await getMediaStates()).toEqual(['saved', 'saved', 'saved']);
    expect(await findInconsistencies(services)).toEqual([]);
  });

  it('needs no free slot', async () => {
    await saveTextPosts(services, FREE_POST_LIMIT - 1);

    await expect(runRetry()).resolves.toEqual([]);
  });

  it('reports a skipped video and saves the other', async () => {
    const skipFirst = prompt =>
      (prompt.videoIndex === 0 ? skipVideo : chooseLargestVariant)(prompt);

    expect(await runRetry(skipFirst)).toEqual(['notSelected']);
    expect(await getMediaStates()).toEqual(['saved', 'notSaved', 'saved']);
  });

  it.each([
    ['Offline', () => services.networkMonitor.setOnline(false)],
    ['Timeout', () => services.fileStore.failDownload(VIDEOS[2].variants[0].url, 'Timeout')],
  ])('changes nothing when it fails as %s', async (kind, arrangeFailure) => {
    const stateBefore = await readLibraryState(services);
    arrangeFailure();

    await expect(runRetry()).rejects.toMatchObject({ kind });
    expect(await readLibraryState(services)).toEqual(stateBefore);
  });

  it('changes nothing when it is cancelled', async () => {
    const stateBefore = await readLibraryState(services);
    const controller = new AbortController();

    const retrying = runRetry(
      chooseAfter(() => controller.abort()),
      controller.signal,
    );

    await expect(retrying).rejects.toMatchObject({ kind: 'Cancelled' });
    expect(await readLibraryState(services)).toEqual(stateBefore);
  });

  it('leaves nothing when the post is deleted meanwhile', async () => {
    const retrying = runRetry(chooseAfter(() => deletePosts(services, [post.id])));

    await expect(retrying).rejects.toMatchObject({ kind: 'PostChanged' });
    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });

  it('does not restore media that is deleted meanwhile', async () => {
    const retrying = runRetry(chooseAfter(() => deleteMedia(services, [post.id])));

    await expect(retrying).rejects.toMatchObject({ kind: 'PostChanged' });
    expect(await getMediaStates()).toEqual(['removed', 'removed', 'removed']);
  });

  it('keeps one copy when it runs twice at once', async () => {
    await Promise.allSettled([runRetry(), runRetry()]);

    expect(await getMediaStates()).toEqual(['saved', 'saved', 'saved']);
    expect(await findInconsistencies(services)).toEqual([]);
  });
});
