import { UNSAVED_POSTS } from '../../../dev/samples/unsavedPosts';
import { openTab, scrollList, swipeRow } from '../flows/actions';
import { getAccountRows, getPostRows } from '../flows/locators';
import { expect, test } from '../support/fixtures';
import { captureScreenshots, captureState } from '../support/screenshots';

test('launch screen', async ({ page, phone }) => {
  await phone.launch({ library: 'empty', device: { pausePoints: ['startUp'] } });
  await expect(page.getByLabel('Opening Stillpost')).toBeVisible();
  await captureScreenshots(page, 'startup-launch');
});

for (const databaseFault of ['corrupt', 'newer'] as const) {
  test(`${databaseFault} database`, async ({ page, phone }) => {
    await phone.launch({ library: 'empty', device: { databaseFault } });
    await captureState(page, `startup-${databaseFault}-database`, 'Try again');
  });
}

test('unexpected error', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await phone.restartWithRenderFault();
  await captureState(page, 'startup-unexpected-error', 'Something went wrong');
});

test('empty tabs', async ({ page, phone }) => {
  await phone.launch({ library: 'empty' });
  await captureState(page, 'all-empty', 'No saved posts yet.');
  for (const tab of ['Favourites', 'Accounts', 'Groups']) {
    await openTab(page, tab);
    await captureState(page, `${tab.toLowerCase()}-empty`, `No ${tab.toLowerCase()} yet.`);
  }
});

test('All while loading', async ({ page, phone }) => {
  await phone.launch({ library: 'samples', device: { pausePoints: ['postQuery'] } });
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreenshots(page, 'all-loading');
});

test('All with every kind of row', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  for (const pageNumber of [1, 2, 3, 4, 5, 6, 7, 8]) {
    await captureState(page, `all-filled-${pageNumber}`, /^@\w+$/);
    await scrollList(page, 560);
  }
});

test('All with unusual authors', async ({ page, phone }) => {
  const samples = [
    UNSAVED_POSTS.rightToLeftText,
    UNSAVED_POSTS.longAuthorName,
    UNSAVED_POSTS.noIcon,
  ];
  await phone.launch({
    library: 'empty',
    savedLinks: samples.map(({ record }) => record.sourceUrl),
  });
  await captureState(page, 'all-unusual-authors', 'First Draft');
});

for (const [name, setup, expectedText] of [
  ['offline', { library: 'samples', device: { isOnline: false } }, 'Connect to save posts'],
  ['at-limit', { library: 30 }, '30 / 30 saved'],
  ['over-limit', { library: 140 }, '140 / 30 saved'],
  ['pro', { library: 140, isPro: true }, '140 saved'],
] as const) {
  test(`All, ${name}`, async ({ page, phone }) => {
    await phone.launch(setup);
    await captureState(page, `all-${name}`, expectedText);
  });
}

test('swiped row', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await swipeRow(page, getPostRows(page, 'Four mornings'));
  await captureState(page, 'all-swiped-row', 'Unfavourite');
});

test('Favourites and Accounts', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await openTab(page, 'Favourites');
  await captureState(page, 'favourites-filled', '3 posts');
  await openTab(page, 'Accounts');
  await captureState(page, 'accounts-filled', '8 accounts');
  await getAccountRows(page, 'Ridgeline').click();
  await captureState(page, 'accounts-posts', '@ridgeline · 4 posts');
});
