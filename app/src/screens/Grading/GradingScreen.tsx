import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ListDetail } from '@/components/layouts';
import { DescriptorVisibilityProvider } from '@/components/matrix';
import { useGradingQueue, type QueueFilter } from '@/hooks/assessment/grades';
import { useStackNavigation } from '@/hooks/navigation';
import { useHasAllRecords } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { QueueFilterChips } from '@/screens/shared/assessment/QueueFilterChips';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { QueuePane } from './components/QueuePane';
import {
  StudentGrading,
  type StudentGradingHandle,
} from './components/StudentGrading';
import { useGradeSaver } from './useGradeSaver';
import { useStudentSequence } from './useStudentSequence';

type GradingParams = {
  activityId: string;
  studentId: string;
  /** The part of the queue that "Save and next" goes through. */
  filter?: QueueFilter;
};

function GradingSequence({
  activityId,
  studentId,
  filter = 'all',
}: GradingParams): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queue = useGradingQueue(activityId);
  const saver = useGradeSaver(undoneStudentId => {
    if (navigation.isFocused())
      navigation.setParams({ studentId: undoneStudentId });
  });
  const gradingRef = useRef<StudentGradingHandle>(null);
  const entries = useStudentSequence(queue, filter, studentId);
  const index = entries.findIndex(({ student }) => student.id === studentId);
  const entry = entries[index];
  if (!entry) return <MissingRecordScreen title={t('grading.title')} />;

  return (
    <DescriptorVisibilityProvider>
      <ListDetail
        list={
          <QueuePane
            activity={entry.activity}
            entries={entries}
            currentIndex={index}
            filterChips={<QueueFilterChips queue={queue} filter={filter} />}
            onSelect={nextIndex =>
              void gradingRef.current?.selectStudent(nextIndex)
            }
          />
        }
        detail={
          <StudentGrading
            // The key gives each student a new form, so no input carries over.
            key={entry.grade.id}
            ref={gradingRef}
            entry={entry}
            saver={saver}
            hasAnyEvidence={queue.some(({ filings }) => filings.length > 0)}
            index={index}
            count={entries.length}
            onSelect={nextIndex =>
              navigation.setParams({
                studentId: entries[nextIndex]?.student.id,
              })
            }
          />
        }
      />
    </DescriptorVisibilityProvider>
  );
}

export function GradingScreen({
  route: { params },
}: StaticScreenProps<GradingParams>): ReactElement {
  const { t } = useTranslation();
  // Before the grades have loaded, a saved mark would open as a blank form.
  const isLoaded = useHasAllRecords();
  if (!isLoaded) return <MissingRecordScreen title={t('grading.title')} />;
  return <GradingSequence key={params.activityId} {...params} />;
}
