import type { SignedInDevice } from '@noticebook/domain';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { useFormatters } from '@/components/texts';
import {
  Badge,
  Button,
  ListRow,
  StatusDisc,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useAccountActions } from '@/hooks/account/account';
import { useTranslation } from '@/locales/useTranslation';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

function formatDeviceName(
  t: TFunction,
  { name, browser, system }: SignedInDevice,
): string {
  if (name) return name;
  if (browser && system)
    return t('account.devices.browserOnSystem', { browser, system });
  return browser ?? system ?? t('account.devices.unknown');
}

export function DeviceRow({
  device,
}: {
  device: SignedInDevice;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const revokeMutation = useMutation({
    mutationFn: useAccountActions().revokeDevice,
  });
  const name = formatDeviceName(t, device);

  async function confirmAndRevoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.devices.revokeTitle', { name }),
      message: t('account.devices.revokeMessage'),
      confirmLabel: t('account.devices.revokeConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await revokeMutation.mutateAsync(device.id);
    showToast({ message: t('account.devices.revoked', { name }) });
  }

  const icon = (
    <StatusDisc
      icon={device.name ? 'smartphone' : 'web'}
      tone={device.isCurrent ? 'primary' : 'neutral'}
    />
  );
  if (device.isCurrent) {
    return (
      <ListRow leading={icon} title={name}>
        <Row>
          <Badge tone="success" label={t('account.devices.current')} />
        </Row>
      </ListRow>
    );
  }
  return (
    <ListRow
      leading={icon}
      title={name}
      subtitle={t('account.devices.lastUsed', {
        time: formatRelativeDateTime(device.lastUsedAt),
      })}
      actions={
        <Button
          variant="destructiveTertiary"
          size="small"
          label={t('account.devices.revoke')}
          aria-label={t('account.devices.revokeLabel', { name })}
          loading={revokeMutation.isPending}
          onPress={() => runAction(confirmAndRevoke)}
        />
      }
    />
  );
}
