import * as Sentry from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDeferredReporter } from '@/services/crashes/deferredReporter';
import { createDeviceReporter } from '@/services/crashes/deviceReporter';
import { createSentryReporter } from '@/services/crashes/sentryReporter';
import { openCapture } from '../../support/app/capture';
import {
  renderApp,
  renderSignedInApp,
  setOnline,
} from '../../support/app/renderApp';
import {
  expectFieldValue,
  expectRecord,
  expectText,
  fillField,
  pressLabel,
  pressText,
} from '../../support/app/steps';
import { startSentryReceiver } from '../../support/sentryReceiver';

const MARKER = 'Zebediah';

let spies = [];

/** Makes every render that calls the hook throw, until the returned spy is restored. */
function mockHookError(modulePath, hookName) {
  const hookSpy = jest
    .spyOn(require(modulePath), hookName)
    .mockImplementation(() => {
      throw new TypeError(`Cannot render ${MARKER}`);
    });
  spies = [hookSpy, jest.spyOn(console, 'error').mockImplementation(() => {})];
  return hookSpy;
}

afterEach(() => {
  for (const spy of spies) spy.mockRestore();
});

describe('error boundaries', () => {
  async function crashClassEditor() {
    await pressLabel('Create class');
    await fillField('Class name', 'Year 4 Art');
    const hookSpy = mockHookError(
      '@/hooks/students/students',
      'useStudentSearch',
    );
    await fillField('First name', 'Dara');
    await expectText('This screen stopped working');
    hookSpy.mockRestore();
  }

  test('Retry restores what was typed in a crashed editor', async () => {
    const { api } = await renderSignedInApp();
    await crashClassEditor();
    await pressLabel('Retry');
    await expectFieldValue('Class name', 'Year 4 Art');
    await pressLabel('Save');

    await expectRecord(api, '/students', { items: [{ firstName: 'Dara' }] });
  });

  test('leaving a crashed editor asks before it discards what was typed', async () => {
    await renderSignedInApp();
    await crashClassEditor();
    await pressLabel('Go back');
    await pressLabel('Discard');

    await expectText('No classes yet');
  });

  test('unsent work survives a crash outside any screen', async () => {
    const { api } = await renderSignedInApp();
    await pressLabel('Create class');
    await setOnline(false);
    await fillField('Class name', 'Year 4 Art');
    await pressLabel('Save');
    await expectText('Your classes');
    const hookSpy = mockHookError('@/hooks/evidence/evidence', 'useInboxCount');
    await pressLabel('Open menu');
    await expectText('Noticebook stopped working');
    hookSpy.mockRestore();
    await pressLabel('Reopen Noticebook');
    await expectText('Year 4 Art');
    await setOnline(true);

    await expectRecord(api, '/classes', { items: [{ name: 'Year 4 Art' }] });
  });
});

describe('loading the reporter', () => {
  test('there is no reporter without a DSN', () => {
    expect(createDeviceReporter()).toBeUndefined();
  });

  test('it loads after the first screen and then receives earlier errors', async () => {
    const reportError = jest.fn();
    const loadReporter = jest.fn(async () => ({ reportError }));
    const crashReporter = createDeferredReporter(loadReporter);
    const error = new Error('At launch');
    crashReporter.reportError(error);
    await new Promise(resolve => setTimeout(resolve));
    renderApp({ crashReporter });
    expect(loadReporter).not.toHaveBeenCalled();
    await screen.findByLabelText('E-mail');

    await waitFor(() =>
      expect(reportError).toHaveBeenCalledWith(error, undefined),
    );
  });

  test('a failed load is repeated for the next report', async () => {
    const reportError = jest.fn();
    const loadReporter = jest
      .fn()
      .mockRejectedValueOnce(new Error('Offline'))
      .mockResolvedValue({ reportError });
    const crashReporter = createDeferredReporter(loadReporter);
    crashReporter.start();
    await waitFor(() => expect(loadReporter).toHaveBeenCalled());
    crashReporter.reportError(new Error('Later'));

    await waitFor(() => expect(reportError).toHaveBeenCalledTimes(1));
  });
});

