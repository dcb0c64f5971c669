import type { ClassModule } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import {
  Section,
  SortableList,
  useItemsAboveFoldFirst,
} from '@/components/layouts';
import { useToast, type Action } from '@/components/ui';
import { useModules } from '@/hooks/classes/modules';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { RecordsEmptyState } from '@/screens/shared/layout/RecordsEmptyState';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { ModuleCard } from './modules/ModuleCard';
import { ModuleTitleDialog } from './modules/ModuleTitleDialog';

const VISIBLE_CARD_COUNT = 6;

export function ModulesTab({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useRunAction();
  const reorderModules = useCommand('reorderModules');
  const modules = useModules(classId);
  const mountedModules = useItemsAboveFoldFirst(modules, VISIBLE_CARD_COUNT);
  const [isAdding, setIsAdding] = useState(false);
  const [failedSaveCount, setFailedSaveCount] = useState(0);

  async function saveOrder(orderedModules: ClassModule[]): Promise<void> {
    try {
      await reorderModules({
        id: classId,
        moduleIds: orderedModules.map(({ id }) => id),
      });
    } catch (error) {
      setFailedSaveCount(count => count + 1);
      throw error;
    }
  }

  async function moveModule(
    classModule: ClassModule,
    toIndex: number,
  ): Promise<void> {
    const orderedModules = modules.filter(({ id }) => id !== classModule.id);
    orderedModules.splice(toIndex, 0, classModule);
    await saveOrder(orderedModules);
    showToast({
      message: t('modules.moved', {
        title: classModule.title,
        position: toIndex + 1,
        total: modules.length,
      }),
    });
  }

  const addAction: Action = {
    label: t('modules.add'),
    icon: 'add',
    onPress: () => setIsAdding(true),
  };
  const emptyContent = (
    <RecordsEmptyState
      icon="view-agenda"
      title={t('modules.emptyTitle')}
      message={t('modules.emptyMessage')}
      action={addAction}
    />
  );

  return (
    <>
      <SortableList
        // The list keeps a dragged order until it remounts, even one that was not saved.
        key={failedSaveCount}
        data={mountedModules}
        onReorder={orderedModules =>
          void runAction(() => saveOrder(orderedModules))
        }
        header={
          modules.length > 0 ? (
            <Section
              title={t('modules.count', { count: modules.length })}
              action={addAction}
            />
          ) : (
            emptyContent
          )
        }
        renderItem={({ item, index }) => (
          <ModuleCard
            classModule={item}
            isFirst={index === 0}
            isLast={index === modules.length - 1}
            onMove={offset =>
              void runAction(() => moveModule(item, index + offset))
            }
          />
        )}
      />
      {isAdding && (
        <ModuleTitleDialog
          classId={classId}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
