import type { Locator, Page } from '@playwright/test';

/** Counts the images inside `container` that were decoded from a stored file. */
export function countLoadedImages(container: Locator): Promise<number> {
  return container
    .locator('img')
    .evaluateAll(
      images =>
        images.filter(image => image.src.startsWith('blob:') && image.naturalWidth > 0).length,
    );
}

export function getVideoTime(page: Page): Promise<number> {
  return page.locator('video').evaluate(video => video.currentTime);
}

/** Spreads two fingers from the centre of the screen. */
export async function pinchOut(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: string, distances: number[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: distances.map((distance, id) => ({ id, x: 195 + distance, y: 420 })),
    });
  await dispatchTouch('touchStart', [-20, 20]);
  for (const distance of [40, 60, 80, 100, 120]) {
    await dispatchTouch('touchMove', [-distance, distance]);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}
