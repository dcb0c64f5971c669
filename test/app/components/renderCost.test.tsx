import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { QueryClientProvider } from '@tanstack/react-query';
import {
  act,
  renderAsync,
  renderHookAsync,
  screen,
} from '@testing-library/react-native';
import { Text } from 'react-native';
import { WorkspaceContext } from '@/hooks/session';
import {
  RecordsScopeContext,
  useCommand,
  useRecords,
  useRecordsInvalidation,
} from '@/hooks/workspace';
import { addTranslations } from '@/locales/i18n';
import { useTranslation } from '@/locales/useTranslation';
import { createDeviceServices } from '@/services/deviceServices';
import { createQueryClient } from '@/services/queryClient';
import { Outbox } from '@/services/store/outbox';
import { Snapshot } from '@/services/store/snapshot';
import { WorkspaceStore } from '@/services/store/workspaceStore';
import { createWrapper } from './renderWithProviders';

const NOTIFICATION_DELAY_MS = 20;

let workspace;

beforeEach(() => {
  const { storage, generateId } = createDeviceServices();
  workspace = {
    store: new WorkspaceStore(
      new Snapshot(storage),
      new Outbox(storage, generateId),
    ),
    queryClient: createQueryClient(),
    sync: { requestSync: jest.fn() },
  };
});

afterEach(() => workspace.queryClient.clear());

function Providers({ children }) {
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        {children}
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

function buildClassInput() {
  return {
    id: randomUUID(),
    name: 'Year 3',
    createdAt: new Date().toISOString(),
  };
}

function runAndNotify(write) {
  return act(async () => {
    await write();
    await sleep(NOTIFICATION_DELAY_MS);
  });
}

describe('useRecords', () => {
  function ClassCount({ scope, isExpensive }) {
    const count = useRecords(
      ['classCount'],
      records => records.list('classes').length,
      { isExpensive },
    );
    return <Text>{`${scope}: ${count}`}</Text>;
  }

  function ScopedScreen({ scope = 'first', depth, isExpensive = false }) {
    useRecordsInvalidation(scope, depth);
    return (
      <RecordsScopeContext value={scope}>
        <ClassCount scope={scope} isExpensive={isExpensive} />
      </RecordsScopeContext>
    );
  }

  async function renderAndCreateClass(element) {
    await renderAsync(element, { wrapper: Providers });
    await runAndNotify(() =>
      workspace.store.execute({
        name: 'createClass',
        input: buildClassInput(),
      }),
    );
  }

  test.each([
    { depth: 0, isExpensive: true, expectedCount: 1 },
    { depth: 1, isExpensive: true, expectedCount: 0 },
    { depth: 1, isExpensive: false, expectedCount: 1 },
    { depth: 2, isExpensive: false, expectedCount: 0 },
  ])(
    'at depth $depth with isExpensive $isExpensive, a new class gives a count of $expectedCount',
    async ({ expectedCount, ...props }) => {
      await renderAndCreateClass(<ScopedScreen {...props} />);

      expect(
        await screen.findByText(`first: ${expectedCount}`),
      ).toBeOnTheScreen();
    },
  );

  test('a paused screen catches up when it rises', async () => {
    await renderAndCreateClass(<ScopedScreen depth={2} />);

    await screen.rerenderAsync(<ScopedScreen depth={1} />);

    expect(await screen.findByText('first: 1')).toBeOnTheScreen();
  });

  test('a new screen does not read a paused screen’s result', async () => {
    const pausedScreen = <ScopedScreen key="first" depth={2} />;
    await renderAndCreateClass(<>{pausedScreen}</>);

    await screen.rerenderAsync(
      <>
        {pausedScreen}
        <ScopedScreen scope="second" depth={0} />
      </>,
    );

    expect(screen.getByText('first: 0')).toBeOnTheScreen();
    expect(screen.getByText('second: 1')).toBeOnTheScreen();
  });
});

test('useCommand does not render its caller again', async () => {
  const useCreateClass = jest.fn(function useCreateClass() {
    return useCommand('createClass');
  });
  const { result } = await renderHookAsync(useCreateClass, {
    wrapper: Providers,
  });

  await runAndNotify(() => result.current(buildClassInput()));

  expect(useCreateClass).toHaveBeenCalledTimes(1);
});

describe('a cached text', () => {
  async function renderTranslation() {
    const { result } = await renderHookAsync(useTranslation, {
      wrapper: createWrapper(),
    });
    return result;
  }

  test('depends on its values', async () => {
    const { t } = (await renderTranslation()).current;

    expect([1, 2].map(count => t('students.count', { count }))).toEqual([
      '1 student',
      '2 students',
    ]);
  });

  test('follows the language', async () => {
    const result = await renderTranslation();
    result.current.t('common.save');

    await act(() => result.current.i18n.changeLanguage('es'));

    expect(result.current.t('common.save')).toBe('Guardar');
  });

  test('is replaced when its section loads later', async () => {
    const { t, i18n } = (await renderTranslation()).current;
    t('late.title');

    addTranslations(i18n, { en: { late: { title: 'Loaded' } }, es: {} });

    expect(t('late.title')).toBe('Loaded');
  });
});
