import {
  formatStudentName,
  isSearchableQuery,
  type Student,
} from '@noticebook/domain';
import countBy from 'lodash/countBy';
import unionBy from 'lodash/unionBy';
import xor from 'lodash/xor';
import { memo, useState, type ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Caption } from '@/components/texts';
import {
  Chip,
  ChipRow,
  FieldError,
  Icon,
  SearchField,
  TabBar,
  useFieldDescription,
} from '@/components/ui';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { useActiveClasses } from '@/hooks/classes/classes';
import {
  useRoster,
  useStudentSearch,
  useStudentsWithClasses,
  type StudentWithClasses,
} from '@/hooks/students/students';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useClassLabel } from '../classes/useClassLabel';

const MAX_MATCH_COUNT = 24;

interface StudentPickerProps {
  selectedIds: string[];
  onChange(studentIds: string[]): void;
  /** The class whose students are offered first. */
  initialClassId?: string;
  onClassChange?: (classId: string) => void;
  /** A tap replaces the selection. */
  single?: boolean;
  /** Once someone is selected, lists only the selection until the teacher asks for more. */
  collapsible?: boolean;
  /** Called when the first character is typed into the search field. */
  onSearchStart?: () => void;
  /** Adds a chip that creates a student in the listed class, or the first class if `classId` is undefined. */
  onCreate?: (classId: string | undefined) => void;
  error?: string;
}

interface StudentOption {
  student: Student;
  label: string;
}

interface StudentChipProps {
  student: Student;
  name: string;
  role: 'radio' | 'checkbox';
  selected: boolean;
  onToggle(studentId: string): void;
}

/** Memoized, so that a tap renders one chip instead of the whole class. */
const StudentChip = memo(function StudentChip({
  student: { id, noPhotos },
  name,
  onToggle,
  ...chipProps
}: StudentChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      {...chipProps}
      label={name}
      aria-label={noPhotos ? t('consent.restrictedName', { name }) : name}
      trailingIcon={noPhotos ? 'no-photography' : undefined}
      onPress={() => onToggle(id)}
    />
  );
});

/** Picks students by tapping their names, from one class at a time or from a search across all classes. */
export function StudentPicker({
  selectedIds,
  onChange,
  initialClassId,
  onClassChange,
  single = false,
  collapsible = false,
  onSearchStart,
  onCreate,
  error,
}: StudentPickerProps): ReactElement {
  const { t } = useTranslation();
  const [errorId, errorProps] = useFieldDescription({ error });
  const formatClassLabel = useClassLabel();
  const activeClasses = useActiveClasses();
  // The initial class may be archived.
  const initialClass = useRecord('classes', initialClassId);
  const classes = unionBy(
    activeClasses,
    initialClass ? [initialClass] : [],
    'id',
  );
  const [chosenClassId, setChosenClassId] = useState<string>();
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const classId = chosenClassId ?? initialClass?.id ?? classes[0]?.id;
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

  function changeQuery(text: string): void {
    if (query === '') onSearchStart?.();
    setQuery(text);
  }

  function changeClass(id: string): void {
    setChosenClassId(id);
    onClassChange?.(id);
  }

  const toggleStudent = useStableCallback((id: string) => {
    // From the first tap on, a new `initialClassId` no longer switches the roster.
    setChosenClassId(classId);
    onChange(single ? [id] : xor(selectedIds, [id]));
    if (single) setIsExpanded(false);
  });

  function buildOption(student: Student): StudentOption {
    return { student, label: formatStudentName(student) };
  }

  function renderChips(options: StudentOption[]): ReactElement[] {
    const countByLabel = countBy(options, option => option.label);
    return options.map(({ student, label }) => {
      const name =
        countByLabel[label] !== 1 && student.externalId
          ? `${label} · ${student.externalId}`
          : label;
      return (
        <StudentChip
          key={student.id}
          student={student}
          name={name}
          role={single ? 'radio' : 'checkbox'}
          selected={selectedIds.includes(student.id)}
          onToggle={toggleStudent}
        />
      );
    });
  }

  if (collapsible && !isExpanded && !error && selectedStudents.length > 0) {
    return (
      <ChipRow label={t('students.title')}>
        {renderChips(
          selectedStudents.map(({ student }) => buildOption(student)),
        )}
        <Chip
          icon={single ? 'swap-horiz' : 'add'}
          label={single ? t('filing.changeStudent') : t('filing.addStudents')}
          onPress={() => setIsExpanded(true)}
        />
      </ChipRow>
    );
  }

  const listedOptions = isSearching
    ? matches.slice(0, MAX_MATCH_COUNT).map(buildOptionWithClasses)
    : roster.map(buildOption);
  // A selected student always stays visible, so that nothing is filed to someone unseen.
  const unlistedOptions = selectedStudents
    .filter(
      ({ student }) =>
        !listedOptions.some(option => option.student.id === student.id),
    )
    .map(({ student }) => buildOption(student));
  const visibleOptions = [...unlistedOptions, ...listedOptions];

  return (
    <Column gap="sm">
      <SearchField
        label={t('students.searchAllClasses')}
        value={query}
        onChangeText={changeQuery}
      />
      {!isSearching && classId && classes.length > 1 ? (
        <TabBar
          label={t('students.classTabs')}
          tabs={classes.map(schoolClass => ({
            value: schoolClass.id,
            label: formatClassLabel([schoolClass]),
          }))}
          value={classId}
          onChange={changeClass}
        />
      ) : null}
      <FieldError id={errorId} message={error} />
      {listedOptions.length === 0 && (
        <Caption>
          {isSearching ? t('students.noMatches') : t('students.noneToPick')}
        </Caption>
      )}
      <ChipRow {...errorProps} label={t('students.title')}>
        {renderChips(visibleOptions)}
        {onCreate && !isSearching && (
          <Chip
            icon="add"
            label={classId ? t('students.new') : t('classes.create')}
            onPress={() => onCreate(classId)}
          />
        )}
      </ChipRow>
      {visibleOptions.some(({ student }) => student.noPhotos) && (
        <Row aria-hidden gap="xs">
          <Icon name="no-photography" size={16} tone="secondary" />
          <Caption>{t('consent.noPhotos')}</Caption>
        </Row>
      )}
      {isSearching && matches.length > MAX_MATCH_COUNT && (
        <Caption>{t('students.moreMatches')}</Caption>
      )}
    </Column>
  );
}
