import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Column } from '@/components/layouts';
import { Body } from '@/components/texts';
import { Button, Dialog } from '@/components/ui';
import { useStoredNoteDraft } from '@/hooks/capture/note';
import { useDeletedUploads } from '@/hooks/evidence/media';
import { useSessionController } from '@/hooks/session';
import { useTranslation } from '@/locales/useTranslation';
import { UnsyncedItemRow } from '../../shared/changes/UnsyncedItemRow';
import {
  createUploadItem,
  useUnsyncedItems,
  type UnsyncedItem,
} from '../../shared/changes/unsyncedItems';
import { UnsyncedList } from '../../shared/changes/UnsyncedList';

/** Up to this many items the dialog fits its content. A longer list is virtualised. */
const MAX_INLINE_COUNT = 4;

/** Everything that stays on the device after a sign-out. Undefined until the note draft has been read. */
function useRemainingItems(): UnsyncedItem[] | undefined {
  const items = [
    ...useUnsyncedItems().all,
    ...useDeletedUploads().map(createUploadItem),
  ];
  const draft = useStoredNoteDraft();
  if (draft === undefined) return undefined;
  return draft
    ? [{ type: 'noteDraft', key: 'noteDraft', text: draft.text }, ...items]
    : items;
}

function SignOutDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const controller = useSessionController();
  const items = useRemainingItems();
  const signOutMutation = useMutation({
    mutationFn: () => controller.signOut(),
  });
  if (!items) return null;
  const hasUnsentWork = items.length > 0;
  const isInline = items.length <= MAX_INLINE_COUNT;
  const message = (
    <Body>
      {t(
        hasUnsentWork
          ? 'settings.signOutUnsentMessage'
          : 'settings.signOutMessage',
      )}
    </Body>
  );
  return (
    <Dialog
      visible
      scroll={isInline}
      title={
        hasUnsentWork
          ? t('settings.signOutUnsentTitle', { count: items.length })
          : t('settings.signOutTitle')
      }
      onClose={onClose}
      footer={
        <>
          <Button
            variant={hasUnsentWork ? 'destructive' : 'primary'}
            label={t(
              hasUnsentWork ? 'settings.signOutAnyway' : 'settings.signOut',
            )}
            loading={signOutMutation.isPending}
            onPress={() => signOutMutation.mutate()}
          />
          <Button
            variant="tertiary"
            label={t('settings.staySignedIn')}
            onPress={onClose}
          />
        </>
      }>
      {isInline ? (
        <>
          {message}
          {hasUnsentWork && (
            <Column gap="sm">
              {items.map(item => (
                <UnsyncedItemRow key={item.key} item={item} />
              ))}
            </Column>
          )}
        </>
      ) : (
        <UnsyncedList items={items} header={message} />
      )}
    </Dialog>
  );
}

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('settings.signOut')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <SignOutDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
