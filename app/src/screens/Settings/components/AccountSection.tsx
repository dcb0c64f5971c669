import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layouts';
import { Avatar, ListRow } from '@/components/ui';
import { useSession } from '@/hooks/session';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { teacher } = useSession();
  return (
    <Section title={t('settings.account')}>
      <ListRow
        leading={<Avatar name={teacher.displayName} seed={teacher.id} />}
        title={teacher.displayName}
        subtitle={teacher.email}
      />
    </Section>
  );
}
