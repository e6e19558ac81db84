import { BATCH_SIZE } from './sql';
import { getDeletionSize, getStorageTotals } from './storageUsage';
import { createTestServices } from '../../test/support/createTestServices';
import { DEFAULT_FILE_BYTES } from '../../test/support/memoryFileStore';
import { buildImages, buildVideo } from '../../test/support/records';
import { saveMedia } from '../../test/support/saveRecord';

let services;
let database;

beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
});

describe('the storage totals', () => {
  it('are zero for an empty library', async () => {
    expect(await getStorageTotals(database)).toEqual({ imageBytes: 0, videoBytes: 0 });
  });

  it('count the icon under images and the thumbnail of an unsaved video under videos', async () => {
    await saveMedia(services, [...buildImages(2), buildVideo('clip', [900])]);

    expect(await getStorageTotals(database)).toEqual({
      imageBytes: 3 * DEFAULT_FILE_BYTES,
      videoBytes: DEFAULT_FILE_BYTES,
    });
  });
});

describe('the deletion size of posts that share an icon', () => {
  let firstPost;
  let secondPost;

  beforeEach(async () => {
    firstPost = await saveMedia(services, [buildVideo('clip')]);
    secondPost = await saveMedia(services, buildImages(1));
  });

  it('excludes the icon while another post uses it', async () => {
    expect(await getDeletionSize(database, [firstPost.id])).toEqual({
      mediaBytes: 2 * DEFAULT_FILE_BYTES,
      postBytes: 2 * DEFAULT_FILE_BYTES,
    });
  });

  it.each([
    ['one batch', 0],
    ['the first and the sixth batch', 5 * BATCH_SIZE],
  ])('includes the icon once when they are in %s', async (_description, otherIdCount) => {
    const otherIds = Array.from({ length: otherIdCount }, (_, index) => `other-${index}`);

    expect(await getDeletionSize(database, [firstPost.id, ...otherIds, secondPost.id])).toEqual({
      mediaBytes: 3 * DEFAULT_FILE_BYTES,
      postBytes: 4 * DEFAULT_FILE_BYTES,
    });
  });
});
