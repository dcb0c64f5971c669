import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DescriptorVisibilityProvider } from '@/components/matrix';
import { filterQueue, useGradingQueue, type QueueFilter } from '@/hooks/grades';
import { useStackNavigation } from '@/hooks/navigation';
import { useCompleteness } from '@/hooks/workspace';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { StudentGrading } from './components/StudentGrading';
import { useGradeSaver } from './useGradeSaver';

type GradingParams = {
  activityId: string;
  studentId: string;
  /** The part of the queue that "Save and next" goes through. */
  filter?: QueueFilter;
};

function GradingSequence({
  activityId,
  studentId,
  filter,
}: GradingParams): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queue = useGradingQueue(activityId);
  const saver = useGradeSaver(undoneStudentId => {
    if (navigation.isFocused())
      navigation.setParams({ studentId: undoneStudentId });
  });
  // Fixed on opening, so that a student who has just been graded stays in the sequence.
  const [studentIds] = useState(
    () =>
      new Set([
        studentId,
        ...filterQueue(queue, filter).map(({ student }) => student.id),
      ]),
  );
  const entries = queue.filter(
    ({ student }) => student.id === studentId || studentIds.has(student.id),
  );
  const index = entries.findIndex(({ student }) => student.id === studentId);
  const entry = entries[index];
  if (!entry) return <MissingRecordScreen title={t('grading.title')} />;

  return (
    <DescriptorVisibilityProvider>
      {/* The key gives each student a new form, so no input carries over. */}
      <StudentGrading
        key={entry.grade.id}
        entry={entry}
        saver={saver}
        index={index}
        count={entries.length}
        onSelect={nextIndex =>
          navigation.setParams({ studentId: entries[nextIndex]?.student.id })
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
  const isLoaded = useCompleteness() === 'all';
  if (!isLoaded) return <MissingRecordScreen title={t('grading.title')} />;
  return <GradingSequence key={params.activityId} {...params} />;
}
