import type { ClassModule } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { ActionMenu, useToast } from '@/components/ui';
import { useModuleActivityCount } from '@/hooks/classes/modules';
import { useStackNavigation } from '@/hooks/navigation';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDelete } from '@/screens/shared/actions/useConfirmDelete';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { ModuleTitleDialog } from './ModuleTitleDialog';

export interface ModuleMenuProps {
  classModule: ClassModule;
  isFirst: boolean;
  isLast: boolean;
  onMove(offset: -1 | 1): void;
  onAttach(): void;
}

export function ModuleMenu({
  classModule,
  isFirst,
  isLast,
  onMove,
  onAttach,
}: ModuleMenuProps): ReactElement {
  const { id, classId, title } = classModule;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirmDelete = useConfirmDelete();
  const showToast = useToast();
  const runAction = useRunAction();
  const deleteModule = useCommand('deleteModule');
  const activityCount = useModuleActivityCount(id);
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('modules.deleteTitle', { title }),
      message:
        activityCount > 0
          ? t('modules.deleteMessage', { count: activityCount })
          : t('modules.deleteEmptyMessage'),
    });
    if (!isConfirmed) return;
    await deleteModule({ id });
    showToast({ message: t('modules.deleted') });
  }

  return (
    <>
      <ActionMenu
        label={t('modules.actions', { title })}
        title={title}
        actions={[
          {
            label: t('modules.rename'),
            icon: 'edit',
            onPress: () => setIsRenaming(true),
          },
          { label: t('modules.attach'), icon: 'link', onPress: onAttach },
          {
            label: t('copies.copyToClasses'),
            icon: 'content-copy',
            onPress: () => navigation.navigate('ModuleCopy', { moduleId: id }),
          },
          {
            label: t('modules.moveUp'),
            icon: 'arrow-upward',
            disabled: isFirst,
            onPress: () => onMove(-1),
          },
          {
            label: t('modules.moveDown'),
            icon: 'arrow-downward',
            disabled: isLast,
            onPress: () => onMove(1),
          },
          {
            label: t('modules.delete'),
            icon: 'delete-outline',
            destructive: true,
            onPress: () => runAction(confirmAndDelete),
          },
        ]}
      />
      {isRenaming && (
        <ModuleTitleDialog
          classId={classId}
          classModule={classModule}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
