import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function getSheet(page: Page) {
  return page.getByRole('dialog');
}

/** The rows of the focused screen: a role query skips the screens below it. */
function getRows(page: Page, role: 'button' | 'checkbox', testId: string, text: string) {
  return page.getByRole(role).and(page.getByTestId(testId)).filter({ hasText: text });
}

export function getPostRows(page: Page, text = '') {
  return getRows(page, 'button', 'post-row', text);
}

export function getAccountRows(page: Page, text = '') {
  return getRows(page, 'button', 'account-row', text);
}

export function getGroupCards(page: Page, text = '') {
  return getRows(page, 'button', 'group-card', text);
}

export function getSelectableRows(page: Page, text = '') {
  return getRows(page, 'checkbox', 'selectable-post-row', text);
}

export function getPostBody(page: Page) {
  return page.getByTestId('post-body');
}
