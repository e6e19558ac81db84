import { launchWithPosts, openStorage, pressButton } from './flows/actions';
import { getButton, getHeading, getSelectableRows, getSheet } from './flows/locators';
import { expect, test } from './support/fixtures';
import { LIBRARY_POSTS } from '../../dev/samples/libraryPosts';

const { threePhotos, video, poll } = LIBRARY_POSTS;

test('"Select all" deletes every match beyond the first page, except favourites', async ({
  page,
  phone,
}) => {
  await phone.launch({ library: 300, isPro: true });
  const favourites = await phone.executeSql(
    'SELECT id FROM posts WHERE is_favourite = 1 ORDER BY id',
  );
  await openStorage(page);
  await expect(page.getByText(`Select all skips ${favourites.length} favourites`)).toBeVisible();

  await pressButton(page, 'Select all');
  await pressButton(page, 'Delete posts');
  await expect(getHeading(page, `Delete ${300 - favourites.length} posts?`)).toBeVisible();
  await pressButton(page, 'Delete posts');

  await expect(getSheet(page)).toBeHidden();
  expect(await phone.executeSql('SELECT id FROM posts ORDER BY id')).toEqual(favourites);
});

test.describe('with a video, photos and a text post', () => {
  test.beforeEach(async ({ page, phone }) => {
    await launchWithPosts(phone, video, threePhotos, poll);
    await openStorage(page);
  });

  test('"Delete media only" updates the totals and clears the selection', async ({ page }) => {
    await getSelectableRows(page, 'North Sky').click();

    await pressButton(page, 'Delete media only');
    await pressButton(page, 'Delete media');

    await expect(page.getByTestId('storage-totals')).toContainText('Videos0 KB');
    await expect(getButton(page, 'Delete posts')).toBeHidden();
  });

  test('the size filter lists only larger posts', async ({ page }) => {
    await pressButton(page, 'Any size');
    await page.getByRole('radio', { name: 'Over 10 MB' }).click();

    await expect(getSelectableRows(page)).toHaveText([/North Sky Watch/]);
  });

  test('a change of filter clears the selection', async ({ page }) => {
    await getSelectableRows(page, 'Ridgeline').click();
    await expect(getButton(page, 'Delete posts')).toBeVisible();

    await page.getByRole('checkbox', { name: 'Has video' }).click();

    await expect(getButton(page, 'Delete posts')).toBeHidden();
  });
});
