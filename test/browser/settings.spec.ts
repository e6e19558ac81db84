import { openTab, openUpgrade, pressButton } from './flows/actions';
import { getButton, getHeading } from './flows/locators';
import { expect, test } from './support/fixtures';

test.describe('Settings', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.launch({ library: 'empty' });
    await openTab(page, 'Settings');
  });

  test('keeps the dark theme after a restart', async ({ page, phone }) => {
    await page.getByRole('radio', { name: 'Dark' }).click();
    await phone.restart();

    await expect(getHeading(page, 'All posts')).toHaveCSS('color', 'rgb(243, 245, 255)');
  });

  test('applies a text size', async ({ page }) => {
    await pressButton(page, /^Text size/);
    await page.getByRole('radio', { name: 'Largest' }).click();
    await pressButton(page, 'Done');

    await expect(getHeading(page, 'Settings')).toHaveCSS('font-size', '36px');
  });

  test('restores a purchase', async ({ page, phone }) => {
    await phone.updateDevice({ purchaseStatus: 'purchased' });

    await pressButton(page, 'Restore purchase');

    await expect(getButton(page, /^Stillpost Pro/)).toBeVisible();
  });
});

test.describe('Upgrade', () => {
  test('requests no ad when consent is refused', async ({ page, phone }) => {
    await phone.launch({ library: 'empty' });
    await openUpgrade(page);

    await pressButton(page, 'Watch ad for +10');
    await pressButton(page, "Don't allow");
    await pressButton(page, 'Watch ad for +10');

    await expect(getHeading(page, 'Ads and tracking')).toBeVisible();
    expect((await phone.getDeviceState()).adRequestCount).toBe(0);
  });

  test('shows a failed purchase and keeps the limit', async ({ page, phone }) => {
    await phone.launch({ library: 'empty', device: { purchaseOutcome: 'failed' } });
    await openUpgrade(page);

    await pressButton(page, /Buy Pro/);

    await expect(page.getByRole('alert')).toContainText("The store couldn't complete that.");
    await expect(page.getByText('0 / 30', { exact: true })).toBeVisible();
  });

  test('offers neither a purchase nor an ad without a vendor', async ({ page, phone }) => {
    await phone.launch({ library: 'empty', device: { hasVendor: false } });

    await openUpgrade(page);

    await expect(page.getByRole('alert')).toHaveText(
      "Purchases and ads aren't available in this version",
    );
    await expect(page.getByRole('button')).toHaveAccessibleName('Back');
  });

  test('a refund found at start-up keeps every post and brings the limit back', async ({
    page,
    phone,
  }) => {
    await phone.launch({ library: 40, isPro: true });
    await expect(getButton(page, '40 saved')).toBeVisible();

    await phone.updateDevice({ purchaseStatus: 'refunded' });
    await phone.restart();

    await expect(getButton(page, '40 / 30 saved')).toBeVisible();
  });
});
