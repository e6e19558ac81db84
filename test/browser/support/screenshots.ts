import type { Page } from '@playwright/test';
import path from 'node:path';

import { SCREENSHOT_DIRECTORY } from './environment';
import { waitForStableScreen } from './waitForStableScreen';

/** Writes `<name>-dark.png` and `<name>-light.png`, and leaves the system theme light. */
export async function captureScreenshots(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableScreen(page);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`) });
  }
}
