import {
  choosePostAction,
  launchWithPosts,
  openPost,
  openSample,
  openStorage,
  openTab,
  openUpgrade,
  pressButton,
  searchPosts,
  submitGroupName,
  submitSample,
} from './flows/actions';
import {
  getButton,
  getGroupCards,
  getHeading,
  getPostBody,
  getPostRows,
  getSelectableRows,
  getSheet,
} from './flows/locators';
import { countLoadedImages, getVideoTime } from './flows/media';
import { expect, test } from './support/fixtures';
import { FAILING_POSTS } from '../../dev/samples/failingPosts';
import { LIBRARY_POSTS } from '../../dev/samples/libraryPosts';
import { UNSAVED_POSTS } from '../../dev/samples/unsavedPosts';

test('acceptance 1: a pasted link saves the post with its text, author, date and images', async ({
  page,
  phone,
}) => {
  const { record } = UNSAVED_POSTS.threePhotos;
  await phone.launch({ library: 'empty' });

  await submitSample(page, UNSAVED_POSTS.threePhotos);
  await expect(getPostBody(page)).toContainText('3 Jan 2027, 13:45');
  await pressButton(page, 'Back');

  const row = getPostRows(page, record.text);
  await expect(row).toContainText('Sunday Oven@sundayoven · 3 Jan');
  // The icon and three photos.
  await expect.poll(() => countLoadedImages(row)).toBe(4);
  await expect(getButton(page, '1 / 30 saved')).toBeVisible();
});

test('acceptance 2: after a restart without a network, text, images and video come from local files', async ({
  page,
  phone,
}) => {
  const sample = UNSAVED_POSTS.photosAndVideo;
  await phone.launch({ library: 'empty' });
  await submitSample(page, sample);
  await expect(getPostBody(page)).toBeVisible();
  await phone.updateDevice({ isOnline: false, requestCount: 0 });
  await phone.restart();

  await openSample(page, sample);
  await expect(getPostBody(page)).toContainText(sample.record.text);
  // The icon, two photos and the video's thumbnail.
  await expect.poll(() => countLoadedImages(getPostBody(page))).toBe(4);
  await pressButton(page, 'Play video');

  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(0.3);
  expect((await phone.getDeviceState()).requestCount).toBe(0);
});

