import type { ReactElement } from 'react';
import { joinDetails } from '@/components/texts';
import { useStackNavigation } from '@/hooks/navigation';
import type { RetainedText } from '@/hooks/students/studentDeletion';
import { useTranslation } from '@/locales/useTranslation';
import { RetainedItemCard, type SelectionProps } from './RetainedItemCard';

export function RetainedTextCard({
  item: { type, id, resource, record, text, ownerNames },
  ...selection
}: SelectionProps & { item: RetainedText }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function openEditor(): void {
    if ('feedback' in record) {
      const { activityId, studentId } = record;
      navigation.push('Grading', { activityId, studentId });
    } else if ('position' in record) {
      navigation.push('Class', { classId: record.classId, tab: 'modules' });
    } else if (resource === 'students') {
      navigation.push('StudentEditor', { studentId: id });
    } else if (resource === 'goals') {
      navigation.push('GoalEditor', { goalId: id });
    } else if (resource === 'activities') {
      navigation.push('ActivityEditor', { activityId: id });
    } else if (resource === 'announcements') {
      navigation.push('AnnouncementEditor', { announcementId: id });
    } else {
      navigation.push('ClassEditor', { classId: id });
    }
  }

  return (
    <RetainedItemCard
      {...selection}
      type={type}
      title={text}
      subtitle={joinDetails([
        t(`studentDeletion.textKinds.${resource}`),
        ...ownerNames,
      ])}
      onEdit={openEditor}
    />
  );
}
