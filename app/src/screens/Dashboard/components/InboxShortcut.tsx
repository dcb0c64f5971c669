import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, StatusDisc } from '@/components/ui';
import { useInboxCount } from '@/hooks/evidence';
import { useStackNavigation } from '@/hooks/navigation';

export function InboxShortcut(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const inboxCount = useInboxCount();
  if (inboxCount === 0) return null;
  return (
    <ListRow
      leading={<StatusDisc icon="inbox" tone="primary" />}
      title={t('dashboard.inboxCount', { count: inboxCount })}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
