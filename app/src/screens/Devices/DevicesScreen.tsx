import type { ReactElement } from 'react';
import { Column, List } from '@/components/layouts';
import { Body } from '@/components/texts';
import { useDevices } from '@/hooks/account/account';
import { useTranslation } from '@/locales/useTranslation';
import { ConnectionNotice } from '@/screens/shared/account/ConnectionNotice';
import { ServerQueryState } from '@/screens/shared/account/ServerQueryState';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { DeviceRow } from './components/DeviceRow';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDevices();
  return (
    <WorkspaceScreen
      width="form"
      scroll={false}
      title={t('account.devices.title')}>
      <List
        data={query.data?.items ?? []}
        keyExtractor={device => device.id}
        renderItem={({ item }) => <DeviceRow device={item} />}
        header={
          <Column>
            {query.data && <ConnectionNotice />}
            <Body tone="secondary">{t('account.devices.explanation')}</Body>
          </Column>
        }
        empty={<ServerQueryState query={query} />}
      />
    </WorkspaceScreen>
  );
}
