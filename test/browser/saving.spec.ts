import {
  dismissSheet,
  launchWithPosts,
  openSample,
  openTab,
  pressButton,
  submitLink,
  submitSample,
} from './flows/actions';
import { getButton, getHeading, getPostBody, getSheet } from './flows/locators';
import { expect, test } from './support/fixtures';
import { FAILING_POSTS } from '../../dev/samples/failingPosts';
import { UNSAVED_POSTS } from '../../dev/samples/unsavedPosts';

const { onePhoto, video, largeVideo, twoLargeVideos, textOnly, alwaysTextOnly } = UNSAVED_POSTS;

test.describe('Add by URL', () => {
  test('prefills a post link from the clipboard', async ({ page, phone }) => {
    await phone.launch({
      library: 'empty',
      device: { clipboardText: ` ${onePhoto.record.sourceUrl}\n` },
    });

    await pressButton(page, 'Paste a link');

    await expect(page.getByLabel('Post link')).toHaveValue(onePhoto.record.sourceUrl);
  });

  test('leaves other clipboard text out and focuses the field', async ({ page, phone }) => {
    await phone.launch({
      library: 'empty',
      device: { clipboardText: 'https://example.com/login' },
    });

    await pressButton(page, 'Paste a link');

    await expect(page.getByLabel('Post link')).toBeFocused();
    await expect(page.getByLabel('Post link')).toHaveValue('');
  });

  test('names an invalid link and keeps it in the field', async ({ page, phone }) => {
    await phone.launch({ library: 'empty' });

    await submitLink(page, 'x.com/ridgeline');

    await expect(page.getByRole('alert')).toContainText("That isn't a link to a post.");
    await expect(page.getByLabel('Post link')).toHaveValue('x.com/ridgeline');
  });

  test('offers "Open existing" for a duplicate', async ({ page, phone }) => {
    await launchWithPosts(phone, onePhoto);

    await submitSample(page, onePhoto);
    await pressButton(page, 'Open existing');

    await expect(getPostBody(page)).toContainText(onePhoto.record.text);
  });

  test('is disabled while offline', async ({ page, phone }) => {
    await phone.launch({ library: 'empty' });

    await phone.setOnline(false);

    await expect(page.getByRole('alert')).toHaveText('Connect to save posts');
    await expect(getButton(page, 'Add a post')).toBeDisabled();
  });

  test('deletes the downloaded files and keeps the link when cancelled', async ({
    page,
    phone,
  }) => {
    await phone.launch({ library: 'empty', device: { pausePoints: ['videoDownload'] } });
    await submitSample(page, video);
    await expect(getSheet(page)).toContainText('Video, 720p');

    await pressButton(page, 'Cancel');

    await expect(page.getByLabel('Post link')).toHaveValue(video.record.sourceUrl);
    expect(await phone.listFileNames()).toEqual([]);
  });

  test('is not cancelled by a double tap on "Save post"', async ({ page, phone }) => {
    await phone.launch({
      library: 'empty',
      device: { pausePoints: ['fetch'], clipboardText: onePhoto.record.sourceUrl },
    });
    await pressButton(page, 'Add a post');

    await getButton(page, 'Save post').dblclick({ delay: 30 });
    await phone.resume();

    await expect(getPostBody(page)).toBeVisible();
  });

  test('offers "Save without video" after a failed video transfer', async ({ page, phone }) => {
    await phone.launch({ library: 'empty' });

    await submitSample(page, FAILING_POSTS.failedVideo);
    await pressButton(page, 'Save without video');

    await expect(getPostBody(page)).toContainText('Not saved');
  });

  test('returns from Upgrade with the refused link, which then saves', async ({ page, phone }) => {
    await phone.launch({ library: 30 });
    await submitSample(page, onePhoto);

    await pressButton(page, 'Watch ad for +10');
    await pressButton(page, 'Allow ads');
    await pressButton(page, 'Save post');

    await expect(getPostBody(page)).toContainText(onePhoto.record.text);
  });
});

test.describe('Video Quality', () => {
  test('saves the chosen variant', async ({ page, phone }) => {
    await phone.launch({ library: 'empty' });
    await submitSample(page, largeVideo);

    await page.getByRole('radio', { name: '270p' }).click();
    await pressButton(page, 'Save 270p');

    await expect(getPostBody(page)).toContainText(/On this phone · \d\d MB/);
  });

  test('disables a variant over the cap and says why', async ({ page, phone }) => {
    await phone.launch({ library: 'empty' });

    await submitSample(page, largeVideo);

    const option = page.getByRole('radio', { name: '720p' });
    await expect(option).toBeDisabled();
    await expect(option).toContainText('Over the 500 MB limit');
  });

  test('skips the video when dismissed', async ({ page, phone }) => {
    await phone.launch({ library: 'empty' });
    await submitSample(page, largeVideo);
    await expect(getHeading(page, 'Video quality')).toBeVisible();

    await dismissSheet(page);

    await expect(getPostBody(page)).toContainText('Not saved');
  });

  test('asks for each of two videos in turn', async ({ page, phone }) => {
    await phone.launch({ library: 'empty' });
    await submitSample(page, twoLargeVideos);
    await expect(getHeading(page, 'Video 1 of 2')).toBeVisible();

    await pressButton(page, 'Skip video');

    await expect(getHeading(page, 'Video 2 of 2')).toBeVisible();
  });

  test('opens for a small video when the setting is "Always ask"', async ({ page, phone }) => {
    await phone.launch({ library: 'empty' });
    await openTab(page, 'Settings');
    await page.getByRole('radio', { name: 'Always ask' }).click();
    await openTab(page, 'All');

    await submitSample(page, video);

    await expect(getHeading(page, 'Video quality')).toBeVisible();
  });
});

test.describe('Retry full copy', () => {
  test('adds the media to a text-only post', async ({ page, phone }) => {
    await phone.launch({ library: 'empty' });
    await submitSample(page, textOnly);
    await expect(page.getByText("Saved as text only: X didn't provide the rest.")).toBeVisible();

    await pressButton(page, 'Retry full copy');

    await expect(getButton(page, /^Photo/)).toBeVisible();
    await expect(getPostBody(page)).not.toContainText('Text only');
  });

  test('says so when X still provides only the text', async ({ page, phone }) => {
    await launchWithPosts(phone, alwaysTextOnly);
    await openSample(page, alwaysTextOnly);

    await pressButton(page, 'Retry full copy');

    await expect(getSheet(page)).toContainText('X still provides only the text.');
  });
});
