import {
  formatStudentName,
  type CommandCall,
  type CommandInput,
  type CommandName,
} from '@noticebook/domain';
import type { TFunction } from 'i18next';
import uniq from 'lodash/uniq';
import { useTranslation } from '@/locales/useTranslation';
import {
  getRecordName,
  useFindRecord,
  type FindRecord,
  type NamedResource,
} from './recordLookup';

type Id = string | null | undefined;

/** A command without a description fails the type check. */
type Descriptions = {
  [Name in CommandName]: (input: CommandInput<Name>) => string;
};

function createDescriptions(
  t: TFunction,
  findRecord: FindRecord,
): Descriptions {
  function formatName(
    resource: NamedResource,
    name: string | undefined,
  ): string {
    return name
      ? t(`changes.namedRecords.${resource}`, { name })
      : t(`changes.unnamedRecords.${resource}`);
  }

  function formatRecord(resource: NamedResource | 'evidence', id: Id): string {
    if (resource === 'evidence')
      return t(
        `changes.unnamedRecords.${findRecord(resource, id)?.kind ?? resource}`,
      );
    const record = findRecord(resource, id);
    return formatName(resource, record && getRecordName(record));
  }

  function describeCreate(resource: NamedResource, name: string): string {
    return t('changes.actions.create', { subject: formatName(resource, name) });
  }

  function describeUpdate(resource: NamedResource | 'evidence') {
    return ({ id, archived }: { id: string; archived?: boolean }): string => {
      const subject = formatRecord(resource, id);
      if (archived === undefined)
        return t('changes.actions.update', { subject });
      return t(`changes.actions.${archived ? 'archive' : 'unarchive'}`, {
        subject,
      });
    };
  }

  function describeDelete(resource: NamedResource | 'evidence') {
    return ({ id }: { id: string }): string =>
      t('changes.actions.delete', { subject: formatRecord(resource, id) });
  }

  function formatParticipants(
    resource: NamedResource | 'evidence',
    id: Id,
    studentId: Id,
  ) {
    return {
      subject: formatRecord(resource, id),
      student: formatRecord('students', studentId),
    };
  }

  function formatFiling(id: Id, newStudentId?: string) {
    const filing = findRecord('filings', id);
    return formatParticipants(
      'evidence',
      filing?.evidenceId,
      newStudentId ?? filing?.studentId,
    );
  }

  function formatEvidenceList(ids: Id[]): string {
    return ids.length > 1
      ? t('evidence.captureCount', { count: ids.length })
      : formatRecord('evidence', ids[0]);
  }

  function formatFilingList(ids: Id[]): string {
    return t('recentlyDeleted.changes.filings', { count: ids.length });
  }

  return {
    createClass: ({ name }) => describeCreate('classes', name),
    updateClass: describeUpdate('classes'),
    deleteClass: describeDelete('classes'),
    rollOverClass: ({ classId }) =>
      t('changes.actions.rollOverClass', {
        subject: formatRecord('classes', classId),
      }),
    deleteRollover: ({ id }) =>
      t('changes.actions.deleteRollover', {
        subject: formatRecord('classes', id),
      }),
    importStudents: ({ id, newStudents, matchedStudents }) =>
      t('changes.actions.importStudents', {
        subject: formatRecord('classes', id),
        count: (newStudents?.length ?? 0) + (matchedStudents?.length ?? 0),
      }),
    createStudent: ({ firstName, lastName }) =>
      t('changes.actions.createStudent', {
        student: formatStudentName({
          firstName: firstName ?? '',
          lastName: lastName ?? '',
        }),
      }),
    updateStudent: ({ id }) =>
      t('changes.actions.updateStudent', {
        student: formatRecord('students', id),
      }),
    deleteStudent: ({ id }) =>
      t('changes.actions.deleteStudent', {
        student: formatRecord('students', id),
      }),
    enrolStudent: ({ id, studentId }) =>
      t(
        'changes.actions.enrolStudent',
        formatParticipants('classes', id, studentId),
      ),
    unenrolStudent: ({ id, studentId }) =>
      t(
        'changes.actions.unenrolStudent',
        formatParticipants('classes', id, studentId),
      ),
    createEvidence: ({ kind }) => t(`changes.actions.capture.${kind}`),
    updateEvidence: describeUpdate('evidence'),
    deleteEvidence: describeDelete('evidence'),
    deleteEvidenceBatch: ({ evidenceIds }) =>
      t('changes.actions.delete', { subject: formatEvidenceList(evidenceIds) }),
    createFilings({ items }) {
      const [studentId, ...otherStudentIds] = uniq(
        items.map(item => item.studentId),
      );
      const names = {
        subject: formatEvidenceList(uniq(items.map(item => item.evidenceId))),
        student: formatRecord('students', studentId),
      };
      return otherStudentIds.length === 0
        ? t('changes.actions.file', names)
        : t('changes.actions.fileToGroup', {
            ...names,
            count: otherStudentIds.length,
          });
    },
    updateFiling: ({ id, studentId }) =>
      t(
        `changes.actions.${studentId ? 'moveFiling' : 'updateFiling'}`,
        formatFiling(id, studentId),
      ),
    deleteFiling: ({ id }) =>
      t('changes.actions.deleteFiling', formatFiling(id)),
    deleteFilings: ({ filingIds }) =>
      filingIds.length > 1
        ? t('changes.actions.deleteFilings', { count: filingIds.length })
        : t('changes.actions.deleteFiling', formatFiling(filingIds[0])),
    restoreEvidence: ({ id }) =>
      t('recentlyDeleted.changes.restore', {
        subject: formatRecord('evidence', id),
      }),
    restoreFilings: ({ filingIds }) =>
      t('recentlyDeleted.changes.restore', {
        subject: formatFilingList(filingIds),
      }),
    purgeEvidence: ({ evidenceIds }) =>
      t('recentlyDeleted.changes.purge', {
        subject: formatEvidenceList(evidenceIds),
      }),
    purgeFilings: ({ filingIds }) =>
      t('recentlyDeleted.changes.purge', {
        subject: formatFilingList(filingIds),
      }),
    repeatErasure: () => t('recentlyDeleted.changes.repeatErasure'),
    createActivity: ({ title }) => describeCreate('activities', title),
    updateActivity: describeUpdate('activities'),
    deleteActivity: describeDelete('activities'),
    deleteActivities: ({ activityIds }) =>
      t('changes.actions.deleteActivities', { count: activityIds.length }),
    copyActivity: ({ id, items }) =>
      t('changes.actions.copyActivity', {
        subject: formatRecord('activities', id),
        count: items.length,
      }),
    saveGrade: ({ id, studentId }) =>
      t(
        'changes.actions.saveGrade',
        formatParticipants('activities', id, studentId),
      ),
    createMatrix: ({ name }) => describeCreate('matrices', name),
    updateMatrix: describeUpdate('matrices'),
    deleteMatrix: describeDelete('matrices'),
    createGoal: ({ title, studentId }) =>
      t('changes.actions.createGoal', {
        subject: formatName('goals', title),
        student: formatRecord('students', studentId),
      }),
    updateGoal: describeUpdate('goals'),
    deleteGoal: describeDelete('goals'),
    deleteGoals: ({ goalIds }) =>
      t('changes.actions.deleteGoals', { count: goalIds.length }),
    recordTrial: ({ studentId }) =>
      t('changes.actions.recordTrial', {
        student: formatRecord('students', studentId),
      }),
    createModule: ({ title }) => describeCreate('modules', title),
    updateModule: describeUpdate('modules'),
    deleteModule: describeDelete('modules'),
    reorderModules: ({ id }) =>
      t('changes.actions.reorderModules', {
        subject: formatRecord('classes', id),
      }),
    createAnnouncement: ({ title }) => describeCreate('announcements', title),
    updateAnnouncement: describeUpdate('announcements'),
    deleteAnnouncement: describeDelete('announcements'),
  };
}

function describeCall<Name extends CommandName>(
  descriptions: Descriptions,
  name: Name,
  input: CommandInput<Name>,
): string {
  return descriptions[name](input);
}

/** Returns a function that formats a command call for the teacher, such as "Filed a photo to Ana Ruiz". */
export function useDescribeChange(): (call: CommandCall) => string {
  const { t } = useTranslation();
  const descriptions = createDescriptions(t, useFindRecord());
  return ({ name, input }) => describeCall(descriptions, name, input);
}
