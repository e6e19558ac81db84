import { listCleanupMatches, listSelectableMatchIds, summarizeCleanupMatches } from './cleanup';
import { markPostViewed, setFavourite } from './postEdits';
import { PAGE_SIZE } from './sql';
import { advanceClock } from '../../test/support/advanceClock';
import { createTestServices } from '../../test/support/createTestServices';
import { DEFAULT_FILE_BYTES } from '../../test/support/memoryFileStore';
import { buildImage, buildRecord, buildVideo } from '../../test/support/records';
import { saveRecord, saveTextPosts } from '../../test/support/saveRecord';
import { BYTES_PER_MB as MB } from '../domain/limits';
import { buyPro } from '../entitlement/purchases';
import { MS_PER_DAY } from '../utils/time';

let services;
let database;

beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
});

afterEach(() => jest.restoreAllMocks());

function saveImagesOfSizes(...sizesInBytes) {
  const media = sizesInBytes.map(bytes => {
    const image = buildImage(`image-${bytes}`);
    services.fileStore.setResponses(image.urls[0], { bytes });
    return image;
  });
  return saveRecord(services, buildRecord({ media }));
}

const saveVideo = (estimateMb = 10) =>
  saveRecord(services, buildRecord({ media: [buildVideo('clip', [estimateMb])] }));

const listMatchIds = async (filter, offset = 0) =>
  (await listCleanupMatches(database, filter, offset)).map(post => post.id);

describe('the filter', () => {
  it('notViewedDays counts from the last view', async () => {
    const [stalePost, viewedPost] = await saveTextPosts(services, 2);
    await markPostViewed(database, stalePost.id);
    advanceClock(21 * MS_PER_DAY);
    await markPostViewed(database, viewedPost.id);
    advanceClock(179 * MS_PER_DAY);

    expect(await listMatchIds({ notViewedDays: 180 })).toEqual([stalePost.id]);
  });

  it('notViewedDays counts from the save for a post that was never opened', async () => {
    const { id } = await saveRecord(services);
    advanceClock(MS_PER_DAY);
    await saveRecord(services);
    advanceClock(29 * MS_PER_DAY);

    expect(await listCleanupMatches(database, { notViewedDays: 30 }, 0)).toMatchObject([
      { id, lastViewedAt: null },
    ]);
  });

  it('hasVideo matches only a stored video file', async () => {
    const videoPost = await saveVideo();
    await saveVideo(900);
    await saveImagesOfSizes(MB);

    expect(await listMatchIds({ hasVideo: true })).toEqual([videoPost.id]);
  });

  it('minSizeMb matches a larger total per post, although Android binds it as text', async () => {
    const largerPost = await saveImagesOfSizes(5 * MB, 5 * MB + 1);
    await saveImagesOfSizes(10 * MB);
    await saveImagesOfSizes(9 * MB);

    expect(await listMatchIds({ minSizeMb: 10 })).toEqual([largerPost.id]);
  });

  it('combines its conditions with AND', async () => {
    await saveVideo();
    await saveImagesOfSizes(2 * MB);
    services.fileStore.setResponses(buildVideo('clip').variants[0].url, { bytes: 2 * MB });
    const matchingPost = await saveVideo();
    advanceClock(40 * MS_PER_DAY);
    await saveVideo();

    const filter = { notViewedDays: 30, hasVideo: true, minSizeMb: 1 };

    expect(await listMatchIds(filter)).toEqual([matchingPost.id]);
  });
});

describe('the matches', () => {
  it('are largest first, down to posts without media', async () => {
    const smallPost = await saveImagesOfSizes(MB);
    const largePost = await saveImagesOfSizes(3 * MB);
    const textPost = await saveRecord(services);

    expect(await listMatchIds({})).toEqual([largePost.id, smallPost.id, textPost.id]);
  });

  it('are summarised with their favourites and their bytes, including thumbnails', async () => {
    await setFavourite(database, (await saveVideo()).id, true);
    await saveVideo();
    await saveImagesOfSizes(MB);

    expect(await summarizeCleanupMatches(database, { hasVideo: true })).toEqual({
      postCount: 2,
      favouriteCount: 1,
      bytes: 4 * DEFAULT_FILE_BYTES,
    });
  });

  it('are summarised as zero when there are none', async () => {
    expect(await summarizeCleanupMatches(database, {})).toEqual({
      postCount: 0,
      favouriteCount: 0,
      bytes: 0,
    });
  });
});

describe('with more matches than one page', () => {
  let matchIds;

  beforeEach(async () => {
    await buyPro(database, services.billing);
    matchIds = (await saveTextPosts(services, PAGE_SIZE + 2)).map(post => post.id);
    advanceClock(40 * MS_PER_DAY);
    await saveRecord(services);
  });

  it('the second page has the oldest posts of equal size', async () => {
    expect(await listMatchIds({ notViewedDays: 30 }, PAGE_SIZE)).toEqual([
      matchIds[1],
      matchIds[0],
    ]);
  });

  it('"Select all" covers every match except favourites', async () => {
    const [favouriteId, ...otherIds] = matchIds;
    await setFavourite(database, favouriteId, true);

    const selectedIds = await listSelectableMatchIds(database, { notViewedDays: 30 });

    expect(new Set(selectedIds)).toEqual(new Set(otherIds));
  });
});
