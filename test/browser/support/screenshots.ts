import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { expectAccessible } from './accessibility';
import { SCREENSHOT_DIRECTORY } from './environment';
import { waitForStableScreen } from './waitForStableScreen';

/** Writes `<name>-dark.png` and `<name>-light.png`, and audits the screen with axe in each theme. */
export async function captureScreenshots(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableScreen(page);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`) });
    await expectAccessible(page);
  }
}

/** Captures the state that `expectedText` identifies, once that text is visible. */
export async function captureState(page: Page, name: string, expectedText: string | RegExp) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshots(page, name);
}
