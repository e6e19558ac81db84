import type { Page } from '@playwright/test';

const CPU_THROTTLING_RATE = 4;

export async function withThrottledCpu(page: Page, work: () => Promise<void>): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
  await work();
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
}

interface DomCondition {
  selector: string;
  /** Only elements whose text matches this pattern count. */
  textPattern?: string;
  /** Waits for no element to match, instead of at least one. */
  isAbsent?: boolean;
}

/** Runs in the page. Measures from the last click or text input to the frame in which `condition` holds. */
function startMeasurement({ selector, textPattern = '', isAbsent = false }: DomCondition) {
  let inputTime = null;
  const recordInput = event => (inputTime = event.timeStamp);
  document.addEventListener('pointerup', recordInput, true);
  document.addEventListener('input', recordInput, true);
  const pattern = new RegExp(textPattern, 'i');
  const hasMatch = () =>
    Array.from(document.querySelectorAll(selector)).some(element =>
      pattern.test(element.textContent),
    );

  async function waitForCondition() {
    while (inputTime === null || hasMatch() === isAbsent) {
      await new Promise(requestAnimationFrame);
    }
    document.removeEventListener('pointerup', recordInput, true);
    document.removeEventListener('input', recordInput, true);
    return performance.now() - inputTime;
  }
  window.measurement = waitForCondition();
}

export async function measureResponseMs(
  page: Page,
  condition: DomCondition,
  sendInput: () => Promise<void>,
) {
  await page.evaluate(startMeasurement, condition);
  await sendInput();
  return page.evaluate(() => window.measurement);
}

export function printTimings(label: string, timingsMs: number[]): void {
  const sorted = timingsMs.map(Math.round).sort((first, second) => first - second);
  const median = sorted[Math.floor(sorted.length / 2)];
  console.log(`${label}: median ${median} ms, slowest ${sorted.at(-1)} ms, ${sorted.length} runs`);
}
