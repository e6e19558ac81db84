import { skipVideo } from './saveOptions';
import { savePost } from './savePost';
import { createTestServices } from '../../test/support/createTestServices';
import {
  EMPTY_LIBRARY,
  findInconsistencies,
  readLibraryState,
} from '../../test/support/libraryState';
import { buildImage, buildImages, buildRecord, buildVideo } from '../../test/support/records';
import { saveRecord, saveTextPosts } from '../../test/support/saveRecord';
import { waitUntil } from '../../test/support/waitUntil';
import { countRows } from '../database/sql';
import { MAX_LINK_TEXT_LENGTH } from '../domain/limits';
import { FREE_POST_LIMIT } from '../domain/quota';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function saveLink(linkText) {
  return savePost(services, linkText, { chooseVideoVariant: skipVideo });
}

async function listErrorKinds(saves) {
  const results = await Promise.allSettled(saves);
  return results.filter(result => result.status === 'rejected').map(result => result.reason.kind);
}

describe('a successful save', () => {
  it('stores the fields of the record', async () => {
    const record = buildRecord({
      sourcePostId: '1683920951807971329',
      text: '猫 🐈 it’s "fine"',
      isTruncated: true,
      quote: { authorName: 'Tom', authorHandle: 'tom', text: 'Hi', sourceUrl: 'https://x.com/t' },
      pollChoices: [{ label: 'Rye', voteCount: 12 }],
    });

    expect(await saveRecord(services, record)).toMatchObject({
      sourcePostId: record.sourcePostId,
      sourceUrl: record.sourceUrl,
      author: { handle: 'mika_bakes', name: 'Mika Arai' },
      text: record.text,
      postedAt: record.postedAt,
      isPartial: true,
      quote: record.quote,
      pollChoices: record.pollChoices,
    });
  });

  it('stores mixed media in order, each with its own file', async () => {
    const media = [buildVideo('a'), buildImage('b'), buildVideo('c')];

    const post = await saveRecord(services, buildRecord({ media }));

    expect(post.media.map(item => services.fileStore.files.get(item.fileName).url)).toEqual([
      media[0].variants[0].url,
      media[1].urls[0],
      media[2].variants[0].url,
    ]);
  });

  it('leaves the rows and files consistent', async () => {
    await saveRecord(services, buildRecord({ media: [buildVideo('a'), buildImage('b')] }));

    expect(await findInconsistencies(services)).toEqual([]);
  });
});

describe('the checks before the fetch', () => {
  it('refuse text without a post link before any other check', async () => {
    await saveTextPosts(services, FREE_POST_LIMIT);
    services.networkMonitor.setOnline(false);

    await expect(saveLink('https://x.com/a')).rejects.toMatchObject({ kind: 'InvalidUrl' });
  });

  it('report a duplicate before a full quota', async () => {
    const [post] = await saveTextPosts(services, FREE_POST_LIMIT);

    await expect(saveLink(`x.com/other/status/0${post.sourcePostId}?s=20`)).rejects.toMatchObject({
      kind: 'Duplicate',
      details: { existingPostId: post.id },
    });
  });

  it('report a full quota before a missing connection', async () => {
    await saveTextPosts(services, FREE_POST_LIMIT);
    services.networkMonitor.setOnline(false);

    await expect(saveRecord(services)).rejects.toMatchObject({ kind: 'QuotaFull' });
  });

  it('send no request without a connection', async () => {
    services.networkMonitor.setOnline(false);

    await expect(saveRecord(services)).rejects.toMatchObject({ kind: 'Offline' });
    expect(services.postSource.requestedIds).toEqual([]);
  });

  it('accept link text of the maximum length in code points', async () => {
    const record = buildRecord();
    services.postSource.setRecord(record);
    const padding = '🍞'.repeat(MAX_LINK_TEXT_LENGTH - record.sourceUrl.length);

    await expect(saveLink(padding + record.sourceUrl)).resolves.toBeDefined();
  });

  it('refuse longer link text', async () => {
    const linkText = 'https://x.com/a/status/20'.padEnd(MAX_LINK_TEXT_LENGTH + 1);

    await expect(saveLink(linkText)).rejects.toMatchObject({ kind: 'LinkTextTooLong' });
  });
});

describe('the fetch', () => {
  it.each(['Private', 'Deleted', 'Timeout'])('stores nothing when it fails as %s', async kind => {
    services.postSource.failFetch('20', kind);

    await expect(saveLink('x.com/a/status/20')).rejects.toMatchObject({ kind });
    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });

  it('detects the repost of a stored post before any download', async () => {
    const record = buildRecord();
    await saveRecord(services, record);
    services.postSource.setRecord(record, '20');
    const download = jest.spyOn(services.fileStore, 'download');

    await expect(saveLink('x.com/a/status/20')).rejects.toMatchObject({ kind: 'Duplicate' });
    expect(download).not.toHaveBeenCalled();
  });
});

describe('two simultaneous saves', () => {
  it('fill the last slot once', async () => {
    await saveTextPosts(services, FREE_POST_LIMIT - 1);

    const errorKinds = await listErrorKinds(
      ['a', 'b'].map(name => saveRecord(services, buildRecord({ media: [buildImage(name)] }))),
    );

    expect(errorKinds).toEqual(['QuotaFull']);
    expect(await countRows(services.database, 'posts')).toBe(FREE_POST_LIMIT);
    expect(await findInconsistencies(services)).toEqual([]);
  });

  it('store the same post once', async () => {
    const record = buildRecord({ media: buildImages(2) });

    const errorKinds = await listErrorKinds([
      saveRecord(services, record),
      saveRecord(services, record),
    ]);

    expect(errorKinds).toEqual(['Duplicate']);
    expect(await findInconsistencies(services)).toEqual([]);
  });
});

describe('cancelling', () => {
  it('during a download leaves nothing', async () => {
    const media = buildImages(3);
    const controller = new AbortController();
    services.fileStore.pauseDownload(media[2].urls[0]);

    const saving = saveRecord(services, buildRecord({ media }), { signal: controller.signal });
    await waitUntil(() => services.fileStore.files.size === 4);
    controller.abort();

    await expect(saving).rejects.toMatchObject({ kind: 'Cancelled' });
    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });

  it('during a prompt does not wait for the answer', async () => {
    const controller = new AbortController();
    const chooseVideoVariant = jest.fn(() => new Promise(() => {}));
    const record = buildRecord({ media: [buildVideo('a', [80])] });

    const saving = saveRecord(services, record, { signal: controller.signal, chooseVideoVariant });
    await waitUntil(() => chooseVideoVariant.mock.calls.length > 0);
    controller.abort();

    await expect(saving).rejects.toMatchObject({ kind: 'Cancelled' });
    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });

  it('while the commit waits for the database leaves nothing', async () => {
    const controller = new AbortController();
    const { runTransaction } = services.database;
    services.database.runTransaction = work => {
      controller.abort();
      return runTransaction(work);
    };

    const saving = saveRecord(services, buildRecord(), { signal: controller.signal });

    await expect(saving).rejects.toMatchObject({ kind: 'Cancelled' });
    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });
});
