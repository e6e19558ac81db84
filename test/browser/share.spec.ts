import { openPost, pressButton } from './flows/actions';
import { getButton, getPostRows } from './flows/locators';
import { expect, test } from './support/fixtures';
import { UNSAVED_POSTS } from '../../dev/samples/unsavedPosts';

const { onePhoto, largeVideo, video } = UNSAVED_POSTS;
const link = onePhoto.record.sourceUrl;

test('a share saves the post and closes, and the app lists the post on return', async ({
  page,
  phone,
}) => {
  await phone.launch({ library: 'empty' });

  await phone.share(`Look at this: ${link}?s=46`);
  await expect(phone.shareExtension).toContainText('SavedStillpost · 1 / 30 saved');
  await expect(phone.shareExtension).toBeHidden();
  await phone.returnToApp();

  await expect(getPostRows(page)).toContainText(onePhoto.record.text);
});

test('a shared video over the auto limit is not saved, and "Retry video" fetches it', async ({
  page,
  phone,
}) => {
  await phone.launch({ library: 'empty' });
  await phone.share(largeVideo.record.sourceUrl);
  await expect(phone.shareExtension).toContainText('Saved without video');
  await pressButton(page, 'Close');
  await phone.returnToApp();

  await openPost(page, 'Video not saved');
  await pressButton(page, 'Retry video');
  await pressButton(page, 'Save 360p');

  await expect(getButton(page, 'Play video')).toBeVisible();
});

test('a share says so when the library cannot be opened', async ({ phone }) => {
  await phone.launch({ library: 'empty', device: { databaseFault: 'newer' } });

  await phone.share(link);

  await expect(phone.shareExtension).toContainText('Open Stillpost to see why.');
});

test('cancelling a share closes the card and leaves no file', async ({ page, phone }) => {
  await phone.launch({ library: 'empty', device: { pausePoints: ['videoDownload'] } });
  await phone.share(video.record.sourceUrl);
  await expect(phone.shareExtension).toContainText('Video, 720p');

  await pressButton(page, 'Cancel');

  await expect(phone.shareExtension).toBeHidden();
  expect(await phone.listFileNames()).toEqual([]);
});

for (const [condition, setup, sharedText, expectedMessage] of [
  ['a duplicate', { library: 'empty', savedLinks: [link] }, link, 'Already saved'],
  ['a full quota', { library: 30 }, link, 'Your library is full'],
  ['no connection', { library: 'empty', device: { isOnline: false } }, link, "You're offline"],
  ['text without a link', { library: 'empty' }, 'Look at this', "That isn't a link to a post"],
] as const) {
  test(`a share with ${condition} says so and saves nothing`, async ({ phone }) => {
    await phone.launch(setup);
    const postsBefore = await phone.executeSql('SELECT id FROM posts');

    await phone.share(sharedText);

    await expect(phone.shareExtension).toContainText(expectedMessage);
    expect(await phone.executeSql('SELECT id FROM posts')).toEqual(postsBefore);
  });
}
