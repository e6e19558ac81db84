import {
  dismissSheet,
  openStorage,
  openTab,
  openUpgrade,
  pressButton,
  scrollList,
} from '../flows/actions';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

test('Storage without posts', async ({ page, phone }) => {
  await phone.launch({ library: 'empty' });
  await openStorage(page);
  await captureState(page, 'storage-empty', 'Nothing stored yet.');
});

test('Storage cleanup', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await phone.agePosts(200);
  await openStorage(page);
  await captureState(page, 'storage-totals', '14 posts');
  await page.getByRole('radio', { name: '365' }).click();
  await captureState(page, 'storage-no-matches', 'No posts match');
  await page.getByRole('radio', { name: '180' }).click();
  await pressButton(page, 'Any size');
  await captureState(page, 'storage-size-picker', 'Over 100 MB');
  await page.getByRole('radio', { name: 'Over 1 MB' }).click();
  await captureState(page, 'storage-results', 'Never opened');
  await pressButton(page, 'Select all');
  await captureState(page, 'storage-selection', 'of media');
  await pressButton(page, 'Delete media only');
  await captureState(page, 'storage-delete-media', 'This frees');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete posts');
  await captureState(page, 'storage-delete-posts', 'This frees');
});

test('progress of a long deletion', async ({ page, phone }) => {
  await phone.launch({ library: 1000 });
  await openStorage(page);
  await pressButton(page, 'Select all');
  await pressButton(page, 'Delete posts');
  await phone.pause('fileDeletion');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete posts' }).click();
  await captureState(page, 'storage-delete-progress', /^0 of \d+/);
});

test('Settings', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await openTab(page, 'Settings');
  await captureState(page, 'settings-free', '3 / 3 groups');
  await pressButton(page, /^Text size/);
  await captureState(page, 'settings-text-size', 'Largest');
  await dismissSheet(page);
  await pressButton(page, /^Ads and tracking/);
  await captureState(page, 'settings-consent', 'Allow ads');
  await dismissSheet(page);
  for (const [name, device, expectedText] of [
    ['not-found', {}, 'No purchase found.'],
    ['unreachable', { storeConnection: 'unreachable' }, "can't be reached"],
    ['restored', { storeConnection: 'normal', purchaseStatus: 'purchased' }, 'Pro is unlocked'],
  ] as const) {
    await phone.updateDevice(device);
    await pressButton(page, 'Restore purchase');
    await scrollList(page, 1000);
    await captureState(page, `settings-restore-${name}`, expectedText);
  }
  await openTab(page, 'Settings');
  await captureState(page, 'settings-pro', 'Stillpost Pro');
});

for (const [name, setup, expectedText] of [
  ['offer', {}, 'Buy Pro'],
  ['price-loading', { device: { storeConnection: 'slow' } }, 'Getting the price'],
  ['store-unreachable', { device: { storeConnection: 'unreachable' } }, "can't be reached"],
  ['100-slots', { adBonusSlots: 70 }, 'the most that ads can give'],
  ['no-vendor', { device: { hasVendor: false } }, "aren't available in this version"],
] as const) {
  test(`Upgrade, ${name}`, async ({ page, phone }) => {
    await phone.launch({ library: 'samples', ...setup });
    await openUpgrade(page);
    await captureState(page, `upgrade-${name}`, expectedText);
  });
}

for (const [name, device, buttonName, expectedText] of [
  ['purchase-failed', { purchaseOutcome: 'failed' }, /Buy Pro/, "couldn't complete"],
  ['purchased', {}, /Buy Pro/, 'You have Pro'],
  ['ad-earned', {}, /Watch ad/, '10 slots added.'],
  ['ad-closed-early', { adOutcome: 'closedEarly' }, /Watch ad/, 'closed early'],
  ['no-ad', { adOutcome: 'unavailable' }, /Watch ad/, 'No ad available, try later'],
] as const) {
  test(`Upgrade, ${name}`, async ({ page, phone }) => {
    await phone.launch({ library: 'samples', device });
    await phone.executeSql("UPDATE settings SET ad_consent = 'granted'");
    await openUpgrade(page);
    await pressButton(page, buttonName);
    await captureState(page, `upgrade-${name}`, expectedText);
  });
}
