import type { Student } from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { Section, SectionedList } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { Button } from '@/components/ui';
import {
  useDeletionPreview,
  type RetainedItem,
} from '@/hooks/students/studentDeletion';
import { useHasAllRecords, useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { DeletionSummary } from './components/DeletionSummary';
import { RetainedEvidenceCard } from './components/RetainedEvidenceCard';
import { RetainedTextCard } from './components/RetainedTextCard';
import { useDeleteStudent } from './useDeleteStudent';

const SECTION_TYPES = [
  'groupEvidence',
  'formerEvidence',
  'note',
  'caption',
  'text',
] as const;

function StudentDeletion({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const deleteStudent = useDeleteStudent(student);
  const { counts, countedIds, retainedItems, isScanning } =
    useDeletionPreview(student);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedItems = retainedItems.filter(({ id }) =>
    selectedIds.includes(id),
  );
  const sections = SECTION_TYPES.map(type => ({
    key: type,
    heading: (
      <Section title={t(`studentDeletion.sections.${type}.title`)}>
        <Caption>{t(`studentDeletion.sections.${type}.hint`)}</Caption>
      </Section>
    ),
    items: retainedItems.filter(item => item.type === type),
  }));

  function renderItem(item: RetainedItem): ReactElement {
    const selection = {
      isSelected: selectedIds.includes(item.id),
      onToggle: () => setSelectedIds(ids => xor(ids, [item.id])),
    };
    return item.type === 'text' ? (
      <RetainedTextCard item={item} {...selection} />
    ) : (
      <RetainedEvidenceCard item={item} {...selection} />
    );
  }

  return (
    <WorkspaceScreen
      width="form"
      title={t('studentDeletion.title')}
      recordIds={[student.id]}
      scroll={false}
      footer={
        <>
          {isScanning && (
            <Caption align="center">{t('studentDeletion.scanning')}</Caption>
          )}
          <Button
            variant="destructive"
            label={t('studentDeletion.title')}
            loading={isScanning}
            onPress={() => deleteStudent(countedIds, selectedItems)}
          />
        </>
      }>
      <SectionedList
        header={<DeletionSummary student={student} counts={counts} />}
        sections={sections}
        keyExtractor={item => item.id}
        renderItem={renderItem}
      />
    </WorkspaceScreen>
  );
}

export function StudentDeletionScreen({
  route,
}: StaticScreenProps<{ studentId: string }>): ReactElement {
  const { t } = useTranslation();
  const student = useRecord('students', route.params.studentId);
  // Before the history has loaded, the counts would be too low.
  const isLoaded = useHasAllRecords();
  if (!student || !isLoaded)
    return <MissingRecordScreen title={t('studentDeletion.title')} />;
  return <StudentDeletion key={student.id} student={student} />;
}
