import {
  act,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Platform,
  StyleSheet,
} from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { ScreenStackItem } from 'react-native-screens';
import { buildAppLink } from '@/services/auth/signInLink';
import { useWindowLayout } from '@/themes';
import { SERVER_URL } from '../../support/app/backend';
import { emitUrl } from '../../support/app/doubles/linking';
import { setWindowSize } from '../../support/app/doubles/window';
import { renderApp, renderSignedInApp } from '../../support/app/renderApp';
import {
  expectText,
  fillField,
  findButton,
  openDestination,
  pressButton,
  pressText,
} from '../../support/app/steps';
import { seedFilingRecords } from '../../support/filingRecords';

function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** UIKit pops the screen before JavaScript is told, unless `preventNativeDismiss` is set. */
function swipeBackOnIos() {
  const { props } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  const handleSwipe = props.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props.onDismissed;
  return act(async () => handleSwipe({ nativeEvent: { dismissCount: 1 } }));
}

const goBack = Platform.OS === 'android' ? pressAndroidBack : swipeBackOnIos;

async function openInbox() {
  await renderSignedInApp(async api => {
    await seedFilingRecords(api);
    await api.create('/evidence', { kind: 'text', text: 'Roots' });
  });
  await openDestination('Inbox');
}

async function selectAllCaptures() {
  await openInbox();
  await pressButton('Select');
  await pressButton('Select all');
}

afterEach(() => jest.restoreAllMocks());

describe('the system’s back action', () => {
  beforeEach(async () => {
    await renderSignedInApp();
    await pressButton('Create class');
  });

  test('closes an untouched form', async () => {
    await screen.findByLabelText('Class name');
    await goBack();
    expect(screen.queryByLabelText('Class name')).not.toBeOnTheScreen();
  });

  test('asks before it closes an edited form', async () => {
    await fillField('Class name', 'Year 3');
    await goBack();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Class name')).toHaveDisplayValue('Year 3');
  });
});

if (Platform.OS === 'android')
  describe('Android’s Back', () => {
    test('ends a selection in the Inbox', async () => {
      await selectAllCaptures();
      await pressAndroidBack();
      expect(await findButton('Select')).toBeOnTheScreen();
    });

    test('keeps the selection when it closes a screen above the Inbox', async () => {
      await selectAllCaptures();
      await pressButton('File 1 capture');
      await findButton('Save');
      await pressAndroidBack();
      await expectText('1 selected');
    });

    test('returns to the Inbox from a pane that fills a rotated tablet', async () => {
      await openInbox();
      await act(async () => setWindowSize({ width: 1280, height: 800 }));
      await pressText('Roots');
      await findButton('Save');
      await act(async () => setWindowSize({ width: 800, height: 1280 }));
      await pressAndroidBack();
      expect(await findButton('Select')).toBeOnTheScreen();
    });

    test('returns from the sign-in code to the link request', async () => {
      renderApp();
      await fillField('E-mail', 'nobody@school.example');
      await pressButton('E-mail me a link');
      await pressButton('I already have a code');
      await screen.findByLabelText('Code');
      await pressAndroidBack();
      expect(await findButton('Send the link')).toBeOnTheScreen();
    });

    test('cancels the confirmation of a sign-in link', async () => {
      renderApp();
      act(() => emitUrl(buildAppLink(SERVER_URL, 'token')));
      await findButton('Cancel');
      await pressAndroidBack();
      expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    });

    test('leaves the app from the first step of Sign-in', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      renderApp();
      await screen.findByLabelText('Password');
      await pressAndroidBack();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });

test('opening the drawer closes the keyboard', async () => {
  await renderSignedInApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressButton('Open menu');
  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
});

test('a tablet keeps its rail at 200% text', async () => {
  setWindowSize({ width: 820, height: 1180, fontScale: 2 });
  await renderSignedInApp();
  await screen.findByText('No classes yet');

  expect(screen.queryByRole('button', { name: 'Open menu' })).toBeNull();
});

test.each([
  { width: 820, fontScale: 1, columnCount: 2, isWide: true },
  { width: 820, fontScale: 2, columnCount: 1, isWide: false },
  { width: 1280, fontScale: 1, columnCount: 3, isWide: true },
  { width: 1280, fontScale: 2, columnCount: 2, isWide: true },
])(
  'a width of $width at font scale $fontScale has a column count of $columnCount',
  ({ width, fontScale, ...expectedLayout }) => {
    setWindowSize({ width, height: 900, fontScale });

    expect(renderHook(useWindowLayout).result.current).toMatchObject(
      expectedLayout,
    );
  },
);

test('a page beside the rail leaves the left inset to the rail', async () => {
  const insets = { top: 0, right: 47, bottom: 21, left: 47 };
  jest.replaceProperty(initialWindowMetrics, 'insets', insets);
  setWindowSize({ width: 844, height: 390 });
  await renderSignedInApp();
  await screen.findByText('No classes yet');
  const [page] = screen.UNSAFE_getAllByProps({ behavior: 'padding' });
  expect(StyleSheet.flatten(page.props.style)).toMatchObject({
    paddingLeft: 0,
    paddingRight: 47,
  });
});
