import type { ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { Avatar, IconButton, ListRow, StatusDisc } from '@/components/ui';
import { useAccount } from '@/hooks/account/account';
import { useStackNavigation } from '@/hooks/navigation';
import { useSession } from '@/hooks/session';
import { useTranslation } from '@/locales/useTranslation';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { teacher } = useSession();
  const hasPassword = useAccount().data?.hasPassword ?? true;
  return (
    <Section title={t('settings.account')}>
      <ListRow
        leading={<Avatar name={teacher.displayName} seed={teacher.id} />}
        title={teacher.displayName}
        subtitle={teacher.email}
        actions={
          <IconButton
            icon="edit"
            label={t('account.name.edit')}
            onPress={() => navigation.navigate('NameEditor')}
          />
        }
      />
      <ListRow
        leading={<StatusDisc icon="lock-outline" tone="primary" />}
        title={
          hasPassword ? t('account.password.change') : t('account.password.set')
        }
        onPress={() => navigation.navigate('PasswordEditor')}
      />
      <ListRow
        leading={<StatusDisc icon="devices" tone="primary" />}
        title={t('account.devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
    </Section>
  );
}
