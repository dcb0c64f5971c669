import {
  formatStudentName,
  isSearchableQuery,
  type Student,
} from '@noticebook/domain';
import countBy from 'lodash/countBy';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layouts';
import { Caption } from '@/components/texts';
import {
  Chip,
  ChipRow,
  FieldError,
  SearchField,
  TabBar,
} from '@/components/ui';
import { useActiveClasses } from '@/hooks/classes';
import {
  useRoster,
  useStudentSearch,
  useStudentsWithClasses,
  type StudentWithClasses,
} from '@/hooks/students';
import { useClassLabel } from './useClassLabel';

const MAX_MATCH_COUNT = 24;

interface StudentPickerProps {
  selectedIds: string[];
  onChange(studentIds: string[]): void;
  /** The class whose students are offered first. */
  initialClassId?: string;
  error?: string;
}

interface StudentOption {
  student: Student;
  label: string;
}

/** Picks students by tapping their names, from one class at a time or from a search across all classes. */
export function StudentPicker({
  selectedIds,
  onChange,
  initialClassId,
  error,
}: StudentPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatClassLabel = useClassLabel();
  const classes = useActiveClasses();
  const [chosenClassId, setChosenClassId] = useState(initialClassId);
  const [query, setQuery] = useState('');
  const classId = chosenClassId ?? classes[0]?.id;
  const roster = useRoster(classId);
  const matches = useStudentSearch(query);
  const selectedStudents = useStudentsWithClasses(selectedIds);
  const isSearching = isSearchableQuery(query);

  function buildOptionWithClasses({
    student,
    classes: studentClasses,
  }: StudentWithClasses): StudentOption {
    return {
      student,
      label: `${formatStudentName(student)} · ${formatClassLabel(studentClasses)}`,
    };
  }

  const listedOptions = isSearching
    ? matches.slice(0, MAX_MATCH_COUNT).map(buildOptionWithClasses)
    : roster.map(student => ({ student, label: formatStudentName(student) }));
  // A selected student always stays visible, so that nothing is filed to someone unseen.
  const unlistedOptions = selectedStudents
    .filter(
      ({ student }) =>
        !listedOptions.some(option => option.student.id === student.id),
    )
    .map(buildOptionWithClasses);
  const options = [...unlistedOptions, ...listedOptions];
  const countByLabel = countBy(options, option => option.label);

  return (
    <Section
      title={
        selectedIds.length > 0
          ? t('students.pickerTitleWithCount', { count: selectedIds.length })
          : t('students.title')
      }>
      <SearchField
        label={t('students.searchAllClasses')}
        placeholder={t('students.searchAllClasses')}
        value={query}
        onChangeText={setQuery}
      />
      {!isSearching && classId && classes.length > 1 ? (
        <TabBar
          label={t('students.classTabs')}
          tabs={classes.map(({ id, name }) => ({ value: id, label: name }))}
          value={classId}
          onChange={setChosenClassId}
        />
      ) : null}
      {error ? <FieldError message={error} /> : null}
      <ChipRow label={t('students.title')}>
        {options.map(({ student, label }) => (
          <Chip
            key={student.id}
            role="checkbox"
            label={
              countByLabel[label] !== 1 && student.externalId
                ? `${label} · ${student.externalId}`
                : label
            }
            selected={selectedIds.includes(student.id)}
            onPress={() => onChange(xor(selectedIds, [student.id]))}
          />
        ))}
      </ChipRow>
      {listedOptions.length === 0 && (
        <Caption>
          {isSearching ? t('students.noMatches') : t('students.noneToPick')}
        </Caption>
      )}
      {isSearching && matches.length > MAX_MATCH_COUNT && (
        <Caption>{t('students.moreMatches')}</Caption>
      )}
    </Section>
  );
}
