import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getGroupCards, getPostBody, getPostRows, getSheet } from './locators';
import type { SamplePost } from '../../../dev/samples/samplePost';
import type { PhoneDriver } from '../support/PhoneDriver';
import { waitForStableScreen } from '../support/waitForStableScreen';

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function submitLink(page: Page, linkText: string) {
  await pressButton(page, 'Add a post');
  await page.getByLabel('Post link').fill(linkText);
  await pressButton(page, 'Save post');
}

export function submitSample(page: Page, sample: SamplePost) {
  return submitLink(page, sample.record.sourceUrl);
}

export async function dismissSheet(page: Page) {
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
}

export async function scrollList(page: Page, distance: number) {
  await page.mouse.move(160, 420);
  await page.mouse.wheel(0, distance);
}

/** Scrolls down until the recycling list mounts `row`. */
async function scrollToRow(page: Page, row: Locator) {
  await expect(getPostRows(page).first()).toBeAttached();
  await expect(async () => {
    await waitForStableScreen(page);
    const rowCount = await row.count();
    if (rowCount === 0) {
      await scrollList(page, 600);
    }
    expect(rowCount).toBeGreaterThan(0);
  }).toPass({ intervals: [0] });
}

/** Opens the post whose row contains `text`. */
export async function openPost(page: Page, text: string) {
  const row = getPostRows(page, text);
  await scrollToRow(page, row);
  // A scroll can hand the row's element to another post, so it must end before the click.
  await row.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await waitForStableScreen(page);
  await row.click();
  await expect(getPostBody(page)).toBeVisible();
}

export function openSample(page: Page, sample: SamplePost) {
  return openPost(page, sample.record.text.slice(0, 20) || '1 GIF');
}

export async function choosePostAction(page: Page, name: string) {
  await pressButton(page, 'Post actions');
  await getSheet(page).getByRole('button', { name }).click();
}

export async function dragPointer(page: Page, from: [number, number], to: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 8 });
  await page.mouse.up();
}

export async function swipeRow(page: Page, row: Locator) {
  await expect(row).toBeVisible();
  await waitForStableScreen(page);
  const { x, y, width } = await row.boundingBox();
  await dragPointer(page, [x + width - 50, y + 35], [x + 30, y + 35]);
  await waitForStableScreen(page);
}

export async function searchPosts(page: Page, query: string) {
  await pressButton(page, 'Search posts, authors and memos');
  await page.getByRole('textbox', { name: 'Search' }).fill(query);
}

export async function submitGroupName(page: Page, name: string) {
  await page.getByLabel('Group name').fill(name);
  await pressButton(page, /Create group|Save name/);
}

export async function openGroup(page: Page, name: string) {
  await openTab(page, 'Groups');
  await getGroupCards(page, name).click();
}

export async function openStorage(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Storage/);
}

export async function openUpgrade(page: Page) {
  await pressButton(page, /^[\d,/ ]+ saved$/);
}

/** Starts the app with `samples` as its only posts, the last one on top. */
export function launchWithPosts(phone: PhoneDriver, ...samples: SamplePost[]) {
  return phone.launch({
    library: 'empty',
    savedLinks: samples.map(({ record }) => record.sourceUrl),
  });
}

export async function launchWithOpenPost(page: Page, phone: PhoneDriver, sample: SamplePost) {
  await launchWithPosts(phone, sample);
  await openSample(page, sample);
}
