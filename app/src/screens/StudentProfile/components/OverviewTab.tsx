import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Column } from '@/components/layouts';
import { useStudentOverview } from '@/hooks/profile';
import { useCompleteness } from '@/hooks/workspace';
import { useWindowLayout } from '@/themes';
import { RecordsLoading } from '@/screens/shared/layout/RecordsLoading';
import { ConsentNotice } from './ConsentNotice';
import { EvidenceCounts } from './EvidenceCounts';
import { GoalProgress } from './GoalProgress';
import { LatestFilings } from './LatestFilings';
import type { ProfileTabProps } from './profileTabProps';
import { ScoreAverage } from './ScoreAverage';
import { StudentDetails } from './StudentDetails';

const Columns = styled.View<{ $isWide: boolean }>`
  flex-direction: ${({ $isWide }) => ($isWide ? 'row' : 'column')};
  gap: ${({ theme }) => theme.space.xl}px;
`;

export function OverviewTab({
  student,
  classes,
  classId,
  onSelectTab,
  onEditClasses,
}: ProfileTabProps): ReactElement {
  const { isWide } = useWindowLayout();
  const overview = useStudentOverview(student.id);
  const isLoaded = useCompleteness() === 'all';
  return (
    <Columns $isWide={isWide}>
      <Column grow={isWide} gap="xl">
        {student.noPhotos && <ConsentNotice studentId={student.id} />}
        <StudentDetails
          student={student}
          classes={classes}
          onEditClasses={onEditClasses}
        />
        {isLoaded && (
          <>
            <EvidenceCounts counts={overview.evidenceCounts} />
            <ScoreAverage average={overview.averageScore} />
            <GoalProgress
              studentId={student.id}
              classId={classId}
              onShowAll={() => onSelectTab('goals')}
            />
          </>
        )}
      </Column>
      <Column grow={isWide}>
        {isLoaded ? (
          <LatestFilings
            overview={overview}
            onShowAll={() => onSelectTab('evidence')}
          />
        ) : (
          <RecordsLoading />
        )}
      </Column>
    </Columns>
  );
}
