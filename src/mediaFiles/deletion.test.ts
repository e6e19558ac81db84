import { deleteMedia, deletePosts } from './deletion';
import { createTestServices } from '../../test/support/createTestServices';
import {
  EMPTY_LIBRARY,
  findInconsistencies,
  getStorageTotal,
  readLibraryState,
} from '../../test/support/libraryState';
import { DEFAULT_FILE_BYTES } from '../../test/support/memoryFileStore';
import { buildImages, buildVideo } from '../../test/support/records';
import { saveMedia, saveRecord } from '../../test/support/saveRecord';
import { addPostsToGroup, createGroup } from '../database/groups';
import { setMemo } from '../database/postEdits';
import { getPost } from '../database/postReads';
import { countRows } from '../database/sql';

let services;
let database;

beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
});

/** Inserts posts that each have their own author, icon and image. Saving them would take a minute. */
async function insertPosts(count) {
  const numbers = `(WITH RECURSIVE numbers (n) AS
    (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ${count})
    SELECT CAST(n AS TEXT) AS n FROM numbers)`;
  const statements = [
    "authors (id, handle) SELECT n, 'a'",
    "icons (file_name, url, bytes) SELECT 'icon' || n, n, 1",
    `posts (id, source_post_id, source_url, author_id, author_handle, author_name, icon_file_name,
       posted_at, saved_at, is_truncated, is_text_only, quote_json, poll_choices_json, fetched_text)
     SELECT n, n, '', n, 'a', 'A', 'icon' || n, '', 0, 0, 0, 'null', '[]', ''`,
    `media (id, post_id, position, kind, state, file_name, bytes, thumbnail_bytes, width, height,
       is_gif, variants_json)
     SELECT n, n, 0, 'image', 'saved', 'image' || n, 1, 0, 1, 1, 0, '[]'`,
  ];
  for (const statement of statements) {
    await database.execute(`INSERT INTO ${statement} FROM ${numbers}`);
  }
  const postIds = Array.from({ length: count }, (_, index) => String(index + 1));
  for (const fileName of postIds.flatMap(postId => [`icon${postId}`, `image${postId}`])) {
    services.fileStore.files.set(fileName, { url: '', bytes: 1 });
  }
  return postIds;
}

describe('deleteMedia', () => {
  it('lowers the storage total by the bytes of the images', async () => {
    const post = await saveMedia(services, buildImages(3));
    const totalBefore = await getStorageTotal(database);

    await deleteMedia(services, [post.id]);

    expect(await getStorageTotal(database)).toBe(totalBefore - 3 * DEFAULT_FILE_BYTES);
  });

  it('deletes videos and thumbnails, and keeps the icon', async () => {
    const post = await saveMedia(services, [
      buildVideo('saved', [10]),
      buildVideo('unsaved', [80]),
    ]);

    await deleteMedia(services, [post.id]);

    expect(services.fileStore.listFileNames()).toEqual([post.author.iconFileName]);
  });

  it('keeps the text, author and memo', async () => {
    const post = await saveMedia(services, buildImages(1));
    await setMemo(database, post.id, 'recipe idea');

    await deleteMedia(services, [post.id]);

    expect(await getPost(database, post.id)).toMatchObject({
      text: post.text,
      author: post.author,
      memo: 'recipe idea',
      media: [{ state: 'removed', fileName: null }],
    });
  });
});

describe('deletePosts', () => {
  it('deletes the files, memberships, author and icon of the last post', async () => {
    const post = await saveMedia(services, [...buildImages(2), buildVideo('a')]);
    await addPostsToGroup(database, await createGroup(database, 'Baking'), [post.id]);

    await deletePosts(services, [post.id]);

    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });

  it('keeps a group whose last post is deleted', async () => {
    const post = await saveRecord(services);
    await createGroup(database, 'Baking', [post.id]);

    await deletePosts(services, [post.id]);

    expect(await countRows(database, 'post_groups')).toBe(1);
  });

  it('keeps another post of the same author whole', async () => {
    const keptPost = await saveMedia(services, buildImages(1));
    const deletedPost = await saveMedia(services, buildImages(1));

    await deletePosts(services, [deletedPost.id]);

    expect(await getPost(database, keptPost.id)).toEqual(keptPost);
    expect(await findInconsistencies(services)).toEqual([]);
  });

  it('ignores unknown and repeated ids', async () => {
    const post = await saveMedia(services, buildImages(1));

    await deletePosts(services, [post.id, 'unknown', post.id]);

    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });

  it('reports progress after each batch of 200', async () => {
    const onProgress = jest.fn();

    await deletePosts(services, await insertPosts(450), onProgress);

    expect(onProgress.mock.calls).toEqual([[200], [400], [450]]);
  });

  it('deletes 5,000 posts within the limit of 999 SQL variables', async () => {
    await deletePosts(services, await insertPosts(5_000));

    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });
});
