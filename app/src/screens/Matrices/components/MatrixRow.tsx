import { buildEdit, type QualityMatrix } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Caption } from '@/components/texts';
import {
  ActionMenu,
  Badge,
  ListRow,
  StatusDisc,
  useToast,
  type MenuAction,
} from '@/components/ui';
import { useMatrixUsage } from '@/hooks/assessment/matrices';
import { useStackNavigation } from '@/hooks/navigation';
import { useCommand, useHasAllRecords } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDelete } from '@/screens/shared/actions/useConfirmDelete';
import { useWindowLayout } from '@/themes';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';
import { useDescribeMatrix } from '@/screens/shared/assessment/useDescribeMatrix';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

export function MatrixRow({ matrix }: { matrix: QualityMatrix }): ReactElement {
  const { id, name, archived } = matrix;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isSpaceLimited } = useWindowLayout();
  const confirmDelete = useConfirmDelete();
  const showToast = useToast();
  const runAction = useRunAction();
  const describeMatrix = useDescribeMatrix();
  const updateMatrix = useCommand('updateMatrix');
  const deleteMatrix = useCommand('deleteMatrix');
  const isLoaded = useHasAllRecords();
  const { activityCount, ratingCount } = useMatrixUsage(id);

  async function toggleArchived(): Promise<void> {
    await updateMatrix({ id, ...buildEdit(matrix, { archived: !archived }) });
    showToast({
      message: archived ? t('matrices.restored') : t('matrices.archivedToast'),
    });
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('matrices.deleteTitle', { name }),
      message: t('matrices.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deleteMatrix({ id });
    showToast({ message: t('matrices.deleted') });
  }

  const actions: MenuAction[] = [
    {
      label: t('matrices.duplicate'),
      icon: 'content-copy',
      onPress: () => navigation.navigate('MatrixEditor', { templateId: id }),
    },
    {
      label: archived ? t('matrices.restore') : t('matrices.archive'),
      icon: archived ? 'unarchive' : 'archive',
      onPress: () => runAction(toggleArchived),
    },
  ];
  // For a matrix in use, `deleteMatrix` would do the same as Archive.
  if (isLoaded && activityCount + ratingCount === 0) {
    actions.push({
      label: t('common.delete'),
      icon: 'delete-outline',
      destructive: true,
      onPress: () => runAction(confirmAndDelete),
    });
  }

  return (
    <ListRow
      leading={
        !isSpaceLimited && (
          <StatusDisc icon="grid-on" tone={archived ? 'neutral' : 'primary'} />
        )
      }
      title={name}
      titleLines={3}
      subtitle={describeMatrix(matrix)}
      onPress={() => navigation.navigate('MatrixEditor', { matrixId: id })}
      actions={
        <ActionMenu
          key={id}
          label={t('matrices.actionsFor', { name })}
          title={name}
          actions={actions}
        />
      }>
      <Caption tone="body" numberOfLines={2}>
        {matrix.criteria.map(({ label }) => label).join(' · ')}
      </Caption>
      <Row wrap gap="xs">
        {activityCount > 0 && (
          <Badge label={t('activities.count', { count: activityCount })} />
        )}
        {ratingCount > 0 && (
          <Badge label={t('matrices.ratingCount', { count: ratingCount })} />
        )}
        <SyncBadge recordId={id} />
      </Row>
    </ListRow>
  );
}
