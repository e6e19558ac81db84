import {
  dismissSheet,
  openGroup,
  openTab,
  pressButton,
  submitGroupName,
  swipeRow,
} from '../flows/actions';
import { getGroupCards, getPostRows, getSelectableRows } from '../flows/locators';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

test('creating and filling a group', async ({ page, phone }) => {
  await phone.launch({ library: 'samples', isPro: true });
  await openTab(page, 'Groups');
  await pressButton(page, 'New group');
  await captureState(page, 'groups-create', 'Create group');
  for (const [name, groupName, expectedText] of [
    ['empty', ' ', 'Enter a name'],
    ['too-long', 'Places to visit when the night train runs again', 'or fewer'],
    ['duplicate', 'trips', 'already have a group'],
  ]) {
    await submitGroupName(page, groupName);
    await captureState(page, `groups-name-${name}`, expectedText);
  }
  await submitGroupName(page, 'Night skies');
  await getGroupCards(page, 'Night skies').scrollIntoViewIfNeeded();
  await captureState(page, 'groups-with-empty-group', '0 posts');
  await getGroupCards(page, 'Night skies').click();
  await captureState(page, 'groups-empty-group', 'This group is empty.');
  await pressButton(page, 'Choose posts');
  await getSelectableRows(page, 'Last night').click();
  await getSelectableRows(page, 'Four mornings').click();
  await captureState(page, 'groups-add-posts', 'Add 2 posts');
});

test('existing groups', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await openTab(page, 'Groups');
  await captureState(page, 'groups-filled', '3 / 3 groups');
  await pressButton(page, 'Actions for Trips');
  await captureState(page, 'groups-actions', 'Rename');
  await pressButton(page, 'Rename');
  await captureState(page, 'groups-rename', 'Save name');
  await dismissSheet(page);
  await pressButton(page, 'Actions for Trips');
  await pressButton(page, 'Delete group');
  await captureState(page, 'groups-delete', 'Only the group is deleted');
});

test("a group's posts", async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await openGroup(page, 'Recipes');
  await swipeRow(page, getPostRows(page, 'こむぎ'));
  await captureState(page, 'groups-posts', 'Remove');
});

test('Search', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await pressButton(page, 'Search posts, authors and memos');
  await captureState(page, 'search-before-typing', 'Search your library');
  for (const [name, query, expectedText] of [
    ['too-long', 'fog '.repeat(51), 'That search is too long.'],
    ['no-results', 'zeppelin', 'No matches'],
    ['japanese', 'ﾗｰﾒﾝ', '味噌バター'],
    ['results-and-memo', 'recipe', 'idea for New Year'],
  ]) {
    await page.getByRole('textbox', { name: 'Search' }).fill(query);
    await captureState(page, `search-${name}`, expectedText);
  }
  await page.getByRole('checkbox', { name: 'Has media' }).click();
  await pressButton(page, 'Group');
  await captureState(page, 'search-group-picker', 'Search in');
  await page.getByRole('radio', { name: 'Recipes' }).click();
  await captureState(page, 'search-filters', 'Recipes');
});
