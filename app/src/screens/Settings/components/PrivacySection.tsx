import type { ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { ListRow, StatusDisc } from '@/components/ui';
import { isAppLockSupported } from '@/hooks/account/appLock';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { AppLockSwitch } from './AppLockSwitch';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Section title={t('consent.privacy')}>
      {isAppLockSupported && <AppLockSwitch />}
      <ListRow
        leading={<StatusDisc icon="restore-from-trash" tone="primary" />}
        title={t('recentlyDeleted.title')}
        subtitle={t('recentlyDeleted.summary')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </Section>
  );
}
