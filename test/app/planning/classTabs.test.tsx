import { QueryClientProvider } from '@tanstack/react-query';
import {
  fireEventAsync,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { usePublicationSync } from '@/hooks/classes/announcements';
import { WorkspaceContext } from '@/hooks/session';
import { createQueryClient } from '@/services/queryClient';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import { SortableGrid } from '../../support/app/doubles/sortables';
import { pickDate } from '../../support/app/pickDate';
import { restartApp, setOnline } from '../../support/app/renderApp';
import {
  expectFieldValue,
  expectRecord,
  expectText,
  fillField,
  pressLabel,
  pressText,
} from '../../support/app/steps';
import { renderGradingClass } from '../grading/steps';

const FUTURE_TIME = '2999-03-15T08:00:00.000Z';
const PAST_TIME = '2020-03-15T08:00:00.000Z';
const TRIP = { title: 'Trip', body: 'Bring boots.' };

async function openTab(name) {
  await pressText('Year 3 Science');
  await pressText(name);
}

/** Opens a class's tab after creating `fieldSets` at `path`, in order. */
async function renderTab(name, path, fieldSets) {
  const records = [];
  const context = await renderGradingClass({}, async ({ api, schoolClass }) => {
    for (const fields of fieldSets)
      records.push(
        await api.create(path, { classId: schoolClass.id, ...fields }),
      );
  });
  await openTab(name);
  return { ...context, records };
}

async function runCardAction(title, label) {
  await pressLabel(`Actions for ${title}`);
  await pressLabel(label);
}

describe('modules', () => {
  const renderModules = (...titles) =>
    renderTab(
      'Modules',
      '/modules',
      titles.map(title => ({ title })),
    );

  function expectOrder(expectedTitles) {
    return waitFor(() =>
      expect(
        screen.getAllByText(/^[ABC]$/).map(text => text.props.children),
      ).toEqual(expectedTitles),
    );
  }

  test('a module is added from the empty tab', async () => {
    const { api } = await renderModules();
    await pressLabel('Add module');
    await fillField('Module title', ' Plants ');
    await pressLabel('Save');

    await expectText('Plants');
    await expectRecord(api, '/modules', {
      items: [{ title: 'Plants', published: false }],
    });
  });

  test('a blank title is refused at its field', async () => {
    await renderModules();
    await pressLabel('Add module');
    await pressLabel('Save');

    await expectText('Fill this in');
  });

  test('a module is renamed and published', async () => {
    const { api } = await renderModules('A');
    await runCardAction('A', 'Rename');
    await fillField('Module title', 'Plants');
    await pressLabel('Save');
    await pressLabel('Published: Plants');

    await expectRecord(api, '/modules', {
      items: [{ title: 'Plants', published: true }],
    });
  });

  test('a dropped order reaches the server', async () => {
    const {
      api,
      records: [first, second, third],
    } = await renderModules('A', 'B', 'C');
    await expectOrder(['A', 'B', 'C']);
    await fireEventAsync(screen.UNSAFE_getByType(SortableGrid), 'dragEnd', {
      data: [third, first, second],
      fromIndex: 2,
      toIndex: 0,
    });

    await expectOrder(['C', 'A', 'B']);
    await expectRecord(api, `/modules/${third.id}`, { position: 0 });
  });

  test('Move up and Move down work offline and survive a restart', async () => {
    await renderModules('A', 'B', 'C');
    await setOnline(false);
    await runCardAction('B', 'Move down');
    await expectOrder(['A', 'C', 'B']);
    await runCardAction('C', 'Move up');
    await expectText('“C” is now 1 of 3');
    await restartApp();
    await openTab('Modules');

    await expectOrder(['C', 'A', 'B']);
  });

  test('a move that cannot be saved shows the reason and keeps the order', async () => {
    await renderModules('A', 'B');
    await expectOrder(['A', 'B']);
    asyncStorageState.capacityBytes = 0;
    await runCardAction('B', 'Move up');

    await expectText(/Free some space/);
    await expectOrder(['A', 'B']);
  });

  describe('with an attached activity', () => {
    let context;
    const expectModuleId = moduleId =>
      expectRecord(context.api, `/activities/${context.activity.id}`, {
        moduleId,
      });

    beforeEach(async () => {
      context = await renderModules('A');
      await runCardAction('A', 'Attach activities');
      await pressLabel('Bean diary');
      await pressLabel('Done');
      await expectModuleId(context.records[0].id);
    });

    test('detaching can be undone', async () => {
      await pressLabel('Detach Bean diary');
      await expectModuleId(null);
      await pressText('Undo');

      await expectModuleId(context.records[0].id);
    });

    test('deleting the module keeps the activity', async () => {
      await runCardAction('A', 'Delete module');
      await expectText(/^Its activity will stay/);
      await pressLabel('Delete');

      await expectText('No modules yet');
      await expectModuleId(null);
    });

    test('a new activity starts in the module', async () => {
      await pressLabel('New activity');
      await fillField('Title', 'Seed sorting');
      await pressLabel('Save');

      await expectText('2 activities');
    });
  });
});

describe('announcements', () => {
  const renderAnnouncements = (...fieldSets) =>
    renderTab('Announcements', '/announcements', fieldSets);
  const expectStored = (api, fields) =>
    expectRecord(api, '/announcements', { items: [fields] });

  async function composeAnnouncement({ title, body } = TRIP) {
    const context = await renderAnnouncements();
    await pressLabel('New announcement');
    await fillField('Title', title);
    await fillField('Message', body);
    return context;
  }

  test.each([
    ['Now', 'Publish now', 'Published'],
    ['Keep as draft', 'Save draft', 'Draft'],
  ])('"%s" and "%s" give the status %s', async (timing, button, status) => {
    const { api } = await composeAnnouncement();
    await pressLabel(timing);
    await pressLabel(button);

    await expectText(status);
    await expectStored(api, { ...TRIP, status: status.toLowerCase() });
  });

  test.each([
    [FUTURE_TIME, 'Scheduled'],
    [PAST_TIME, 'Published'],
  ])('scheduling for %s gives the status %s', async (publishAt, status) => {
    const { api } = await composeAnnouncement();
    await pressLabel('Later');
    await pickDate('Date and time', new Date(publishAt));
    await pressLabel('Schedule');

    await expectText(`Announcement ${status.toLowerCase()}`);
    await expectText(status);
    await expectStored(api, { publishAt, status: status.toLowerCase() });
  });

  test('each invalid field shows its error and keeps its text', async () => {
    const title = 'x'.repeat(121);
    await composeAnnouncement({ title, body: 'x'.repeat(5001) });
    await pressLabel('Later');
    await pressLabel('Schedule');

    await expectText('Use at most 120 characters');
    await expectText('Use at most 5,000 characters');
    await expectText('Fill this in');
    await expectFieldValue('Title', title);
  });

  test('editing a published one keeps its status and time', async () => {
    const { api } = await renderAnnouncements({
      ...TRIP,
      publishAt: PAST_TIME,
    });
    await pressText('Trip');
    await fillField('Message', 'Bring a coat.');
    await pressLabel('Save');

    await expectStored(api, {
      body: 'Bring a coat.',
      status: 'published',
      publishAt: PAST_TIME,
    });
  });

  test('one that is published while its editor is open keeps the typed text', async () => {
    const {
      api,
      sync,
      records: [announcement],
    } = await renderAnnouncements({ ...TRIP, publishAt: FUTURE_TIME });
    await runCardAction('Trip', 'Edit');
    await fillField('Message', 'Bring a coat.');
    await api.patch(`/announcements/${announcement.id}`, {
      status: 'published',
    });
    await sync();
    await pressLabel('Save');

    await expectStored(api, { body: 'Bring a coat.', status: 'published' });
  });

  test('a draft is published from its menu', async () => {
    const { api } = await renderAnnouncements({ ...TRIP, status: 'draft' });
    await runCardAction('Trip', 'Publish now');

    await expectStored(api, { status: 'published' });
  });

  test('deleting from the editor returns to the list', async () => {
    const { api } = await renderAnnouncements(TRIP);
    await pressText('Trip');
    await fillField('Message', 'Unsaved');
    await pressLabel('Delete announcement');
    await pressLabel('Delete');

    await expectText('No announcements yet');
    await expectRecord(api, '/announcements', { items: [] });
  });

  test('the newest comes first', async () => {
    await renderAnnouncements(
      { ...TRIP, title: 'News 2', status: 'draft' },
      { ...TRIP, title: 'News 3', publishAt: FUTURE_TIME },
      { ...TRIP, title: 'News 1', publishAt: PAST_TIME },
    );
    await expectText('News 1');

    expect(
      screen.getAllByText(/^News/).map(text => text.props.children),
    ).toEqual(['News 3', 'News 2', 'News 1']);
  });

  test('Share and Copy pass on the title and the message', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderAnnouncements(TRIP);
    await pressLabel('Share Trip');
    await pressLabel('Copy Trip');

    expect(shareSpy.mock.lastCall[0].message).toBe('Trip\n\nBring boots.');
    expect(await getStringAsync()).toBe('Trip\n\nBring boots.');
  });
});

