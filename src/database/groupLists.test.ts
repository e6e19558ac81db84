import { findGroupSummary, listGroupSummaries } from './groupLists';
import { createGroup, deleteGroup } from './groups';
import { PAGE_SIZE } from './sql';
import { createTestServices } from '../../test/support/createTestServices';
import { buildImage, buildImages, buildVideo } from '../../test/support/records';
import { saveMedia } from '../../test/support/saveRecord';
import { buyPro } from '../entitlement/purchases';
import { deleteMedia } from '../mediaFiles/deletion';

let services;
let database;

beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
});

async function getCoversOfNewGroup(posts) {
  const postIds = posts.map(post => post.id);
  const groupId = await createGroup(database, 'Bread', postIds);
  return (await findGroupSummary(database, groupId)).coverFileNames;
}

describe('group summaries', () => {
  it('are oldest first, each with its own count and covers', async () => {
    const imagePost = await saveMedia(services, [buildImage('a')]);
    const textPost = await saveMedia(services, []);
    await createGroup(database, 'Soup', [imagePost.id, textPost.id]);
    await createGroup(database, 'Bread');

    expect(await listGroupSummaries(database, 0)).toMatchObject([
      { name: 'Soup', postCount: 2, coverFileNames: [imagePost.media[0].fileName] },
      { name: 'Bread', postCount: 0, coverFileNames: [] },
    ]);
  });

  it('continue at an offset', async () => {
    await buyPro(database, services.billing);
    for (let index = 0; index <= PAGE_SIZE; index++) {
      await createGroup(database, `Group ${index}`);
    }

    expect(await listGroupSummaries(database, PAGE_SIZE)).toMatchObject([{ name: 'Group 30' }]);
  });

  it('do not include a deleted group', async () => {
    const groupId = await createGroup(database, 'Bread');

    await deleteGroup(database, groupId);

    expect(await findGroupSummary(database, groupId)).toBeNull();
  });
});

describe('the covers of a group', () => {
  it('are the first image of each of the three latest posts', async () => {
    const newestFirst = [];
    while (newestFirst.length < 4) {
      newestFirst.unshift(await saveMedia(services, buildImages(2)));
    }

    expect(await getCoversOfNewGroup(newestFirst)).toEqual(
      newestFirst.slice(0, 3).map(post => post.media[0].fileName),
    );
  });

  it('show a video as its thumbnail', async () => {
    const post = await saveMedia(services, [buildVideo('clip')]);

    expect(await getCoversOfNewGroup([post])).toEqual([post.media[0].thumbnailFileName]);
  });

  it('use the second item of a post whose first item has no picture', async () => {
    const video = buildVideo('clip');
    services.fileStore.setResponses(video.thumbnailUrl, { status: 404 });
    const post = await saveMedia(services, [video, buildImage('a')]);

    expect(await getCoversOfNewGroup([post])).toEqual([post.media[1].fileName]);
  });

  it('skip later posts that have no stored picture', async () => {
    const imagePost = await saveMedia(services, [buildImage('a')]);
    const laterPosts = [
      await saveMedia(services, []),
      await saveMedia(services, []),
      await saveMedia(services, buildImages(1)),
    ];
    await deleteMedia(services, [laterPosts[2].id]);

    expect(await getCoversOfNewGroup([imagePost, ...laterPosts])).toEqual([
      imagePost.media[0].fileName,
    ]);
  });
});
