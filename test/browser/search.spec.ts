import { launchWithOpenPost, pressButton, searchPosts } from './flows/actions';
import { getPostRows } from './flows/locators';
import { expect, test } from './support/fixtures';
import { LIBRARY_POSTS } from '../../dev/samples/libraryPosts';

test('opens with the field focused', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });

  await pressButton(page, 'Search posts, authors and memos');

  await expect(page.getByRole('textbox', { name: 'Search' })).toBeFocused();
});

test('highlights a full-width match for a half-width query', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });

  await searchPosts(page, '醤油ﾗｰﾒﾝ');

  await expect(page.getByTestId('search-match')).toHaveText(['醤油ラーメン']);
});

test('shows an excerpt around a match deep in a pasted text', async ({ page, phone }) => {
  const { record } = LIBRARY_POSTS.partial;
  await launchWithOpenPost(page, phone, LIBRARY_POSTS.partial);
  await pressButton(page, 'Paste full text');
  await page
    .getByRole('textbox', { name: 'Full text' })
    .fill(`${record.text} ${'more words '.repeat(300)}Zugspitze at last`);
  await pressButton(page, 'Save full text');
  await pressButton(page, 'Back');

  await searchPosts(page, 'zugspitze');

  await expect(getPostRows(page)).toContainText(/…(words )?more words.*Zugspitze at last/);
});

for (const [filterName, expectedRows] of [
  ['Favourite', [/こむぎ食堂/]],
  ['Has media', [/こむぎ食堂/, /Sunday Oven/]],
] as const) {
  test(`narrows the results with the filter "${filterName}"`, async ({ page, phone }) => {
    await phone.launch({ library: 'samples' });
    await searchPosts(page, 'recipe');
    await expect(getPostRows(page)).toHaveCount(3);

    await page.getByRole('checkbox', { name: filterName }).click();

    await expect(getPostRows(page)).toHaveText(expectedRows);
  });
}

test('narrows the results to a group', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await searchPosts(page, '@ridgeline');

  await pressButton(page, 'Group');
  await page.getByRole('radio', { name: 'Long reads' }).click();

  await expect(getPostRows(page)).toHaveText([/Took this advice/]);
});

test('searches during Japanese composition without ending it', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await searchPosts(page, '');
  const session = await page.context().newCDPSession(page);
  const composeText = (text: string) =>
    session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });

  await composeText('うど');
  await expect(getPostRows(page)).toContainText('鍋焼きうどん');
  await composeText('うどん');
  await session.send('Input.insertText', { text: '饂飩' });

  // Had the composition ended early, its kana would remain before the converted word.
  await expect(page.getByRole('textbox', { name: 'Search' })).toHaveValue('饂飩');
});

test('ends on the results of the last query when earlier ones are slow', async ({
  page,
  phone,
}) => {
  await phone.launch({ library: 'samples' });
  await searchPosts(page, '');
  await phone.pause('postQuery');
  await page.getByRole('textbox', { name: 'Search' }).fill('recipe');
  await expect(page.getByLabel('Loading')).toBeVisible();

  await page.getByRole('textbox', { name: 'Search' }).fill('fjord');
  await phone.resume();

  await expect(getPostRows(page)).toHaveText([/fjord/]);
});

test('refuses a query over 200 characters', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });

  await searchPosts(page, 'a'.repeat(201));

  await expect(page.getByRole('alert')).toContainText('That search is too long.');
});
