import { buildEdit } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { DragHandle, Row } from '@/components/layouts';
import { Caption, Heading } from '@/components/texts';
import { Card, Icon, SwitchRow, Touchable } from '@/components/ui';
import { useModuleActivityCount } from '@/hooks/classes/modules';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { AttachActivitiesDialog } from './AttachActivitiesDialog';
import { ModuleActivities } from './ModuleActivities';
import { ModuleMenu, type ModuleMenuProps } from './ModuleMenu';

const TitleSlot = styled.View`
  flex: 1;
  padding: ${({ theme }) => theme.space.sm}px 0px;
`;

const Details = styled.View`
  padding: 0px ${({ theme }) => theme.space.md}px;
`;

const DisclosureButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.md}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  border-radius: ${({ theme }) => theme.radii.control}px;
`;

export function ModuleCard(
  props: Omit<ModuleMenuProps, 'onAttach'>,
): ReactElement {
  const { classModule } = props;
  const { id, title, published } = classModule;
  const { t } = useTranslation();
  const runAction = useRunAction();
  const updateModule = useCommand('updateModule');
  const activityCount = useModuleActivityCount(id);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isAttaching, setIsAttaching] = useState(false);

  function setPublished(isPublished: boolean): void {
    void runAction(() =>
      updateModule({
        id,
        ...buildEdit(classModule, { published: isPublished }),
      }),
    );
  }

  function openAttachDialog(): void {
    setIsExpanded(true);
    setIsAttaching(true);
  }

  const countLabel =
    activityCount > 0
      ? t('activities.count', { count: activityCount })
      : t('modules.noActivities');
  return (
    <Card padding="xs" gap="none">
      <Row gap="none">
        <DragHandle label={t('modules.drag', { title })} />
        <TitleSlot>
          <Heading size="small" aria-level={3}>
            {title}
          </Heading>
        </TitleSlot>
        <SyncBadge recordId={id} />
        <ModuleMenu {...props} onAttach={openAttachDialog} />
      </Row>
      <Details>
        <Row wrap justify="space-between" gap="none">
          <DisclosureButton
            aria-label={t('modules.activitiesToggle', {
              activityCount: countLabel,
              title,
            })}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}>
            <Icon
              name={isExpanded ? 'expand-less' : 'expand-more'}
              size={20}
              tone="primary"
            />
            <Caption strong tone="primary">
              {countLabel}
            </Caption>
          </DisclosureButton>
          <Row>
            <Caption aria-hidden>
              {published ? t('modules.published') : t('modules.unpublished')}
            </Caption>
            <SwitchRow
              hideLabel
              label={t('modules.publishSwitch', { title })}
              checked={published}
              onChange={setPublished}
            />
          </Row>
        </Row>
        {isExpanded && (
          <ModuleActivities moduleId={id} onAttach={openAttachDialog} />
        )}
      </Details>
      {isAttaching && (
        <AttachActivitiesDialog
          classModule={classModule}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </Card>
  );
}
