import { commands } from '@noticebook/domain';
import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { WorkspaceContext } from '@/hooks/session';
import { createI18n } from '@/locales/i18n';
import { TranslationProvider } from '@/locales/useTranslation';
import { useDescribeChange } from '@/screens/shared/changes/useDescribeChange';
import { useFormatField } from '@/screens/shared/changes/useFormatField';
import { createDeviceServices } from '@/services/deviceServices';
import { Outbox } from '@/services/store/outbox';
import { Snapshot } from '@/services/store/snapshot';
import { WorkspaceStore } from '@/services/store/workspaceStore';

/** Every record has this id, so one input fits every command. */
const ID = 'known';

const RECORDS = {
  classes: { name: 'Year 3' },
  students: { firstName: 'Ana', lastName: 'Ruiz' },
  modules: { title: 'Plants' },
  matrices: {
    name: 'Observation',
    criteria: [{ id: 'detail', label: 'Detail' }],
    levels: [{ id: 'high', label: 'High', points: 2.5 }],
  },
  activities: { title: 'Leaves', matrixId: ID },
  goals: { title: 'Reads aloud' },
  announcements: { title: 'Trip' },
  evidence: { kind: 'photo', capturedAt: '2027-01-08T10:00:00.000Z' },
  filings: { evidenceId: ID, studentId: ID, activityId: ID },
};

async function renderInWorkspace(useHook, language = 'en') {
  const { storage, generateId } = createDeviceServices();
  const store = new WorkspaceStore(
    new Snapshot(storage),
    new Outbox(storage, generateId),
  );
  await store.applyPull({
    changes: Object.entries(RECORDS).map(([resource, fields]) => ({
      resource,
      id: ID,
      record: { id: ID, ...fields },
    })),
    cursor: { version: 1, stamp: null },
  });
  const i18n = createI18n(language);
  function Providers({ children }) {
    return (
      <I18nextProvider i18n={i18n}>
        <TranslationProvider>
          <WorkspaceContext value={{ store }}>{children}</WorkspaceContext>
        </TranslationProvider>
      </I18nextProvider>
    );
  }
  return renderHook(useHook, { wrapper: Providers }).result.current;
}

function buildInput(id) {
  const item = { evidenceId: id, studentId: id };
  return {
    ...item,
    id,
    name: 'New',
    title: 'New',
    firstName: 'Ben',
    kind: 'photo',
    evidenceIds: [id, 'second'],
    filingIds: [id, 'second'],
    activityIds: [id, 'second'],
    goalIds: [id, 'second'],
    items: [id, 'second', 'third'].map(studentId => ({ ...item, studentId })),
  };
}

describe('useDescribeChange', () => {
  test.each([
    ['createFilings', ID, 'Filed a photo to Ana Ruiz and 2 others'],
    ['createFilings', 'deleted', 'Filed evidence to a student and 2 others'],
    ['saveGrade', ID, 'Graded Ana Ruiz in the activity “Leaves”'],
    ['unenrolStudent', ID, 'Removed Ana Ruiz from the class “Year 3”'],
    ['deleteGoal', 'deleted', 'Deleted a goal'],
  ])('words %s of a %s record', async (name, id, expected) => {
    const describeChange = await renderInWorkspace(useDescribeChange);

    expect(describeChange({ name, input: buildInput(id) })).toBe(expected);
  });

  test.each([
    ['en', ID],
    ['en', 'deleted'],
    ['es', ID],
    ['es', 'deleted'],
  ])(
    'gives every command its own sentence in %s for %s records',
    async (language, id) => {
      const describeChange = await renderInWorkspace(
        useDescribeChange,
        language,
      );
      const sentences = Object.keys(commands).map(name =>
        describeChange({ name, input: buildInput(id) }),
      );

      expect(new Set(sentences).size).toBe(sentences.length);
      expect(sentences.join('\n')).not.toMatch(
        /undefined|changes\.|\{\{| {2}| $/m,
      );
    },
  );
});

test.each([
  ['score', { score: 0 }, '0'],
  ['score', { score: null }, 'Empty'],
  ['excused', { excused: false }, 'No'],
  ['ratings', { id: ID, ratings: { detail: 'high' } }, 'Detail: High (2.5)'],
  ['ratings', { ratings: {} }, 'Empty'],
  ['studentId', { studentId: ID }, 'Ana Ruiz'],
  ['goalIds', { goalIds: [ID, 'deleted'] }, 'Reads aloud\nDeleted'],
  ['purpose', { purpose: 'goalTrial' }, 'Goal trial'],
  ['colour', { colour: '#06AFBC' }, 'Teal'],
  [
    'dueAt',
    { dueAt: '2027-03-15T12:00:00.000Z' },
    expect.stringMatching(/Mar.*2027/),
  ],
])('useFormatField words %s in %j', async (field, source, expected) => {
  const formatField = await renderInWorkspace(useFormatField);

  expect(formatField(field, source)).toEqual(expected);
});
