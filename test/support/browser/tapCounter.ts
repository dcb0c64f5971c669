import type { Page } from '@playwright/test';

/**
 * Returns the number of taps that the page received during `runSteps`, counted from its trusted
 * `pointerdown` events. The page must not reload meanwhile.
 */
export async function countTaps(page: Page, runSteps: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener(
      'pointerdown',
      event => {
        if (event.isTrusted) state.tapCount += 1;
      },
      { capture: true },
    );
    return state;
  });
  await runSteps();
  return counter.evaluate(state => state.tapCount);
}
