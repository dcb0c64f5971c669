import { formatStudentName, hasMark, type Activity } from '@noticebook/domain';
import { memo, type ReactElement, type ReactNode } from 'react';
import { PaneList, Row } from '@/components/layouts';
import { ListRow } from '@/components/ui';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { useActivitySummary } from '@/hooks/assessment/activities';
import type { QueueEntry } from '@/hooks/assessment/grades';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import {
  GradeBadges,
  GradeScore,
} from '@/screens/shared/assessment/GradeLabels';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

interface StudentRowProps {
  entry: QueueEntry;
  index: number;
  isCurrent: boolean;
  onSelect(index: number): void;
}

const StudentRow = memo(function StudentRow({
  entry,
  index,
  isCurrent,
  onSelect,
}: StudentRowProps): ReactElement {
  return (
    <ListRow
      title={formatStudentName(entry.student)}
      titleLines={2}
      trailing={hasMark(entry.grade) && <GradeScore {...entry} />}
      isCurrent={isCurrent}
      onPress={() => onSelect(index)}>
      <Row wrap gap="xs">
        <GradeBadges {...entry} />
      </Row>
    </ListRow>
  );
});

interface QueuePaneProps {
  activity: Activity;
  entries: QueueEntry[];
  currentIndex: number;
  filterChips: ReactNode;
  onSelect(index: number): void;
}

/** The students of the sequence, beside the one who is being graded. */
export function QueuePane({
  activity,
  entries,
  currentIndex,
  filterChips,
  onSelect,
}: QueuePaneProps): ReactElement {
  const { t } = useTranslation();
  const schoolClass = useRecord('classes', activity.classId);
  const { gradedCount = 0, studentCount = 0 } =
    useActivitySummary(activity.id) ?? {};
  const selectStudent = useStableCallback(onSelect);
  return (
    <WorkspaceScreen
      title={schoolClass?.name ?? t('students.title')}
      subtitle={t('activities.progress', { gradedCount, studentCount })}
      scroll={false}
      toolbar={filterChips}>
      <PaneList
        data={entries}
        currentIndex={currentIndex}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item, index }) => (
          <StudentRow
            entry={item}
            index={index}
            isCurrent={index === currentIndex}
            onSelect={selectStudent}
          />
        )}
      />
    </WorkspaceScreen>
  );
}
