import { formatStudentName, hasMark, isVisualKind } from '@noticebook/domain';
import { memo, type ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { Badge, Icon, ListRow } from '@/components/ui';
import type { QueueEntry, QueueFilter } from '@/hooks/assessment/grades';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { evidenceKindStyles } from '@/screens/shared/evidence/evidenceKindStyles';
import { EvidenceThumbnail } from '@/screens/shared/evidence/EvidenceThumbnail';
import {
  GradeBadges,
  GradeDisc,
  GradeScore,
} from '@/screens/shared/assessment/GradeLabels';
import { StudentCaptureButton } from '@/screens/shared/capture/StudentCaptureButton';

/** One line for the newest evidence, and how much more there is. */
function LinkedEvidence({
  filings: [newest, ...others],
}: Pick<QueueEntry, 'filings'>): ReactElement | null {
  const { t } = useTranslation();
  if (!newest) return null;
  const { filing, evidence } = newest;
  return (
    <Row gap="xs">
      <Icon
        name={evidenceKindStyles[evidence.kind].icon}
        tone="secondary"
        size={16}
      />
      <Caption numberOfLines={1}>
        {filing.caption ??
          evidence.text ??
          t(`evidence.kinds.${evidence.kind}`)}
      </Caption>
      {others.length > 0 && (
        <Caption strong style={{ flexShrink: 0 }}>
          {t('grading.moreEvidence', { count: others.length })}
        </Caption>
      )}
    </Row>
  );
}

function renderTrailing(entry: QueueEntry): ReactElement | undefined {
  if (hasMark(entry.grade)) return <GradeScore {...entry} />;
  const picture = entry.filings.find(({ evidence }) =>
    isVisualKind(evidence.kind),
  );
  return picture && <EvidenceThumbnail evidence={picture.evidence} />;
}

interface QueueRowProps {
  entry: QueueEntry;
  filter: QueueFilter;
}

export const QueueRow = memo(function QueueRow({
  entry,
  filter,
}: QueueRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { columnCount, isSpaceLimited } = useWindowLayout();
  const { activity, student, grade, filings, isEnrolled } = entry;
  return (
    <ListRow
      leading={columnCount === 3 && <GradeDisc grade={grade} />}
      title={formatStudentName(student)}
      trailing={!isSpaceLimited && renderTrailing(entry)}
      actions={
        isEnrolled && (
          <StudentCaptureButton
            studentId={student.id}
            classId={activity.classId}
            activityId={activity.id}
          />
        )
      }
      onPress={() =>
        navigation.navigate('Grading', {
          activityId: activity.id,
          studentId: student.id,
          filter,
        })
      }>
      <Row wrap gap="xs">
        {isSpaceLimited && <GradeScore {...entry} />}
        <GradeBadges grade={grade} activity={activity} />
        {!isEnrolled && <Badge label={t('grading.unenrolled')} />}
      </Row>
      <LinkedEvidence filings={filings} />
    </ListRow>
  );
});
