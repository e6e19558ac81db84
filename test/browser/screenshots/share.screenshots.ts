import { FAILING_POSTS } from '../../../dev/samples/failingPosts';
import { LIBRARY_POSTS } from '../../../dev/samples/libraryPosts';
import { UNSAVED_POSTS } from '../../../dev/samples/unsavedPosts';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

const RESULTS = {
  saved: { sample: UNSAVED_POSTS.onePhoto, expectedText: '15 / 30 saved' },
  savedWithoutVideo: { sample: UNSAVED_POSTS.largeVideo },
  savedTextOnly: { sample: UNSAVED_POSTS.textOnly },
  savedPartial: { sample: UNSAVED_POSTS.partial },
  duplicate: { sample: LIBRARY_POSTS.video },
  limitReached: { sample: UNSAVED_POSTS.onePhoto, setup: { library: 30 } },
  offline: { sample: UNSAVED_POSTS.onePhoto, setup: { device: { isOnline: false } } },
  libraryUnavailable: {
    sample: UNSAVED_POSTS.onePhoto,
    setup: { device: { databaseFault: 'newer' } },
  },
  noLink: { sample: { record: { sourceUrl: 'Have a look at this' } } },
  ...Object.fromEntries(Object.entries(FAILING_POSTS).map(([name, sample]) => [name, { sample }])),
};

/** Keeps the card open by dropping the timers that would close it. */
function disableLongTimers() {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...rest) =>
    delayMs >= 1500 ? 0 : setTimeout(callback, delayMs, ...rest);
}

test('share progress', async ({ page, phone }) => {
  await phone.launch({
    library: 'samples',
    device: { pausePoints: ['videoDownload'], connectionSpeed: 'normal' },
  });
  await phone.share(UNSAVED_POSTS.photosAndVideo.record.sourceUrl);
  await captureState(page, 'share-progress', '2 of 2');
});

for (const [name, { sample, setup, expectedText = 'Close' }] of Object.entries(RESULTS)) {
  test(`share result: ${name}`, async ({ page, phone }) => {
    await phone.launch({ library: 'samples', ...setup });
    await page.evaluate(disableLongTimers);
    await phone.share(sample.record.sourceUrl);
    await captureState(page, `share-${name}`, expectedText);
  });
}