describe('the Sentry SDK', () => {
  let receiver;
  let crashReporter;
  let rejectionTracker;

  beforeAll(() => {
    // Jest has neither the phone's fatal error handler nor Hermes's rejection tracker.
    ErrorUtils.setGlobalHandler(() => {});
    globalThis.HermesInternal = {
      hasPromise: () => true,
      enablePromiseRejectionTracker(tracker) {
        rejectionTracker = tracker;
      },
    };
  });

  beforeEach(async () => {
    receiver = await startSentryReceiver();
    Sentry.getIsolationScope().clear();
    crashReporter = createSentryReporter({
      dsn: receiver.dsn,
      release: 'noticebook@1.0.0',
    });
  });

  afterEach(() => receiver.stop());

  async function receiveReport() {
    await waitFor(() => expect(receiver.events).not.toHaveLength(0));
    expect(receiver.requestTexts.join()).not.toMatch(new RegExp(MARKER, 'i'));
    return receiver.events[0];
  }

  test('a crash report holds no student, note, search, tapped label or error message', async () => {
    await renderSignedInApp(
      api =>
        api.create('/classes', {
          name: `${MARKER}’s class`,
          newStudents: [{ firstName: MARKER }],
        }),
      { crashReporter },
    );
    await openCapture('Text');
    await fillField('Note', `${MARKER} counted to twenty.`);
    await pressLabel('Save to Inbox');
    await pressLabel('Search students');
    await fillField('Name or student ID', MARKER);
    await expectText(MARKER);
    await pressLabel('Back');
    await pressText(`${MARKER}’s class`);
    mockHookError('@/hooks/classes/modules', 'useModules');
    await pressLabel('Modules');

    expect(await receiveReport()).toMatchObject({
      tags: { platform: Platform.OS, screen: 'Class' },
      exception: { values: [{ type: 'TypeError' }] },
    });
  });

  test('a report holds only allow-listed fields, whatever the scope holds', async () => {
    Sentry.setUser({ username: MARKER });
    Sentry.setTag('student', MARKER);
    Sentry.setExtra('note', MARKER);
    Sentry.setContext('search', { query: MARKER });
    Sentry.addBreadcrumb({ category: 'touch', message: MARKER });
    crashReporter.reportError(
      Object.assign(new Error(MARKER), {
        name: MARKER,
        cause: new Error(MARKER),
      }),
    );

    expect(Object.keys(await receiveReport()).sort()).toEqual([
      'breadcrumbs',
      'environment',
      'event_id',
      'exception',
      'level',
      'platform',
      'release',
      'sdk',
      'tags',
      'timestamp',
    ]);
  });

  test('bundle positions are kept, and message lines that resemble frames are not', async () => {
    const error = new Error('Cannot save');
    error.stack = [
      'Error: Cannot save',
      `    at ${MARKER} (https://school.example/${MARKER}.js:3:4)`,
      `    at home ${MARKER} reads well`,
      '    at saveNote (address at index.android.bundle:1:2345)',
    ].join('\n');
    crashReporter.reportError(error);

    const { exception } = await receiveReport();
    expect(exception.values[0].stacktrace.frames).toContainEqual(
      expect.objectContaining({ lineno: 1, colno: 2346 }),
    );
  });

  test('an unhandled error is reported', async () => {
    ErrorUtils.reportFatalError(new RangeError(MARKER));

    expect(await receiveReport()).toMatchObject({
      level: 'fatal',
      exception: {
        values: [{ type: 'RangeError', mechanism: { handled: false } }],
      },
    });
  });

  test.each([new Error(MARKER), MARKER, { [MARKER]: MARKER }])(
    'an unhandled rejection with %p is reported',
    async reason => {
      rejectionTracker.onUnhandled(1, reason);

      const { exception } = await receiveReport();
      expect(exception.values[0].mechanism.type).toBe('onunhandledrejection');
    },
  );

  test('a failed upload is a breadcrumb without the evidence id', async () => {
    const details = { kind: 'photo', attempt: 2, httpStatus: 507 };
    crashReporter.recordUploadFailure({ ...details, evidenceId: MARKER });
    crashReporter.reportError(new Error('Later'));

    const { breadcrumbs } = await receiveReport();
    expect(breadcrumbs).toMatchObject([
      { category: 'upload.failure', data: details },
    ]);
  });

  test('a report that cannot be delivered is dropped', async () => {
    receiver.setReachable(false);
    crashReporter.reportError(new TypeError('Dropped'));
    await Sentry.flush();
    receiver.setReachable(true);
    crashReporter.reportError(new RangeError('Delivered'));
    await Sentry.flush();

    expect(receiver.events).toMatchObject([
      { exception: { values: [{ type: 'RangeError' }] } },
    ]);
  });
});
