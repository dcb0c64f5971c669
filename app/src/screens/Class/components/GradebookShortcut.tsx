import type { ReactElement } from 'react';
import { ListRow, StatusDisc } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';

export function GradebookShortcut({
  classId,
}: {
  classId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isSpaceLimited } = useWindowLayout();
  return (
    <ListRow
      leading={!isSpaceLimited && <StatusDisc icon="grid-on" tone="primary" />}
      title={t('gradebook.title')}
      subtitle={isSpaceLimited ? undefined : t('gradebook.shortcutHint')}
      onPress={() => navigation.navigate('Gradebook', { classId })}
    />
  );
}
