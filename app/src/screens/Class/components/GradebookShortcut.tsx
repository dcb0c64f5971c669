import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, StatusDisc } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';

export function GradebookShortcut({
  classId,
}: {
  classId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListRow
      leading={<StatusDisc icon="grid-on" tone="primary" />}
      title={t('gradebook.title')}
      subtitle={t('gradebook.shortcutHint')}
      onPress={() => navigation.navigate('Gradebook', { classId })}
    />
  );
}
