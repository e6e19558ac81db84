import { FAILING_POSTS } from '../../../dev/samples/failingPosts';
import { LIBRARY_POSTS } from '../../../dev/samples/libraryPosts';
import { UNSAVED_POSTS } from '../../../dev/samples/unsavedPosts';
import { pressButton, submitLink, submitSample } from '../flows/actions';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

test('Add by URL before saving', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await pressButton(page, 'Add a post');
  await captureState(page, 'add-empty', 'Copy link');
  await phone.setOnline(false);
  await captureState(page, 'add-offline', "You're offline.");
});

test('Add by URL, prefilled', async ({ page, phone }) => {
  await phone.launch({
    library: 'samples',
    device: { clipboardText: UNSAVED_POSTS.video.record.sourceUrl },
  });
  await pressButton(page, 'Add a post');
  await captureState(page, 'add-prefilled', 'from your clipboard');
});

test('progress steps', async ({ page, phone }) => {
  await phone.launch({
    library: 'samples',
    device: { pausePoints: ['fetch'], connectionSpeed: 'normal' },
  });
  await submitSample(page, UNSAVED_POSTS.photosAndVideo);
  await captureState(page, 'add-progress-1-text', 'Text and author');
  await phone.pause('landscape-2.jpg', 'videoDownload');
  await captureState(page, 'add-progress-2-photos', '1 of 2');
  await phone.pause('videoDownload');
  await captureState(page, 'add-progress-3-video', '2 of 2');
});

test('invalid URL', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await submitLink(page, 'https://x.com/ridgeline');
  await captureState(page, 'add-error-invalidUrl', "That isn't a link to a post.");
});

for (const [name, sample] of Object.entries({ ...FAILING_POSTS, duplicate: LIBRARY_POSTS.video })) {
  test(`save error: ${name}`, async ({ page, phone }) => {
    await phone.launch({ library: 'samples' });
    await submitSample(page, sample);
    await page.getByRole('alert').waitFor();
    await captureState(page, `add-error-${name}`, 'Add a post');
  });
}

test('full disk', async ({ page, phone, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/disk is full/);
  await phone.launch({ library: 'samples', device: { diskSpace: 'full' } });
  await submitSample(page, UNSAVED_POSTS.onePhoto);
  await captureState(page, 'add-error-diskFull', 'out of space');
});

test('full quota', async ({ page, phone }) => {
  await phone.launch({ library: 30 });
  await submitSample(page, UNSAVED_POSTS.onePhoto);
  await captureState(page, 'upgrade-full-quota', 'Buy Pro');
  await pressButton(page, 'Back');
  await captureState(page, 'add-error-quotaFull', 'See upgrade options');
  await pressButton(page, 'See upgrade options');
  await pressButton(page, /Buy Pro/);
  await captureState(page, 'add-after-upgrade', 'Your limit was raised.');
});

test('Video Quality with every choice', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await phone.executeSql('UPDATE settings SET auto_video_limit_mb = NULL');
  await submitSample(page, UNSAVED_POSTS.video);
  await captureState(page, 'quality-choices', 'Choose the size');
});

for (const [diskSpace, name, expectedText] of [
  ['normal', 'over-cap', 'Over the 500 MB limit'],
  ['low', 'over-free-space', 'Not enough free space'],
] as const) {
  test(`Video Quality, ${name}`, async ({ page, phone }) => {
    await phone.launch({ library: 'samples', device: { diskSpace } });
    await submitSample(page, UNSAVED_POSTS.largeVideo);
    await captureState(page, `quality-${name}`, expectedText);
  });
}

test('Video Quality for the second of two videos', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await submitSample(page, UNSAVED_POSTS.twoLargeVideos);
  await pressButton(page, 'Save 360p');
  await captureState(page, 'quality-second-video', 'Video 2 of 2');
});
