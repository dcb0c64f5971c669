import {
  findFocusedRoute,
  getStateFromPath,
  NavigationContainer,
} from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { Menu } from '@/navigation/components/Menu';
import { WorkspaceStack } from '@/navigation/WorkspaceStack';
import {
  renderSignedInApp,
  renderWithController,
  setOnline,
} from '../../support/app/renderApp';
import {
  findButton,
  openDestination,
  pressButton,
} from '../../support/app/steps';
import {
  buildAddress,
  SCREEN_CATALOGUE,
} from '../../support/browser/screenCatalogue';
import {
  buildGoalUpdate,
  seedScreenRecords,
} from '../../support/screenRecords';
import { listTreeFaults } from './treeFaults';

function parseAddress(address) {
  const { linking } = screen.UNSAFE_getByType(NavigationContainer).props;
  return getStateFromPath(address, linking.config);
}

async function renderDashboard() {
  await renderSignedInApp();
  await findButton('Open menu');
}

/** Offline, edits a goal that is deleted elsewhere, and returns the refused entry's id. */
async function createRefusedEntry(api, studentId, { store, sync }) {
  const goal = await api.create('/goals', {
    studentId,
    title: 'Skip',
    targetTrials: 1,
  });
  await act(() => sync.requestSync());
  await setOnline(false);
  await act(() => store.execute(buildGoalUpdate(goal.id)));
  await api.delete(`/goals/${goal.id}`);
  await setOnline(true);
  await screen.findByText('1 change needs attention');
  return store.problems[0].entry.id;
}

function getFocusedProps() {
  const [view] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  return view.props;
}

test('the screen catalogue has an address for every route', async () => {
  await renderDashboard();
  const routeNames = SCREEN_CATALOGUE.map(
    ({ path }) => findFocusedRoute(parseAddress(`/app/${path}`)).name,
  );

  expect(new Set(routeNames)).toEqual(
    new Set(Object.keys(WorkspaceStack.config.screens)),
  );
});

test('the check reports a nameless button inside an accessible view', () => {
  render(
    <View accessible>
      <Pressable role="button" />
    </View>,
  );

  expect(listTreeFaults()).toEqual([
    'button "" has no name',
    'button "" is hidden from VoiceOver by an accessible ancestor',
  ]);
});

test('a screen reader can reach and name every control of every screen', async () => {
  const { api, controller, ...ids } =
    await renderWithController(seedScreenRecords);
  ids.refusedEntry = await createRefusedEntry(
    api,
    ids.student,
    controller.state.workspace,
  );
  const { containerRef } = screen.UNSAFE_getByType(Menu).props;

  const faults = [];
  for (const { path, heading } of SCREEN_CATALOGUE) {
    await act(async () =>
      containerRef.resetRoot(parseAddress(buildAddress(path, ids))),
    );
    await waitFor(() => expect(getFocusedProps().children).toBe(heading));
    faults.push(...listTreeFaults().map(fault => `${path}: ${fault}`));
  }

  expect(faults).toEqual([]);
}, 300_000);

test('the screen reader moves to the heading of the screen that opens or returns', async () => {
  await renderDashboard();
  await openDestination('Settings');
  await waitFor(() => expect(getFocusedProps().children).toBe('Settings'));

  await pressButton('Back');
  await waitFor(() => expect(getFocusedProps().children).toBe('Dashboard'));
});

test('the screen reader moves to the current item of the opened drawer', async () => {
  await renderDashboard();
  await pressButton('Open menu');

  expect(getFocusedProps()).toMatchObject({
    accessibilityLabel: 'Dashboard',
    accessibilityState: { selected: true },
  });
});

test('only the top screen announces the loss of the connection', async () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  await renderDashboard();
  await openDestination('Matrices');
  announce.mockClear();
  await setOnline(false);

  await waitFor(() =>
    expect(announce.mock.calls).toEqual([
      [expect.stringMatching(/^Offline/), { queue: true }],
    ]),
  );
});

test('with reduced motion, screens fade instead of sliding', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await renderDashboard();

  expect(
    screen.UNSAFE_queryAllByProps({ stackAnimation: 'fade' }),
  ).not.toHaveLength(0);
});
