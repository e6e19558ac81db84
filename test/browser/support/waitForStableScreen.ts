import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 6;
/** A spinner or a playing video never stops changing the DOM. */
const MAX_WAIT_MS = 1_000;

/** Waits until fonts and images have loaded and the DOM has stopped changing. */
export async function waitForStableScreen(page: Page): Promise<void> {
  await page.evaluate(
    async ({ stableFrameCount, maxWaitMs }) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => {
        unchangedFrameCount = 0;
      });
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });

      const deadline = performance.now() + maxWaitMs;
      while (unchangedFrameCount < stableFrameCount && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        unchangedFrameCount += 1;
      }
      observer.disconnect();

      await document.fonts.ready;
      await Promise.allSettled(Array.from(document.images, image => image.decode()));
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxWaitMs: MAX_WAIT_MS },
  );
}
