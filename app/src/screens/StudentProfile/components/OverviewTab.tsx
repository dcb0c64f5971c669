import type { ReactElement } from 'react';
import { BelowFold, SideBySide } from '@/components/layouts';
import { useStudentOverview } from '@/hooks/students/profile';
import { useHasAllRecords } from '@/hooks/workspace';
import { useWindowLayout } from '@/themes';
import { RecordsLoading } from '@/screens/shared/layout/RecordsLoading';
import { ConsentNotice } from './ConsentNotice';
import { EvidenceCounts } from './EvidenceCounts';
import { GoalProgress } from './GoalProgress';
import { LatestFilings } from './LatestFilings';
import type { ProfileTabProps } from './profileTabProps';
import { ScoreAverage } from './ScoreAverage';
import { StudentDetails } from './StudentDetails';

export function OverviewTab({
  student,
  classes,
  classId,
  onSelectTab,
  onEditClasses,
}: ProfileTabProps): ReactElement {
  const { hasTwoPanes, isWide } = useWindowLayout();
  const overview = useStudentOverview(student.id);
  const isLoaded = useHasAllRecords();
  return (
    <SideBySide
      isSideBySide={isWide && hasTwoPanes}
      aside={
        <>
          {student.noPhotos && <ConsentNotice studentId={student.id} />}
          <StudentDetails
            student={student}
            classes={classes}
            onEditClasses={onEditClasses}
          />
          {isLoaded && (
            <>
              <GoalProgress
                studentId={student.id}
                classId={classId}
                onShowAll={() => onSelectTab('goals')}
              />
              <EvidenceCounts
                counts={overview.evidenceCounts}
                trialCount={overview.trialCount}
              />
              <ScoreAverage average={overview.averageScore} />
            </>
          )}
        </>
      }>
      {isLoaded ? (
        <BelowFold>
          <LatestFilings
            overview={overview}
            onShowAll={() => onSelectTab('evidence')}
          />
        </BelowFold>
      ) : (
        <RecordsLoading />
      )}
    </SideBySide>
  );
}
