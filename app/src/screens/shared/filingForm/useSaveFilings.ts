import { formatStudentName } from '@noticebook/domain';
import intersection from 'lodash/intersection';
import { useUpdateRecentTarget } from '@/hooks/capture/recentTarget';
import { useServices } from '@/hooks/session';
import type { RefusedCommand } from '@/hooks/sync';
import { useCommand, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import type { RecentTarget } from '@/services/capture/recentTarget';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { useUndoToast } from '../actions/useUndoToast';
import { buildFilingDrafts, type FilingFormValues } from './filingFormValues';

interface FilingRequest {
  evidenceIds: string[];
  values: FilingFormValues;
  /** The class that the capture was started from. */
  classId: string | undefined;
  /** The class whose students were listed. It is offered next time, but not stored in the filings. */
  rosterClassId?: string;
  /** The refused outbox entry that the filings replace. */
  refusedCommand?: RefusedCommand<'createFilings'>;
}

function deriveRecentTarget(
  records: WorkspaceRecords,
  { values, classId, rosterClassId }: FilingRequest,
): RecentTarget {
  const activity =
    values.activityId && values.purpose !== 'goalTrial'
      ? records.get('activities', values.activityId)
      : undefined;
  if (activity) return { classId: activity.classId, activityId: activity.id };
  const commonClassIds = intersection(
    ...values.studentIds.map(id => records.get('students', id)?.classIds),
  ).filter(id => !records.get('classes', id)?.archived);
  return {
    classId:
      commonClassIds.find(id => id === (rosterClassId ?? classId)) ??
      commonClassIds[0],
  };
}

/** Returns a function that files each evidence to each student in one outbox entry, and then offers Undo. */
export function useSaveFilings(): (request: FilingRequest) => Promise<void> {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { store } = useWorkspace();
  const createFilings = useCommand('createFilings');
  const deleteFilings = useCommand('deleteFilings');
  const showUndoToast = useUndoToast();
  const updateRecentTarget = useUpdateRecentTarget();

  function buildItems({
    evidenceIds,
    values,
    classId,
    refusedCommand,
  }: FilingRequest) {
    const drafts = buildFilingDrafts(values);
    const createdAt = new Date().toISOString();
    return evidenceIds.flatMap(evidenceId =>
      drafts.map(draft => {
        const refusedItem = refusedCommand?.input.items.find(
          item =>
            item.evidenceId === evidenceId &&
            item.studentId === draft.studentId,
        );
        return {
          ...refusedItem,
          ...draft,
          // Queued edits of a refused filing refer to its id.
          id: refusedItem?.id ?? generateId(),
          evidenceId,
          classId,
          createdAt,
        };
      }),
    );
  }

  function describeSave({ evidenceIds, values }: FilingRequest): string {
    const names = values.studentIds
      .flatMap(id => store.records.get('students', id) ?? [])
      .map(formatStudentName);
    return t(evidenceIds.length > 1 ? 'filing.batchFiled' : 'filing.filed', {
      count: names.length,
      name: names[0],
      captureCount: evidenceIds.length,
    });
  }

  return async request => {
    const items = buildItems(request);
    const filingIds = items.map(item => item.id);
    await (request.refusedCommand?.replace ?? createFilings)({ items });

    const returnsToInbox = request.evidenceIds
      .flatMap(id => store.records.find('filings', 'evidenceId', id))
      .every(filing => filingIds.includes(filing.id));
    showUndoToast({
      message: describeSave(request),
      undo: () => deleteFilings({ filingIds, permanent: true }),
      undoneMessage: returnsToInbox
        ? t('filing.backInInbox', { count: request.evidenceIds.length })
        : undefined,
    });
    void updateRecentTarget(deriveRecentTarget(store.records, request));
  };
}
