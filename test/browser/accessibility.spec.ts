import type { Page } from '@playwright/test';
import {
  expectAccessible,
  listAxeViolations,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { getButton, getField } from '../support/browser/locators';
import {
  expectScreen,
  openAddress,
  signInWithRecords,
  visitEveryScreen,
} from '../support/browser/screens';

/** Rules beyond WCAG, for headings and landmarks. */
const STRUCTURE_RULES = [
  'page-has-heading-one',
  'heading-order',
  'landmark-one-main',
  'landmark-unique',
  'region',
];

const DISPLAYS = {
  'a phone in the dark theme': {
    viewport: { width: 360, height: 740 },
    colorScheme: 'dark',
  },
  'a laptop in the light theme': {
    viewport: { width: 1280, height: 800 },
    colorScheme: 'light',
    hasTouch: false,
  },
};

async function expectAccessibleScreen(page: Page) {
  expect
    .soft(await listAxeViolations(page, STRUCTURE_RULES), page.url())
    .toEqual([]);
}

/** Opens a dialog with the button called `buttonName`, checks it and closes it. */
async function expectAccessibleDialog(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
}

for (const [name, display] of Object.entries(DISPLAYS)) {
  test.describe(`on ${name}, axe finds no violation`, () => {
    test.use({ ...display, contextOptions: { reducedMotion: 'reduce' } });

    test('on any signed-in screen', async ({ page, account, api }) => {
      await visitEveryScreen({ page, account, api }, () =>
        expectAccessibleScreen(page),
      );
    });

    test('on any step of Sign-in', async ({ page, account }) => {
      await page.goto(`/app/#token=${'x'.repeat(43)}`);
      await expectScreen(page, 'Finish signing in');
      await expectAccessibleScreen(page);

      await getButton(page, 'Continue here').click();
      await expectScreen(page, 'This link has expired or been used');
      await expectAccessibleScreen(page);

      await getButton(page, 'Use a password instead').click();
      await getField(page, 'E-mail').fill(account.email);
      await getButton(page, 'Sign in').click();
      await expect(page.getByRole('alert')).toBeVisible();
      await expectAccessibleScreen(page);

      await getButton(page, 'E-mail me a link').click();
      await expectScreen(page, 'Sign in by e-mail');
      await expectAccessibleScreen(page);

      await getButton(page, 'Send the link').click();
      await expectScreen(page, 'Check your e-mail');
      await expectAccessibleScreen(page);
    });

    test('in menus, pickers, invalid forms and confirmations', async ({
      page,
      account,
      api,
    }) => {
      const ids = await signInWithRecords(page, account, api);

      await openAddress(page, `/app/classes/${ids.class}?tab=modules`);
      await expectAccessibleDialog(page, 'Class actions');
      await expectAccessibleDialog(page, 'Add module');

      await openAddress(page, '/app/review');
      for (const filterName of ['Class', 'Student', 'Date'])
        await expectAccessibleDialog(page, filterName);

      await openAddress(page, `/app/goal-editor?classId=${ids.class}`);
      await getButton(page, 'Save').click();
      await expect(page.getByText('Choose who this goal is for')).toBeVisible();
      await expectAccessible(page);

      await page.getByRole('textbox').first().fill('Tie laces');
      await expectAccessibleDialog(page, 'Back');
    });
  });
}

test('axe finds no violation in the open drawer', async ({
  page,
  account,
  api,
}) => {
  await signInWithRecords(page, account, api);
  await getButton(page, 'Open menu').click();

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
});
