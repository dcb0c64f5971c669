import type { SchoolClass } from '@noticebook/domain';
import type { TFunction } from 'i18next';
import { useFormatters } from '@/components/texts';
import { useToast } from '@/components/ui';
import {
  useFindClassDependents,
  type ClassDependents,
} from '@/hooks/classes/classDependents';
import { useStackNavigation } from '@/hooks/navigation';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDelete } from '@/screens/shared/actions/useConfirmDelete';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

function describeDeletion(
  t: TFunction,
  formatList: (texts: string[]) => string,
  dependents: ClassDependents,
): string {
  const { gradeIds, filingIds } = dependents;
  const counts = [
    ['activities.count', dependents.activityCount],
    ['classes.markCount', gradeIds.length],
    ['modules.count', dependents.moduleCount],
    ['announcements.count', dependents.announcementCount],
  ] as const;
  const losses = counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }));
  const sentences = [
    losses.length > 0 &&
      t('classes.deleteLosses', { losses: formatList(losses) }),
    t('classes.studentsStay'),
    filingIds.length > 0 &&
      t('activities.filingsDetached', { count: filingIds.length }),
    t('activities.deleteWarning'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns a function that deletes a class after a confirmation, and closes its screen. */
export function useDeleteClass(): (schoolClass: SchoolClass) => Promise<void> {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const navigation = useStackNavigation();
  const confirmDelete = useConfirmDelete();
  const showToast = useToast();
  const runAction = useRunAction();
  const deleteClass = useCommand('deleteClass');
  const findDependents = useFindClassDependents();
  return ({ id, name }) =>
    runAction(async () => {
      const dependents = findDependents(id);
      const isConfirmed = await confirmDelete({
        title: t('classes.deleteTitle', { name }),
        message: describeDeletion(t, formatList, dependents),
      });
      if (!isConfirmed) return;
      await deleteClass({
        id,
        confirmedIds: [...dependents.gradeIds, ...dependents.filingIds],
      });
      showToast({ message: t('classes.deleted') });
      navigation.goBack();
    });
}