test('acceptance 3: a 31st post is refused before any request, and Upgrade opens', async ({
  page,
  phone,
}) => {
  await phone.launch({ library: 30 });

  await submitSample(page, UNSAVED_POSTS.onePhoto);

  await expect(getHeading(page, 'Upgrade')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Your library is full.');
  await expect(page.getByText('30 / 30', { exact: true })).toBeVisible();
  expect((await phone.getDeviceState()).requestCount).toBe(0);
});

test('acceptance 4: an ad watched to the end raises the limit to 40', async ({ page, phone }) => {
  await phone.launch({ library: 'empty' });
  await openUpgrade(page);

  await pressButton(page, 'Watch ad for +10');
  await pressButton(page, 'Allow ads');

  await expect(page.getByText('0 / 40', { exact: true })).toBeVisible();
});

test('acceptance 4: an ad closed early leaves the limit at 30', async ({ page, phone }) => {
  await phone.launch({ library: 'empty', device: { adOutcome: 'closedEarly' } });
  await openUpgrade(page);

  await pressButton(page, 'Watch ad for +10');
  await pressButton(page, 'Allow ads');

  await expect(page.getByRole('alert')).toContainText('The ad closed early.');
  await expect(page.getByText('0 / 30', { exact: true })).toBeVisible();
});

test('acceptance 5: a fourth group opens Upgrade, and with Pro it is created and no ad is offered', async ({
  page,
  phone,
}) => {
  await phone.launch({ library: 'samples' });
  await openTab(page, 'Groups');
  await pressButton(page, 'New group');
  await submitGroupName(page, 'Night skies');
  await expect(getHeading(page, 'Upgrade')).toBeVisible();

  await pressButton(page, 'Buy Pro · $4.99');
  await pressButton(page, 'Create group');

  await expect(getGroupCards(page, 'Night skies')).toBeAttached();
  await openTab(page, 'All');
  await openUpgrade(page);
  await expect(getHeading(page, 'Your limits')).toBeVisible();
  await expect(getButton(page, /Watch ad/)).toBeHidden();
});

test('acceptance 6: a matching full text replaces a partial text and clears its badge', async ({
  page,
  phone,
}) => {
  const { record, fullText } = UNSAVED_POSTS.partial;
  await phone.launch({
    library: 'empty',
    savedLinks: [record.sourceUrl],
    device: { clipboardText: fullText },
  });
  await openPost(page, 'Partial');

  await pressButton(page, 'Paste full text');
  await pressButton(page, 'Paste');
  await pressButton(page, 'Save full text');

  await expect(getPostBody(page)).toContainText(fullText);
  await pressButton(page, 'Back');
  await expect(getPostRows(page)).not.toContainText('Partial');
});

test('acceptance 6: a text that does not match is rejected', async ({ page, phone }) => {
  await launchWithPosts(phone, UNSAVED_POSTS.partial);
  await openPost(page, 'Partial');

  await pressButton(page, 'Paste full text');
  await page.getByRole('textbox', { name: 'Full text' }).fill(LIBRARY_POSTS.partial.fullText);

  await expect(page.getByRole('alert')).toContainText("This doesn't match the saved text.");
  await expect(getButton(page, 'Save full text')).toBeDisabled();
});

test('acceptance 7: a video over the cap at every quality is saved as a thumbnail marked "not saved"', async ({
  page,
  phone,
}) => {
  await phone.launch({ library: 'empty' });

  await submitSample(page, UNSAVED_POSTS.oversizedVideo);

  await expect(getPostBody(page)).toContainText('Not saved');
  await expect(getPostBody(page)).toContainText('This video is over the 500 MB limit.');
  // The icon and the thumbnail.
  await expect.poll(() => countLoadedImages(getPostBody(page))).toBe(2);
});

test('acceptance 8: "Delete media only" keeps the text and memo and frees the bytes of the images', async ({
  page,
  phone,
}) => {
  const { record } = UNSAVED_POSTS.threePhotos;
  await phone.launch({ library: 'empty', savedLinks: [record.sourceUrl] });
  const [{ imageBytes }] = await phone.executeSql('SELECT SUM(bytes) AS imageBytes FROM media');
  const initialBytes = await phone.getStorageBytes();
  await openSample(page, UNSAVED_POSTS.threePhotos);
  await page.getByLabel('Memo').fill('For Sunday');

  await choosePostAction(page, 'Delete media only');
  await pressButton(page, 'Delete media');

  await expect(getPostBody(page)).toContainText('Media removed');
  await expect(getPostBody(page)).toContainText(record.text);
  await expect(page.getByLabel('Memo')).toHaveValue('For Sunday');
  expect(await phone.getStorageBytes()).toBe(initialBytes - imageBytes);
  await pressButton(page, 'Back');
  await openStorage(page);
  // Only the icon remains.
  await expect(page.getByTestId('storage-totals')).toContainText('Images7 KB');
});

test('acceptance 9: a search finds a post by its memo', async ({ page, phone }) => {
  const { plainText, onePhoto } = UNSAVED_POSTS;
  await launchWithPosts(phone, plainText, onePhoto);
  await openSample(page, plainText);
  await page.getByLabel('Memo').fill('recipe idea');
  await pressButton(page, 'Back');

  await searchPosts(page, 'recipe');

  await expect(getPostRows(page)).toHaveText([/A good café.*recipe idea/]);
});

test('acceptance 10: a private post shows its error and saves nothing', async ({ page, phone }) => {
  await phone.launch({ library: 'empty' });

  await submitSample(page, FAILING_POSTS.private);

  await expect(getSheet(page)).toContainText('This account is private.');
  expect(await phone.executeSql('SELECT id FROM posts')).toEqual([]);
  expect(await phone.listFileNames()).toEqual([]);
});

test('acceptance 11: "not viewed for 180 days" lists only the posts last viewed 200 days ago', async ({
  page,
  phone,
}) => {
  const { plainText, onePhoto } = UNSAVED_POSTS;
  await launchWithPosts(phone, plainText, onePhoto);
  await openSample(page, onePhoto);
  await pressButton(page, 'Back');
  await phone.agePosts(200);
  await openSample(page, plainText);
  await pressButton(page, 'Back');
  await openStorage(page);

  await page.getByRole('radio', { name: '180' }).click();

  await expect(getSelectableRows(page)).toHaveText([/Tram Window.*Viewed 200 days ago/]);
});
