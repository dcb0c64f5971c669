import { pressKeys } from '../support/browser/actions';
import { readElapsedSec, takePhoto } from '../support/browser/capture';
import { expect, test } from '../support/browser/fixtures';
import {
  activateByKeyboard,
  listGroupsWithoutRovingFocus,
  listHiddenFocus,
  tabTo,
} from '../support/browser/focus';
import { getButton, getField, getRow } from '../support/browser/locators';
import {
  expectScreen,
  getScreenHeading,
  openAddress,
  signInWithRecords,
  visitEveryScreen,
} from '../support/browser/screens';

test('every screen takes focus, and shows it at each tab stop', async ({
  page,
  account,
  api,
}) => {
  await visitEveryScreen({ page, account, api }, async ({ path }) => {
    await expect
      .soft(
        page.locator(':is(h1, input, textarea, [role=gridcell]):focus'),
        path,
      )
      .toBeVisible();
    expect.soft(await listHiddenFocus(page), path).toEqual([]);
    expect.soft(await listGroupsWithoutRovingFocus(page), path).toEqual([]);
  });
});

test.describe('with a keyboard and a mouse', () => {
  test.use({ hasTouch: false });
  let ids;

  test.beforeEach(async ({ page, account, api }) => {
    ids = await signInWithRecords(page, account, api);
  });

  test('Back returns focus to the row that opened the screen', async ({
    page,
  }) => {
    await activateByKeyboard(getRow(page, 'Year 3 Science'));
    await activateByKeyboard(getRow(page, 'Ben Hill'));
    await expectScreen(page, 'Ben Hill');
    await expect(getScreenHeading(page)).toBeFocused();

    await activateByKeyboard(getButton(page, 'Back'));
    await expect(getRow(page, 'Ben Hill')).toBeFocused();
    await expect(page).toHaveURL(/classes\//);
    await page.goBack();
    await expect(getRow(page, 'Year 3 Science')).toBeFocused();
  });

  test('the drawer holds focus until Escape returns it', async ({ page }) => {
    await activateByKeyboard(getButton(page, 'Open menu'));
    await expect(getButton(page, 'Dashboard')).toBeFocused();
    for (let count = 0; count < 10; count++) {
      await pressKeys(page, 'Tab');
      await expect(page.locator(':is(header, main) :focus')).toHaveCount(0);
    }

    await pressKeys(page, 'Escape');
    await expect(getButton(page, 'Open menu')).toBeFocused();
  });

  test('a dialog opened from a menu holds focus until Escape returns it', async ({
    page,
  }) => {
    await openAddress(page, `/app/filings/${ids.filing}`);
    await activateByKeyboard(getButton(page, 'More actions'));
    await activateByKeyboard(getButton(page, 'Delete filing'));
    const dialog = page.getByRole('dialog');
    await expect(dialog).toHaveAccessibleDescription(/\w/);
    for (const key of ['Shift+Tab', 'Tab', 'Tab', 'Tab', 'Tab']) {
      await pressKeys(page, key);
      await expect(dialog.locator(':focus')).toBeVisible();
    }

    await pressKeys(page, 'Escape');
    await expect(getButton(page, 'More actions')).toBeFocused();
  });

  test('the arrow keys, Home and End select tabs', async ({ page }) => {
    await openAddress(page, `/app/classes/${ids.class}`);
    await tabTo(page.getByRole('tab', { name: 'Students' }));

    for (const [key, name] of [
      ['ArrowRight', 'Activities'],
      ['End', 'Goals'],
      ['Home', 'Students'],
      ['ArrowLeft', 'Goals'],
    ]) {
      await pressKeys(page, key);
      await expect(
        page.getByRole('tab', { name, selected: true }),
      ).toBeFocused();
    }
  });

  test('a module moves without dragging, and keeps focus', async ({ page }) => {
    await openAddress(page, `/app/classes/${ids.class}?tab=modules`);
    const menuButton = page.getByRole('button', { name: /actions.*Plants/i });
    await activateByKeyboard(menuButton);
    await activateByKeyboard(getButton(page, 'Move down'));

    await expect(
      page.getByRole('status').getByText(/Plants.*2 of 2/),
    ).toBeVisible();
    await expect(menuButton).toBeFocused();
  });

  test('a failed save focuses the invalid picker, which is described by its error', async ({
    page,
  }) => {
    await openAddress(page, `/app/goal-editor?classId=${ids.class}`);
    await activateByKeyboard(getButton(page, 'Save'));

    await expect(page.locator(':focus')).toHaveAccessibleDescription(
      'Choose who this goal is for',
    );
  });

  test('a filing without students focuses the first name', async ({ page }) => {
    await openAddress(page, `/app/evidence/${ids.note}/file`);
    await activateByKeyboard(getButton(page, 'Save'));

    await expect(
      page.getByRole('checkbox', { name: 'Ada Okafor' }),
    ).toBeFocused();
  });

  test('the shutter keeps focus, so Enter also stops the recording', async ({
    page,
  }) => {
    await openAddress(page, '/app/capture?mode=audio');
    await expect(getButton(page, 'Start recording')).toBeEnabled();
    await activateByKeyboard(getButton(page, 'Start recording'));
    await expect.poll(() => readElapsedSec(page)).toBeGreaterThan(0);

    await expect(getButton(page, 'Stop recording')).toBeFocused();
  });

  test('the arrow keys pan a zoomed photo', async ({ page }) => {
    await openAddress(page, '/app/capture');
    await takePhoto(page);
    await activateByKeyboard(page.getByRole('button', { name: 'full screen' }));
    await activateByKeyboard(getButton(page, 'Zoom in'));
    const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo' });
    const readLeftEdge = async () => (await photo.boundingBox()).x;
    await expect.poll(readLeftEdge).toBeLessThan(-100);

    await pressKeys(page, 'ArrowLeft', 'ArrowLeft');
    await expect.poll(readLeftEdge).toBeCloseTo(0);
  });

  test('single-key shortcuts stay off once turned off', async ({ page }) => {
    await openAddress(
      page,
      `/app/activities/${ids.activity}/grades/${ids.student}`,
    );
    await activateByKeyboard(getButton(page, 'Shortcuts'));
    await activateByKeyboard(
      page.getByRole('switch', { name: 'Single-key shortcuts' }),
    );
    await expect(page.getByText('Write feedback')).toBeHidden();
    await page.reload();
    await expectScreen(page, 'Ada Okafor');

    await pressKeys(page, '1', 's', 'f', '?');

    await expect(getScreenHeading(page)).toBeFocused();
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  });

  test('with reduced motion, the drawer does not slide', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await getButton(page, 'Open menu').click();

    expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
    await expect(getButton(page, 'Settings')).toBeInViewport();
  });

  test.describe('a toast with an action', () => {
    test.beforeEach(async ({ page }) => {
      await page.clock.install();
      await openAddress(page, `/app/activities/${ids.activity}`);
      await activateByKeyboard(getRow(page, 'Ada Okafor'));
      await getField(page, 'Score').fill('4');
      await activateByKeyboard(getButton(page, 'Save'));
      await expect(
        page.getByRole('status').getByRole('button', { name: 'Undo' }),
      ).toBeVisible();
    });

    test('stays while F8 has focused it, and then returns focus', async ({
      page,
    }) => {
      await pressKeys(page, 'F8');
      await expect(getButton(page, 'Undo')).toBeFocused();
      await page.clock.fastForward(20_000);
      await pressKeys(page, 'Enter');

      await expect(getRow(page, 'Ada Okafor')).toContainText('Submitted');
      await expect(getRow(page, 'Ada Okafor')).toBeFocused();
    });

    test('stays until the pointer leaves it', async ({ page }) => {
      await getButton(page, 'Undo').hover();
      await page.clock.runFor(9000);
      await expect(getButton(page, 'Undo')).toBeVisible();

      await page.mouse.move(0, 0);
      await page.clock.runFor(9000);
      await expect(getButton(page, 'Undo')).toBeHidden();
    });
  });
});
