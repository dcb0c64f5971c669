import type { ReactElement } from 'react';
import { CardGrid } from '@/components/layouts';
import { ListRow, StatusDisc } from '@/components/ui';
import { useInboxCount, useTodayFiledCount } from '@/hooks/evidence/evidence';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';

export function EvidenceShortcuts(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { columnCount } = useWindowLayout();
  const inboxCount = useInboxCount();
  const filedCount = useTodayFiledCount();
  if (inboxCount + filedCount === 0) return null;
  return (
    <CardGrid gap={columnCount === 1 ? 'sm' : 'xl'}>
      {inboxCount > 0 && (
        <ListRow
          leading={<StatusDisc icon="inbox" tone="primary" />}
          title={t('evidence.inboxCount', { count: inboxCount })}
          onPress={() => navigation.navigate('Inbox')}
        />
      )}
      {filedCount > 0 && (
        <ListRow
          leading={<StatusDisc icon="photo-library" tone="success" />}
          title={t('dashboard.todayTitle')}
          subtitle={t('dashboard.filedCount', { count: filedCount })}
          onPress={() => navigation.navigate('Review')}
        />
      )}
    </CardGrid>
  );
}
