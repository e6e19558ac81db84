import { expect, test } from './support/fixtures';
import { LIBRARY_POSTS } from '../../dev/samples/libraryPosts';

const NEWEST_SAMPLE_TEXT = LIBRARY_POSTS.threePhotos.record.text;

test.describe('at desktop width', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('shows the samples in a phone-sized frame', async ({ page }) => {
    await page.goto('/');

    await expect(page.frameLocator('iframe').getByText(NEWEST_SAMPLE_TEXT)).toBeVisible();
    expect(await page.locator('iframe').boundingBox()).toMatchObject({ width: 390, height: 844 });
  });

  test('says that the preview never contacts X', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByText('This preview never contacts X.')).toBeVisible();
  });

  test('resets the library from the panel', async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: '30 posts' }).click();

    await expect(page.frameLocator('iframe').getByText('30 / 30 saved')).toBeVisible();
  });

  test('takes the phone offline from the panel', async ({ page }) => {
    const app = page.frameLocator('iframe');
    await page.goto('/');
    await expect(app.getByText(NEWEST_SAMPLE_TEXT)).toBeVisible();

    await page.getByRole('switch', { name: 'Airplane mode' }).check();

    await expect(app.getByText('Connect to save posts')).toBeVisible();
  });
});

test('shows the app alone at phone width', async ({ page, viewport }) => {
  await page.goto('/');

  await expect(page.frameLocator('iframe').getByText(NEWEST_SAMPLE_TEXT)).toBeVisible();
  expect(await page.locator('iframe').boundingBox()).toMatchObject(viewport!);
  await expect(page.getByRole('region', { name: 'Preview controls' })).toBeHidden();
});

test('keeps the samples and their files across a reload', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  const fileNames = await phone.listFileNames();

  await page.reload();

  await expect(page.getByText(NEWEST_SAMPLE_TEXT)).toBeVisible();
  expect(await phone.listFileNames()).toEqual(fileNames);
});
