import { expect, type Locator, type Page } from '@playwright/test';

const MAX_TAB_STOP_COUNT = 100;

/** Presses Tab until `target` has focus. */
export async function tabTo(target: Locator) {
  await expect(target).toBeVisible();
  for (let count = 0; count < MAX_TAB_STOP_COUNT; count++) {
    if (await target.evaluate(element => element.matches(':focus'))) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(
    `${MAX_TAB_STOP_COUNT} presses of Tab did not reach ${target}`,
  );
}

export async function activateByKeyboard(target: Locator) {
  await tabTo(target);
  await target.page().keyboard.press('Enter');
}

/** Runs in the page. Returns what hides the focus indicator, or null once `visited` holds the focused element. */
function inspectFocus(visited: Set<Element>) {
  const element = document.activeElement;
  // A date input is one element with a tab stop for each segment.
  if (element === document.body || element === [...visited].at(-1)) return [];
  if (visited.has(element)) return null;
  visited.add(element);

  const style = getComputedStyle(element);
  const box = element.getBoundingClientRect();
  // A text field's frame shows its focus, and a browser scrolls only to its caret.
  const isTextField = element.matches('input, textarea');
  const ringWidth = parseFloat(style.outlineWidth);
  const reach = ringWidth + parseFloat(style.outlineOffset) - 1;

  function isClippedBy(ancestor: Element | null) {
    if (!ancestor) return false;
    const clip = ancestor.getBoundingClientRect();
    const isOutside =
      box.left - reach < clip.left ||
      box.right + reach > clip.right ||
      box.top - reach < clip.top ||
      box.bottom + reach > clip.bottom;
    return (
      (isOutside && getComputedStyle(ancestor).overflow !== 'visible') ||
      isClippedBy(ancestor.parentElement)
    );
  }

  const y = box.top + (isTextField ? 20 : box.height / 2);
  const faults = {
    'has no ring':
      !isTextField && (style.outlineStyle !== 'solid' || ringWidth < 2),
    'has a clipped ring': !isTextField && isClippedBy(element.parentElement),
    'is covered': [0.25, 0.75].some(
      share =>
        !element.contains(
          document.elementFromPoint(box.left + share * box.width, y),
        ),
    ),
  };
  const name = element.ariaLabel ?? element.textContent;
  return Object.keys(faults)
    .filter(fault => faults[fault])
    .map(fault => `"${name}" ${fault}`);
}

/** Tabs once round the page, and lists each control whose focus is not fully visible. */
export async function listHiddenFocus(page: Page) {
  const visited = await page.evaluateHandle(() => new Set<Element>());
  const faults = [];
  for (let count = 0; count < MAX_TAB_STOP_COUNT; count++) {
    await page.keyboard.press('Tab');
    const newFaults = await page.evaluate(inspectFocus, visited);
    if (!newFaults) return faults;
    faults.push(...newFaults);
  }
  return [...faults, `Focus did not cycle in ${MAX_TAB_STOP_COUNT} presses`];
}

/** The names of the enabled tab lists and radio groups that do not have exactly one tab stop. */
export function listGroupsWithoutRovingFocus(page: Page) {
  return page
    .getByRole('tablist')
    .or(page.getByRole('radiogroup'))
    .evaluateAll(groups =>
      groups
        .filter(group => group.querySelector('[tabindex]:not([aria-disabled])'))
        .filter(group => group.querySelectorAll('[tabindex="0"]').length !== 1)
        .map(group => group.ariaLabel),
    );
}
