import { LIBRARY_POSTS } from '../../../dev/samples/libraryPosts';
import { UNSAVED_POSTS } from '../../../dev/samples/unsavedPosts';
import { choosePostAction, dismissSheet, openSample, pressButton } from '../flows/actions';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

const { plainText, widePhoto, veryLongText, rightToLeftText, oversizedVideo } = UNSAVED_POSTS;

for (const [name, sample] of Object.entries(LIBRARY_POSTS)) {
  test(`detail: ${name}`, async ({ page, phone }) => {
    await phone.launch({ library: 'samples' });
    await openSample(page, sample);
    await captureState(page, `detail-${name}`, 'Saved post');
  });
}

for (const [name, sample] of Object.entries({
  plainText,
  widePhoto,
  veryLongText,
  rightToLeftText,
  oversizedVideo,
})) {
  test(`detail: ${name}`, async ({ page, phone }) => {
    await phone.launch({ library: 'samples', savedLinks: [sample.record.sourceUrl] });
    await openSample(page, sample);
    await captureState(page, `detail-${name}`, 'Saved post');
  });
}

test('video player', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await openSample(page, LIBRARY_POSTS.video);
  await pressButton(page, 'Play video');
  await page.getByText('0:02').waitFor();
  await pressButton(page, 'Pause');
  await captureState(page, 'detail-video-player', /0:0\d/);
  await pressButton(page, 'Full screen');
  await captureState(page, 'detail-video-full-screen', /0:0\d/);
});

test('missing files', async ({ page, phone, expectedConsoleMessages }) => {
  expectedConsoleMessages.push(/Failed to load|^$/);
  await phone.launch({ library: 'samples' });
  for (const fileName of await phone.listFileNames()) {
    await phone.deleteFile(fileName);
  }
  await phone.restart();
  await openSample(page, LIBRARY_POSTS.mixedMedia);
  await pressButton(page, 'Play video');
  await captureState(page, 'detail-missing-files', "can't be played");
});

test('retry video', async ({ page, phone }) => {
  await phone.launch({
    library: 'samples',
    device: { isOnline: false, connectionSpeed: 'normal' },
  });
  await openSample(page, LIBRARY_POSTS.videoNotSaved);
  await pressButton(page, 'Retry video');
  await captureState(page, 'detail-retry-failed', "You're offline.");
  await phone.updateDevice({ isOnline: true, pausePoints: ['videoDownload'] });
  await pressButton(page, 'Try again');
  await pressButton(page, 'Save 360p');
  await captureState(page, 'detail-retry-progress', 'Video, 360p');
});

test('actions and confirmations', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await openSample(page, LIBRARY_POSTS.threePhotos);
  await pressButton(page, 'Post actions');
  await captureState(page, 'detail-actions', 'Delete media only');
  await dismissSheet(page);
  await choosePostAction(page, 'Delete media only');
  await captureState(page, 'detail-delete-media', 'Delete the media of 1 post?');
  await pressButton(page, 'Cancel');
  await choosePostAction(page, 'Delete post');
  await captureState(page, 'detail-delete-post', 'Delete 1 post?');
});

test('memo over the limit', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await openSample(page, LIBRARY_POSTS.poll);
  await page.getByLabel('Memo').fill('Miso butter, then yuzu. '.repeat(84));
  await pressButton(page, 'Back');
  await captureState(page, 'detail-memo-too-long', 'Leave anyway');
});

test('gallery', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await openSample(page, LIBRARY_POSTS.threePhotos);
  await pressButton(page, /red canoe/);
  await captureState(page, 'gallery-image', '2 / 3');
  await page.mouse.dblclick(160, 420);
  await captureState(page, 'gallery-zoomed', '2 / 3');
  await pressButton(page, 'Show description');
  await captureState(page, 'gallery-alt-text', 'A red canoe');
});

test('Paste Full Text', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await openSample(page, LIBRARY_POSTS.partial);
  await pressButton(page, 'Paste full text');
  await captureState(page, 'paste-empty', 'It needs to begin');
  for (const [name, text, expectedText] of [
    ['matching', LIBRARY_POSTS.partial.fullText, 'Matches.'],
    ['not-matching', 'A different post altogether.', "doesn't match"],
    ['too-long', 'Much too long. '.repeat(7000), 'This text is too long.'],
  ]) {
    await phone.setClipboardText(text);
    await pressButton(page, 'Paste');
    await captureState(page, `paste-${name}`, expectedText);
  }
});