describe('syncing at the time of publication', () => {
  const MINUTE_MS = 60_000;

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function renderPublicationSync(delayMs) {
    const publishAt = new Date(Date.now() + delayMs).toISOString();
    const sync = { requestSync: jest.fn(), subscribe: jest.fn(() => () => {}) };
    const store = { records: { find: () => [{ publishAt }] } };
    const queryClient = createQueryClient();
    renderHook(usePublicationSync, {
      wrapper: ({ children }) => (
        <WorkspaceContext value={{ sync, store }}>
          <QueryClientProvider client={queryClient}>
            {children}
          </QueryClientProvider>
        </WorkspaceContext>
      ),
    });
    return sync;
  }

  test('the first sync follows within a second of the time', () => {
    const sync = renderPublicationSync(20_000);
    jest.advanceTimersByTime(20_000);
    expect(sync.requestSync).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1000);

    expect(sync.requestSync).toHaveBeenCalledTimes(1);
  });

  test('a distant time gets its timers from a later periodic sync', () => {
    const sync = renderPublicationSync(10 * MINUTE_MS);
    const [emitSyncStatus] = sync.subscribe.mock.lastCall;
    jest.advanceTimersByTime(9.5 * MINUTE_MS);
    emitSyncStatus();
    jest.advanceTimersByTime(MINUTE_MS);

    expect(sync.requestSync).toHaveBeenCalledTimes(4);
  });
});
