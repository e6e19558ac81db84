import {
  launchWithOpenPost,
  launchWithPosts,
  openGroup,
  openSample,
  openTab,
  pressButton,
  submitGroupName,
  swipeRow,
} from './flows/actions';
import {
  getAccountRows,
  getButton,
  getGroupCards,
  getHeading,
  getPostRows,
  getSelectableRows,
} from './flows/locators';
import { expect, test } from './support/fixtures';
import { LIBRARY_POSTS } from '../../dev/samples/libraryPosts';

const { threePhotos, poll, twoPhotos, video } = LIBRARY_POSTS;

test.describe('Favourites', () => {
  test('lists a post that was marked on Post Detail', async ({ page, phone }) => {
    await launchWithPosts(phone, video, poll);
    await openTab(page, 'Favourites');
    await expect(page.getByText('Mark a post as favourite to see it here.')).toBeVisible();
    await openTab(page, 'All');
    await openSample(page, poll);

    await pressButton(page, 'Add to favourites');
    await pressButton(page, 'Back');
    await openTab(page, 'Favourites');

    await expect(getPostRows(page)).toHaveText([/一月の限定メニュー/]);
  });
});

test.describe('A swiped row', () => {
  test.beforeEach(async ({ page, phone }) => {
    await launchWithPosts(phone, video, poll);
    await swipeRow(page, getPostRows(page, 'こむぎ'));
  });

  test('marks the post as favourite', async ({ page }) => {
    await pressButton(page, 'Favourite');

    await expect(getPostRows(page, 'こむぎ').getByRole('img', { name: 'Favourite' })).toBeVisible();
  });

  test('deletes the post after a confirmation', async ({ page }) => {
    await pressButton(page, 'Delete');
    await pressButton(page, 'Delete post');

    await expect(getPostRows(page)).toHaveText([/North Sky Watch/]);
  });

  test('closes when another row is swiped', async ({ page }) => {
    await swipeRow(page, getPostRows(page, 'North Sky'));

    await expect(getButton(page, 'Delete')).toHaveCount(1);
  });
});

test.describe('Accounts', () => {
  test('lists the author with the most posts first, and opens their posts', async ({
    page,
    phone,
  }) => {
    await launchWithPosts(phone, poll, twoPhotos, video);

    await openTab(page, 'Accounts');
    await expect(getAccountRows(page)).toHaveText([
      /@komugi_kitchen2 posts/,
      /@northskywatch1 post/,
    ]);
    await getAccountRows(page, 'North Sky').click();

    await expect(getPostRows(page)).toHaveText([/Last night over the fjord/]);
  });

  test('drops an author with their last post', async ({ page, phone }) => {
    await launchWithPosts(phone, poll, video);
    await openTab(page, 'Accounts');
    await getAccountRows(page, 'North Sky').click();

    await swipeRow(page, getPostRows(page));
    await pressButton(page, 'Delete');
    await pressButton(page, 'Delete post');
    await pressButton(page, 'Back');

    await expect(getAccountRows(page)).toHaveText([/こむぎ食堂/]);
  });
});

test.describe('Groups', () => {
  test('"New" on Post Detail creates a group that holds the post', async ({ page, phone }) => {
    await launchWithOpenPost(page, phone, threePhotos);

    await pressButton(page, 'New group');
    await submitGroupName(page, '  山歩き ');

    await expect(page.getByRole('checkbox', { name: '山歩き' })).toBeChecked();
  });

  test('a chip on Post Detail adds the post to its group', async ({ page, phone }) => {
    await phone.launch({ library: 'samples' });
    await openSample(page, threePhotos);

    await page.getByRole('checkbox', { name: 'Recipes' }).click();
    await pressButton(page, 'Back');
    await openTab(page, 'Groups');

    await expect(getGroupCards(page, 'Recipes')).toContainText('4 posts');
  });

  for (const [problem, name, expectedMessage] of [
    ['empty', '   ', 'Enter a name for the group.'],
    ['over-long', 'x'.repeat(41), 'Use 40 characters or fewer.'],
    ['duplicate', 'ＴＲＩＰＳ', 'You already have a group with this name.'],
  ]) {
    test(`a name that is ${problem} gets a message and stays in the field`, async ({
      page,
      phone,
    }) => {
      await phone.launch({ library: 'samples', isPro: true });
      await openTab(page, 'Groups');
      await pressButton(page, 'New group');

      await submitGroupName(page, name);

      await expect(page.getByRole('alert')).toHaveText(expectedMessage);
      await expect(page.getByLabel('Group name')).toHaveValue(name);
    });
  }

  test.describe('an open group', () => {
    test.beforeEach(async ({ page, phone }) => {
      await phone.launch({ library: 'samples' });
      await openGroup(page, 'Recipes');
    });

    test('is renamed', async ({ page }) => {
      await pressButton(page, 'Group actions');
      await pressButton(page, 'Rename');
      await submitGroupName(page, 'Baking');

      await expect(getHeading(page, 'Baking')).toBeVisible();
    });

    test('is deleted without its posts', async ({ page }) => {
      await pressButton(page, 'Group actions');
      await pressButton(page, 'Delete group');
      await expect(getHeading(page, 'Delete “Recipes”?')).toBeVisible();
      await pressButton(page, 'Delete group');

      await expect(getGroupCards(page)).toHaveCount(2);
      await openTab(page, 'All');
      await expect(getButton(page, '14 / 30 saved')).toBeVisible();
    });

    test('gains posts selected across two searches', async ({ page }) => {
      await pressButton(page, 'Add posts');
      for (const query of ['fjord', 'dunes']) {
        await page.getByRole('textbox', { name: 'Search' }).fill(query);
        await expect(getSelectableRows(page)).toHaveText([new RegExp(query)]);
        await getSelectableRows(page).click();
      }
      await pressButton(page, 'Add 2 posts');

      await expect(page.getByText('5 posts').filter({ visible: true })).toBeVisible();
    });

    test('loses a post by a swipe, which can be undone', async ({ page }) => {
      await swipeRow(page, getPostRows(page, 'こむぎ'));

      await pressButton(page, 'Remove');
      await expect(getPostRows(page, 'こむぎ')).toBeHidden();
      await pressButton(page, 'Undo');

      await expect(getPostRows(page, 'こむぎ')).toBeVisible();
    });
  });
});
