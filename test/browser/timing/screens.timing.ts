import { measureResponseMs, printTimings, withThrottledCpu } from './measure';
import { openStorage, pressButton, searchPosts, swipeRow } from '../flows/actions';
import { getButton, getPostRows } from '../flows/locators';
import { expect, test } from '../support/fixtures';
import { waitForStableScreen } from '../support/waitForStableScreen';

const RUN_COUNT = 7;
const POST_ROW = '[data-testid="post-row"]';

test.describe.configure({ timeout: 300_000 });
test.use({ actionTimeout: 30_000 });

test.beforeEach(async ({ page, phone }) => {
  await phone.launch({ library: 10_000, isPro: true });
  await getPostRows(page).first().waitFor();
  await waitForStableScreen(page);
});

test('opening a post', async ({ page }) => {
  const timings = [];
  await withThrottledCpu(page, async () => {
    for (let run = 0; run < RUN_COUNT; run++) {
      const openRow = () => getPostRows(page, 'Four mornings').click();
      timings.push(
        await measureResponseMs(page, { selector: '[data-testid="post-body"]' }, openRow),
      );
      await pressButton(page, 'Back');
      await waitForStableScreen(page);
    }
  });
  printTimings('Open a post', timings);
});

test('typing a search', async ({ page }) => {
  await searchPosts(page, '');
  const resultTimings = [];
  await page.evaluate(() => {
    window.keystrokeDurations = [];
    new PerformanceObserver(list =>
      window.keystrokeDurations.push(
        ...list
          .getEntries()
          .filter(({ name }) => name === 'keydown')
          .map(({ duration }) => duration),
      ),
    ).observe({ type: 'event', durationThreshold: 16 });
  });
  await withThrottledCpu(page, async () => {
    for (const query of ['morning', 'fjord', 'train', 'recipe', 'dunes', 'light', 'zeppelin']) {
      const field = page.getByRole('textbox', { name: 'Search' });
      await field.fill('');
      await field.pressSequentially(query.slice(0, -1), { delay: 150 });
      const condition = {
        selector: '[data-testid="search-match"], [role="heading"]',
        textPattern: `^(${query}|No matches)$`,
      };
      resultTimings.push(
        await measureResponseMs(page, condition, () => page.keyboard.type(query.at(-1))),
      );
    }
  });
  printTimings('Last keystroke to results', resultTimings);
  // The observer reports only keystrokes that take 16 ms or more.
  printTimings('Keystroke to its frame', await page.evaluate(() => window.keystrokeDurations));
});

/** Runs in the page. Scrolls until `rowCount` different rows have been mounted. */
async function scrollPastRows({ selector, rowCount }) {
  const list = Array.from(document.querySelectorAll('div')).find(
    element =>
      element.scrollHeight > 2 * element.clientHeight &&
      getComputedStyle(element).overflowY === 'auto',
  );
  const rowTexts = new Set();
  while (rowTexts.size < rowCount) {
    document.querySelectorAll(selector).forEach(row => rowTexts.add(row.textContent));
    list.scrollBy(0, 700);
    await new Promise(resolve => setTimeout(resolve, 30));
  }
}

test('toggling a favourite after scrolling 1,000 rows', async ({ page }) => {
  await page.evaluate(scrollPastRows, { selector: POST_ROW, rowCount: 1000 });
  await waitForStableScreen(page);
  await getPostRows(page).evaluateAll(rows => {
    const row = rows.find(
      element =>
        element.getBoundingClientRect().top > 200 && element.getBoundingClientRect().top < 650,
    );
    row.id = 'measured-row';
  });
  const timings = [];
  await withThrottledCpu(page, async () => {
    for (let run = 0; run < RUN_COUNT; run++) {
      // The throttled page can miss a synthetic drag, which is not part of the measurement.
      await expect(async () => {
        await swipeRow(page, page.locator('#measured-row'));
        await expect(getButton(page, 'Delete')).toBeVisible({ timeout: 2000 });
      }).toPass();
      const selector = '#measured-row [aria-label="Favourite"]';
      const isAbsent = (await page.locator(selector).count()) > 0;
      timings.push(
        await measureResponseMs(page, { selector, isAbsent }, () =>
          pressButton(page, /^(Unf|F)avourite$/),
        ),
      );
      await getButton(page, 'Delete').waitFor({ state: 'hidden' });
    }
  });
  printTimings('Toggle a favourite after 1,000 rows', timings);
});

test('deleting 5,000 posts', async ({ page, phone }) => {
  // "Select all" skips favourites, which leaves exactly 5,000.
  await phone.executeSql('UPDATE posts SET is_favourite = sequence % 2');
  await withThrottledCpu(page, async () => {
    const hasRows = { selector: '[data-testid="selectable-post-row"]' };
    printTimings('Open Storage', [await measureResponseMs(page, hasRows, () => openStorage(page))]);
    const hasSize = { selector: '[dir]', textPattern: '^5,000 selected · ' };
    printTimings('Select 5,000 posts', [
      await measureResponseMs(page, hasSize, () => pressButton(page, 'Select all')),
    ]);
    await pressButton(page, 'Delete posts');
    await page.getByText('Delete 5,000 posts?').waitFor();
    const isClosed = { selector: '[role="dialog"]', isAbsent: true };
    printTimings('Delete 5,000 posts', [
      await measureResponseMs(page, isClosed, () => pressButton(page, 'Delete posts')),
    ]);
  });
});
