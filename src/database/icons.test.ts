import { createTestServices } from '../../test/support/createTestServices';
import { findInconsistencies, getStorageTotal } from '../../test/support/libraryState';
import { DEFAULT_FILE_BYTES } from '../../test/support/memoryFileStore';
import { buildAuthor, buildImage, buildRecord } from '../../test/support/records';
import { saveRecord, saveTextPosts } from '../../test/support/saveRecord';
import { waitUntil } from '../../test/support/waitUntil';
import { deletePosts } from '../mediaFiles/deletion';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('an icon', () => {
  it('is stored and counted once for posts with the same icon URL', async () => {
    const [, secondPost] = await saveTextPosts(services, 2);

    expect(services.fileStore.listFileNames()).toEqual([secondPost.author.iconFileName]);
    expect(await getStorageTotal(services.database)).toBe(DEFAULT_FILE_BYTES);
  });

  it('is deleted with its last post', async () => {
    const fileCounts = [];

    for (const post of await saveTextPosts(services, 2)) {
      await deletePosts(services, [post.id]);
      fileCounts.push(services.fileStore.files.size);
    }

    expect(fileCounts).toEqual([1, 0]);
  });

  it('stays with its post when the author changes icon', async () => {
    const oldPost = await saveRecord(services);
    const author = buildAuthor({ iconUrls: ['https://pbs.twimg.com/new.jpg'] });

    const newPost = await saveRecord(services, buildRecord({ author }));

    expect(services.fileStore.listFileNames()).toEqual(
      [oldPost.author.iconFileName, newPost.author.iconFileName].sort(),
    );
  });

  it('is stored again when its last post is deleted during another save', async () => {
    const oldPost = await saveRecord(services);
    const image = buildImage('a');
    const resume = services.fileStore.pauseDownload(image.urls[0]);
    const saving = saveRecord(services, buildRecord({ media: [image] }));
    await waitUntil(() => services.fileStore.files.size === 3);

    await deletePosts(services, [oldPost.id]);
    resume();

    expect((await saving).author.iconFileName).not.toBeNull();
    expect(await findInconsistencies(services)).toEqual([]);
  });
});
