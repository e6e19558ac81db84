import { launchWithPosts, pressButton } from './flows/actions';
import { getHeading, getPostRows } from './flows/locators';
import { expect, test } from './support/fixtures';
import { LIBRARY_POSTS } from '../../dev/samples/libraryPosts';

test.beforeEach(async ({ page, phone }) => {
  await launchWithPosts(phone, LIBRARY_POSTS.poll);
  await expect(getPostRows(page)).toHaveCount(1);
});

test('a database that fails to open shows an error, and a retry opens it', async ({
  page,
  phone,
}) => {
  await phone.updateDevice({ databaseFault: 'corrupt' });
  await phone.restart();
  await expect(getHeading(page, "Your library couldn't be opened.")).toBeVisible();

  await phone.updateDevice({ databaseFault: null });
  await pressButton(page, 'Try again');

  await expect(getPostRows(page)).toHaveCount(1);
});

test('a database from a newer release asks for an update', async ({ page, phone }) => {
  await phone.updateDevice({ databaseFault: 'newer' });

  await phone.restart();

  await expect(getHeading(page, 'Update Stillpost.')).toBeVisible();
});

test('a render error shows an error screen, and a retry recovers', async ({ page, phone }) => {
  await phone.restartWithRenderFault();
  await expect(getHeading(page, 'Something went wrong.')).toBeVisible();

  await phone.updateDevice({ hasRenderFault: false });
  await pressButton(page, 'Try again');

  await expect(getPostRows(page)).toHaveCount(1);
});
