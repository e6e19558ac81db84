import { openTab, pressButton, scrollList } from './flows/actions';
import { getPostBody, getPostRows } from './flows/locators';
import { expect, test } from './support/fixtures';
import { waitForStableScreen } from './support/waitForStableScreen';

function getScrollOffset(page) {
  return page.evaluate(() =>
    Math.max(...Array.from(document.querySelectorAll('div'), element => element.scrollTop)),
  );
}

async function scrollToOffset(page, offset: number) {
  await expect(getPostRows(page).first()).toBeVisible();
  await expect(async () => {
    await scrollList(page, 4000);
    expect(await getScrollOffset(page)).toBeGreaterThan(offset);
  }).toPass({ intervals: [50] });
  await waitForStableScreen(page);
}

test('scrolling several pages of 10,000 posts mounts a bounded number of rows', async ({
  page,
  phone,
}) => {
  test.slow();
  await phone.launch({ library: 10_000, isPro: true });

  await scrollToOffset(page, 30_000);

  await expect(getPostRows(page).first()).toBeAttached();
  expect(await getPostRows(page).count()).toBeLessThan(25);
});

test('a list keeps its scroll position when a post is opened and changed', async ({
  page,
  phone,
}) => {
  await phone.launch({ library: 100, isPro: true });
  await scrollToOffset(page, 10_000);
  const offset = await getScrollOffset(page);

  await getPostRows(page).evaluateAll(rows =>
    rows.find(row => row.getBoundingClientRect().top > 100).click(),
  );
  await expect(getPostBody(page)).toBeVisible();
  await pressButton(page, /favourites$/);
  await pressButton(page, 'Back');

  await waitForStableScreen(page);
  expect(await getScrollOffset(page)).toBeCloseTo(offset, -2);
});

test('pressing the active tab scrolls to the top', async ({ page, phone }) => {
  await phone.launch({ library: 'samples' });
  await scrollToOffset(page, 1000);

  await openTab(page, 'All');

  await expect.poll(() => getScrollOffset(page)).toBe(0);
});
