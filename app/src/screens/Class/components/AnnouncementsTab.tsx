import type { ReactElement } from 'react';
import { List, Section } from '@/components/layouts';
import type { Action } from '@/components/ui';
import { useAnnouncements } from '@/hooks/classes/announcements';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { RecordsEmptyState } from '@/screens/shared/layout/RecordsEmptyState';
import { useWindowLayout } from '@/themes';
import { AnnouncementCard } from './AnnouncementCard';

export function AnnouncementsTab({
  classId,
}: {
  classId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useWindowLayout();
  const announcements = useAnnouncements(classId);
  const addAction: Action = {
    label: t('announcements.add'),
    icon: 'add',
    onPress: () => navigation.navigate('AnnouncementEditor', { classId }),
  };
  return (
    <List
      layout="grid"
      columnCount={isWide ? 2 : 1}
      gap="md"
      data={announcements}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AnnouncementCard announcement={item} />}
      header={
        announcements.length > 0 ? (
          <Section title={t('announcements.order')} action={addAction} />
        ) : null
      }
      empty={
        <RecordsEmptyState
          icon="campaign"
          title={t('announcements.emptyTitle')}
          message={t('announcements.emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}
