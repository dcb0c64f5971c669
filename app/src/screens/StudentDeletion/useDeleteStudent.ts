import { formatStudentName, type Student } from '@noticebook/domain';
import partition from 'lodash/partition';
import takeRightWhile from 'lodash/takeRightWhile';
import { useToast } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import type { RetainedItem } from '@/hooks/students/studentDeletion';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDelete } from '@/screens/shared/actions/useConfirmDelete';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

/** Screens that can lead to the deletion, and that have nothing to show after it. */
const STUDENT_ROUTE_NAMES: (keyof ReactNavigation.RootParamList)[] = [
  'StudentDeletion',
  'StudentProfile',
  'Filing',
  'Goal',
  'Sitting',
  'Grading',
];

/** Returns a function that deletes `student` and `selectedItems` after a last confirmation. */
export function useDeleteStudent(
  student: Student,
): (countedIds: string[], selectedItems: RetainedItem[]) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirmDelete = useConfirmDelete();
  const showToast = useToast();
  const runAction = useRunAction();
  const deleteStudent = useCommand('deleteStudent');
  const name = formatStudentName(student);

  function closeStudentScreens(): void {
    const studentRoutes = takeRightWhile(navigation.getState().routes, route =>
      STUDENT_ROUTE_NAMES.includes(route.name),
    );
    navigation.pop(studentRoutes.length);
  }

  return (countedIds, selectedItems) =>
    runAction(async () => {
      const textItems = selectedItems.filter(item => item.type === 'text');
      const [captionItems, evidenceItems] = partition(
        selectedItems.filter(item => item.type !== 'text'),
        item => item.type === 'caption',
      );
      const otherFilings = evidenceItems.flatMap(item => item.otherFilings);
      const sentences = [
        evidenceItems.length > 0 &&
          t('studentDeletion.evidenceDeleted', { count: evidenceItems.length }),
        otherFilings.length > 0 &&
          t('studentDeletion.otherFilingsLost', { count: otherFilings.length }),
        captionItems.length > 0 &&
          t('studentDeletion.captionsCleared', { count: captionItems.length }),
        textItems.length > 0 &&
          t('studentDeletion.namesRemoved', { count: textItems.length }),
        t('studentDeletion.warning'),
      ];
      const isConfirmed = await confirmDelete({
        title: t('studentDeletion.confirmTitle', { name }),
        message: sentences.filter(Boolean).join(' '),
      });
      if (!isConfirmed) return;
      await deleteStudent({
        id: student.id,
        confirmedIds: [...countedIds, ...otherFilings.map(({ id }) => id)],
        deleteEvidenceIds: evidenceItems.map(({ id }) => id),
        clearCaptionFilingIds: captionItems.map(({ id }) => id),
        redactRecordIds: textItems.map(({ id }) => id),
      });
      showToast({ message: t('studentDeletion.deleted', { name }) });
      closeStudentScreens();
    });
}
