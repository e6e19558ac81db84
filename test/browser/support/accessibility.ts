import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { waitForStableScreen } from './waitForStableScreen';

/** Fails when axe reports a serious or critical finding on the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
  await waitForStableScreen(page);
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each audit, which only cross-origin frames need.
    .setLegacyMode()
    .exclude('.system-bars')
    .analyze();

  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
    );
  expect(findings, 'serious and critical axe findings').toEqual([]);
}
