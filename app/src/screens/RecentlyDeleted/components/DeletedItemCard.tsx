import {
  countRemainingDays,
  formatStudentName,
  LIMITS,
  type Evidence,
} from '@noticebook/domain';
import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Caption, joinDetails, useFormatters } from '@/components/texts';
import { Badge, Button, Card, ListRow, StatusDisc } from '@/components/ui';
import type { DeletedItem } from '@/hooks/evidence/recentlyDeleted';
import { useTranslation } from '@/locales/useTranslation';
import { EvidenceThumbnail } from '@/screens/shared/evidence/EvidenceThumbnail';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';

const WARNING_DAY_COUNT = 3;

interface DeletedItemCardProps {
  item: DeletedItem;
  now: string;
  onPreview(evidence: Evidence): void;
  onRestore(): Promise<void>;
  onPurge(): Promise<void>;
}

export function DeletedItemCard({
  item,
  now,
  onPreview,
  onRestore,
  onPurge,
}: DeletedItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatList, formatRelativeDateTime } = useFormatters();
  const { filings, students, targetTitles } = item;
  const sittingCapturedAt = filings[0]?.sittingCapturedAt;
  const evidence =
    item.type === 'filings' && sittingCapturedAt ? undefined : item.evidence;
  const names = formatList(students.map(formatStudentName));
  const kindName = evidence && t(`evidence.kinds.${evidence.kind}`);
  const capturedAt = evidence?.capturedAt ?? sittingCapturedAt;
  const description = filings[0]?.caption ?? evidence?.text;
  // An expired item can be restored until the server has purged it.
  const dayCount = clamp(
    countRemainingDays(item.deletedAt, now),
    1,
    LIMITS.recentlyDeletedDays,
  );

  function getTitle(): string {
    if (item.type === 'evidence')
      return names
        ? t('recentlyDeleted.filedEvidence', { kind: kindName, names })
        : t('recentlyDeleted.unfiledEvidence', { kind: kindName });
    return t(
      sittingCapturedAt ? 'recentlyDeleted.trials' : 'recentlyDeleted.filings',
      { count: filings.length, names },
    );
  }

  const title = getTitle();
  const details = [
    item.type === 'filings' && kindName,
    ...targetTitles,
    capturedAt && formatRelativeDateTime(capturedAt),
  ];
  return (
    <Card padding="md" gap="xs" style={{ justifyContent: 'space-between' }}>
      <ListRow
        variant="plain"
        leading={
          evidence ? (
            <EvidenceThumbnail evidence={evidence} />
          ) : (
            <StatusDisc icon="flag" tone="success" size="large" />
          )
        }
        title={title}
        titleLines={2}
        subtitle={joinDetails(details)}
        onPress={evidence && (() => onPreview(evidence))}>
        {description ? (
          <Caption tone="body" numberOfLines={2}>
            {description}
          </Caption>
        ) : null}
        <Row wrap gap="xs">
          <Badge
            icon="schedule"
            tone={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
            label={t('recentlyDeleted.daysLeft', { count: dayCount })}
          />
          <SyncBadge recordId={item.id} />
        </Row>
      </ListRow>
      <Row wrap justify="flex-end">
        <Button
          variant="destructiveTertiary"
          size="medium"
          label={t('recentlyDeleted.purge')}
          aria-label={t('changes.actionLabel', {
            action: t('recentlyDeleted.purge'),
            title,
          })}
          onPress={onPurge}
        />
        <Button
          variant="secondary"
          size="medium"
          label={t('recentlyDeleted.restore')}
          aria-label={t('changes.actionLabel', {
            action: t('recentlyDeleted.restore'),
            title,
          })}
          onPress={onRestore}
        />
      </Row>
    </Card>
  );
}
