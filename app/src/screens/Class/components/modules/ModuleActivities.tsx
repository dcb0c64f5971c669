import type { Activity } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Row, Separator } from '@/components/layouts';
import { Button, IconButton } from '@/components/ui';
import { useModuleActivities } from '@/hooks/classes/modules';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { ActivityRow } from '../ActivityRow';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { useUndoToast } from '@/screens/shared/actions/useUndoToast';
import { useSetActivityModule } from './useSetActivityModule';

const Buttons = styled(Row)`
  padding: ${({ theme }) => theme.space.md}px 0px;
`;

interface ModuleActivitiesProps {
  moduleId: string;
  onAttach(): void;
}

export function ModuleActivities({
  moduleId,
  onAttach,
}: ModuleActivitiesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showUndoToast = useUndoToast();
  const runAction = useRunAction();
  const setActivityModule = useSetActivityModule();
  const summaries = useModuleActivities(moduleId);

  async function detachActivity(activity: Activity): Promise<void> {
    await setActivityModule(activity, null);
    const detachedActivity = { ...activity, moduleId: null };
    showUndoToast({
      message: t('modules.detached'),
      undo: () => setActivityModule(detachedActivity, moduleId),
    });
  }

  return (
    <>
      <Separator />
      {summaries.map(summary => (
        <ActivityRow
          key={summary.activity.id}
          variant="plain"
          summary={summary}
          actions={
            <IconButton
              icon="link-off"
              tone="secondary"
              label={t('modules.detach', { title: summary.activity.title })}
              onPress={() =>
                void runAction(() => detachActivity(summary.activity))
              }
            />
          }
        />
      ))}
      <Buttons wrap>
        <Button
          variant="secondary"
          size="small"
          label={t('modules.attach')}
          onPress={onAttach}
        />
        <Button
          variant="tertiary"
          size="small"
          icon="add"
          label={t('modules.newActivity')}
          onPress={() => navigation.navigate('ActivityEditor', { moduleId })}
        />
      </Buttons>
    </>
  );
}
