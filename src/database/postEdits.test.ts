import { setMemo, setPastedText } from './postEdits';
import { findPost, getPost } from './postReads';
import { createTestServices } from '../../test/support/createTestServices';
import { buildRecord } from '../../test/support/records';
import { saveRecord } from '../../test/support/saveRecord';
import { deletePosts } from '../mediaFiles/deletion';

let services;
let postId;

beforeEach(async () => {
  services = await createTestServices();
  postId = (await saveRecord(services, buildRecord({ text: 'Rye needs', isTruncated: true }))).id;
});

describe('a pasted text', () => {
  beforeEach(() => setPastedText(services.database, postId, '\n Rye needs\n\nsalt \n'));

  it('replaces the partial text, trimmed', async () => {
    expect(await getPost(services.database, postId)).toMatchObject({
      text: 'Rye needs\n\nsalt',
      isPartial: false,
    });
  });

  it('keeps the fetched text, so that it can be replaced', async () => {
    expect(await getPost(services.database, postId)).toMatchObject({
      fetchedText: 'Rye needs',
      hasPastedText: true,
    });
  });
});

describe('a memo', () => {
  it('is stored as typed', async () => {
    await setMemo(services.database, postId, ' ﾚｼﾋﾟ\n');

    expect(await getPost(services.database, postId)).toMatchObject({
      memo: ' ﾚｼﾋﾟ\n',
      hasMemo: true,
    });
  });

  it('is ignored when it arrives after the deletion of its post', async () => {
    await deletePosts(services, [postId]);

    await setMemo(services.database, postId, 'recipe idea');

    expect(await findPost(services.database, postId)).toBeNull();
  });
});
