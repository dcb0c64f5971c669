import { expectAccessible, signIn } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { getButton, getRow } from '../support/browser/locators';
import {
  addModule,
  dragModule,
  getDragHandle,
  getModuleTitles,
  holdModuleAt,
  scheduleAnnouncement,
} from '../support/browser/planning';

const TRIP = { title: 'Trip', body: 'Bring boots.' };

let classId;

test.beforeEach(async ({ api }) => {
  ({ id: classId } = await api.create('/classes', { name: 'Year 3' }));
});

async function openTab(page, account, name) {
  await signIn(page, account);
  await getRow(page, 'Year 3').click();
  await page.getByRole('tab', { name }).click();
}

test('a module is dragged by its handle', async ({ page, account }) => {
  await openTab(page, account, 'Modules');
  for (const title of ['A', 'B', 'C']) await addModule(page, title);
  await dragModule(page, 'C', 'A');

  await expect(getModuleTitles(page)).toHaveText(['C', 'A', 'B']);
});

test('the list scrolls while a module is held at its edge', async ({
  page,
  account,
  api,
}) => {
  for (const title of 'ABCDEFGHIJ')
    await api.create('/modules', { classId, title });
  await openTab(page, account, 'Modules');
  await expect(getDragHandle(page, 'J')).not.toBeInViewport();
  await holdModuleAt(page, 'A', page.viewportSize().height - 10);
  await expect(getDragHandle(page, 'J')).toBeInViewport();
  await page.mouse.up();

  await expect(getModuleTitles(page)).toContainText(['H', 'A']);
});

test('a browser without a share sheet offers only Copy', async ({
  page,
  account,
  api,
}) => {
  await page.addInitScript(() => delete Navigator.prototype.share);
  await api.create('/announcements', { ...TRIP, classId });
  await openTab(page, account, 'Announcements');

  await expect(getButton(page, 'Copy Trip')).toBeVisible();
  await expect(getButton(page, 'Share Trip')).toBeHidden();
});

test.describe('in a phone browser', () => {
  test.use({ isMobile: true });

  test('a dialog fits the screen', async ({ page, account }) => {
    await openTab(page, account, 'Modules');
    await getButton(page, 'Add module').click();

    await expect(getButton(page, 'Close')).toBeInViewport({ ratio: 1 });
    expect(await page.evaluate(() => window.innerWidth)).toBe(
      page.viewportSize().width,
    );
  });
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a time after the clocks change keeps its hour', async ({
    page,
    account,
    api,
  }) => {
    await page.clock.setSystemTime('2027-03-12T15:00:00Z');
    await openTab(page, account, 'Announcements');
    await scheduleAnnouncement(page, {
      ...TRIP,
      localTime: '2027-03-15T08:00',
    });

    await expect
      .poll(async () => (await api.get('/announcements')).body.items)
      .toMatchObject([{ publishAt: '2027-03-15T12:00:00.000Z' }]);
    await page.getByText(/^15 Mar 2027, 0?8:00$/).click();
    await expect(page.getByLabel('Message')).toHaveValue(TRIP.body);
    await expectAccessible(page);
  });
});
