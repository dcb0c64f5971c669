import { buildEdit, type Announcement } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Row } from '@/components/layouts';
import { Body, Caption, useFormatters } from '@/components/texts';
import {
  ActionMenu,
  Badge,
  Button,
  Card,
  Touchable,
  useToast,
  type MenuAction,
} from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { shareText } from '@/hooks/platform/share';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { CopyButton } from '@/screens/shared/actions/CopyButton';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';
import { useDeleteAnnouncement } from '@/screens/shared/classes/useDeleteAnnouncement';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

const PREVIEW_LINE_COUNT = 4;

const statusStyles = {
  draft: { tone: 'neutral', icon: 'edit-note' },
  scheduled: { tone: 'info', icon: 'event' },
  published: { tone: 'success', icon: 'check' },
} as const;

const Summary = styled(Touchable)`
  flex-grow: 1;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: 12px 12px 4px;
  border-radius: ${({ theme }) => theme.radii.media}px;
`;

function AnnouncementMenu({
  announcement,
  onEdit,
}: {
  announcement: Announcement;
  onEdit(): void;
}): ReactElement {
  const { id, title, status } = announcement;
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useRunAction();
  const updateAnnouncement = useCommand('updateAnnouncement');
  const deleteAnnouncement = useDeleteAnnouncement();

  async function publishAnnouncement(): Promise<void> {
    await updateAnnouncement({
      id,
      ...buildEdit(announcement, {
        status: 'published' as const,
        publishAt: new Date().toISOString(),
      }),
    });
    showToast({ message: t('announcements.outcomes.published') });
  }

  const publishAction: MenuAction = {
    label: t('announcements.submit.published'),
    icon: 'campaign',
    onPress: () => runAction(publishAnnouncement),
  };
  return (
    <ActionMenu
      label={t('announcements.actions', { title })}
      title={title}
      actions={[
        { label: t('common.edit'), icon: 'edit', onPress: onEdit },
        ...(status === 'published' ? [] : [publishAction]),
        {
          label: t('announcements.delete'),
          icon: 'delete-outline',
          destructive: true,
          onPress: () => deleteAnnouncement(announcement),
        },
      ]}
    />
  );
}

export function AnnouncementCard({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement {
  const { id, title, body, status, publishAt } = announcement;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useStackNavigation();
  const runAction = useRunAction();
  const fullText = `${title}\n\n${body}`;
  const openEditor = (): void =>
    navigation.navigate('AnnouncementEditor', { announcementId: id });

  return (
    <Card padding="xs" gap="none">
      <Summary onPress={openEditor}>
        <Row wrap>
          <Badge
            label={t(`announcements.statuses.${status}`)}
            {...statusStyles[status]}
          />
          {status !== 'draft' && publishAt !== null && (
            <Caption>{formatDateTime(publishAt)}</Caption>
          )}
          <SyncBadge recordId={id} />
        </Row>
        <Body strong>{title}</Body>
        <Body numberOfLines={PREVIEW_LINE_COUNT}>{body}</Body>
      </Summary>
      <Row>
        <Row grow wrap gap="none">
          {shareText && (
            <Button
              variant="tertiary"
              size="small"
              icon="share"
              label={t('announcements.share')}
              aria-label={t('announcements.shareNamed', { title })}
              onPress={() =>
                runAction(async () => shareText?.(title, fullText))
              }
            />
          )}
          <CopyButton label={title} text={fullText} />
        </Row>
        {/* The list recycles cards, and the key keeps an open menu from passing to another announcement. */}
        <AnnouncementMenu
          key={id}
          announcement={announcement}
          onEdit={openEditor}
        />
      </Row>
    </Card>
  );
}
