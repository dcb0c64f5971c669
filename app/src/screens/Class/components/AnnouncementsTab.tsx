import type { ReactElement } from 'react';
import { List, Section } from '@/components/layouts';
import { EmptyState, type Action } from '@/components/ui';
import { useAnnouncements } from '@/hooks/announcements';
import { useStackNavigation } from '@/hooks/navigation';
import { useCompleteness } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { RecordsLoading } from '@/screens/shared/layout/RecordsLoading';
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
  const isLoaded = useCompleteness() === 'all';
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
        isLoaded ? (
          <EmptyState
            icon="campaign"
            title={t('announcements.emptyTitle')}
            message={t('announcements.emptyMessage')}
            action={addAction}
          />
        ) : (
          <RecordsLoading />
        )
      }
    />
  );
}
