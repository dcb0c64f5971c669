import type { Announcement } from '@noticebook/domain';
import { useToast } from '@/components/ui';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDelete } from '../actions/useConfirmDelete';
import { useRunAction } from '../actions/useRunAction';

/** Returns a function that deletes an announcement after a confirmation. */
export function useDeleteAnnouncement(
  onDeleted?: () => void,
): (announcement: Announcement) => Promise<void> {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const showToast = useToast();
  const runAction = useRunAction();
  const deleteAnnouncement = useCommand('deleteAnnouncement');
  return ({ id, title }) =>
    runAction(async () => {
      const isConfirmed = await confirmDelete({
        title: t('announcements.deleteTitle', { title }),
        message: t('announcements.deleteMessage'),
      });
      if (!isConfirmed) return;
      await deleteAnnouncement({ id });
      showToast({ message: t('announcements.deleted') });
      onDeleted?.();
    });
}
