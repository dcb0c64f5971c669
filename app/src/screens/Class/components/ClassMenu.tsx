import type { SchoolClass } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useStudentOrder } from '@/hooks/students/studentOrder';
import { useHasAllRecords } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useSetClassArchived } from '@/screens/shared/classes/useSetClassArchived';
import { useDeleteClass } from '../useDeleteClass';

export function ClassMenu({
  schoolClass,
}: {
  schoolClass: SchoolClass;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const setClassArchived = useSetClassArchived();
  const deleteClass = useDeleteClass();
  const isLoaded = useHasAllRecords();
  const [order, setOrder] = useStudentOrder();
  const otherOrder = order === 'firstName' ? 'lastName' : 'firstName';

  const sortAction: MenuAction = {
    label: t(`classes.sortBy.${otherOrder}`),
    icon: 'sort-by-alpha',
    onPress: () => setOrder(otherOrder),
  };
  const rolloverAction: MenuAction = {
    label: t('copies.rollOver'),
    icon: 'event-repeat',
    onPress: () =>
      navigation.navigate('ClassRollover', { classId: schoolClass.id }),
  };
  const archiveAction: MenuAction = {
    label: t('classes.archive'),
    icon: 'archive',
    onPress: () => setClassArchived(schoolClass, true),
  };
  const restoreAction: MenuAction = {
    label: t('classes.restore'),
    icon: 'unarchive',
    onPress: () => setClassArchived(schoolClass, false),
  };
  const deleteAction: MenuAction = {
    label: t('classes.delete'),
    icon: 'delete-outline',
    destructive: true,
    // The confirmation cannot count records that have not loaded.
    disabled: !isLoaded,
    onPress: () => deleteClass(schoolClass),
  };
  return (
    <ActionMenu
      label={t('classes.actions')}
      title={schoolClass.name}
      actions={
        schoolClass.archived
          ? [sortAction, rolloverAction, restoreAction, deleteAction]
          : [sortAction, rolloverAction, archiveAction]
      }
    />
  );
}
