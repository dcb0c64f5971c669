import {
  findStudentAdditions,
  formatStudentName,
  type AssignedEntry,
  type RosterStudent,
  type RowProblemCode,
  type RowReport,
  type SkipCode,
  type Student,
} from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Body, Caption, joinDetails } from '@/components/texts';
import {
  Avatar,
  Badge,
  Card,
  ChipGroup,
  ListRow,
  StatusDisc,
} from '@/components/ui';
import { useStudentsWithClasses } from '@/hooks/students/students';
import { useTranslation } from '@/locales/useTranslation';
import { useClassLabel } from '@/screens/shared/classes/useClassLabel';
import type { Question } from '../useRosterPlan';

function formatDetails({
  externalId,
  email,
  classNames = [],
}: RosterStudent & { classNames?: string[] }): string {
  return joinDetails([externalId, email, ...classNames]);
}

interface NewRowProps {
  entry: AssignedEntry;
  isIncluded: boolean;
  onToggle(): void;
}

export function NewRow({
  entry,
  isIncluded,
  onToggle,
}: NewRowProps): ReactElement {
  const name = formatStudentName(entry);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={formatDetails(entry)}
      checked={isIncluded}
      onPress={onToggle}
    />
  );
}

export function ExistingRow({
  entry,
  student,
}: {
  entry: AssignedEntry;
  student: Student;
}): ReactElement {
  const { t } = useTranslation();
  const name = formatStudentName(student);
  const additions = findStudentAdditions(entry, student);
  return (
    <ListRow
      leading={<Avatar name={name} seed={student.id} />}
      title={name}
      subtitle={formatDetails(student)}>
      <Row wrap gap="xs">
        {additions?.targets.map(target => (
          <Badge
            key={target.name}
            tone="success"
            label={t('rosters.joins', { name: target.name })}
          />
        ))}
        {additions?.externalId ? (
          <Badge tone="info" label={t('rosters.gainsId')} />
        ) : null}
        {additions?.email ? (
          <Badge tone="info" label={t('rosters.gainsEmail')} />
        ) : null}
        {!additions && <Badge label={t('rosters.unchanged')} />}
      </Row>
    </ListRow>
  );
}

interface QuestionRowProps {
  question: Question;
  onAnswer(isSameChild: boolean): void;
}

export function QuestionRow({
  question: { entry, student, sharedField, isSameChild },
  onAnswer,
}: QuestionRowProps): ReactElement {
  const { t } = useTranslation();
  const formatClassLabel = useClassLabel();
  const classes = useStudentsWithClasses([student.id])[0]?.classes ?? [];
  const name = formatStudentName(entry);
  const details = formatDetails(entry);
  return (
    <Card padding="md" gap="sm">
      <Row gap="md">
        <StatusDisc icon="help-outline" tone="warning" />
        <Column grow gap="none">
          <Body strong>{name}</Body>
          {details ? <Caption>{details}</Caption> : null}
        </Column>
      </Row>
      <Caption tone="body">
        {t(`rosters.questions.${sharedField}`, {
          name: formatStudentName(student),
          details: formatDetails({
            ...student,
            classNames: [formatClassLabel(classes)],
          }),
        })}
      </Caption>
      <ChipGroup
        label={t('rosters.questionLabel', { name, row: entry.row })}
        hideLabel
        options={[
          { value: 'same', label: t('rosters.sameChild') },
          { value: 'other', label: t('rosters.otherChild') },
        ]}
        value={isSameChild ? 'same' : 'other'}
        onChange={answer => onAnswer(answer === 'same')}
      />
    </Card>
  );
}

interface ReportRowProps {
  report: RowReport<RowProblemCode | SkipCode>;
  isProblem: boolean;
}

export function ReportRow({
  report: { code, row, text, value, otherRow },
  isProblem,
}: ReportRowProps): ReactElement {
  const { t } = useTranslation();
  const reason = t(`rosters.reasons.${code}`, { value, otherRow });
  return (
    <ListRow
      leading={
        isProblem ? (
          <StatusDisc icon="error-outline" tone="error" />
        ) : (
          <StatusDisc icon="remove" tone="neutral" />
        )
      }
      title={text || t('rosters.row', { row })}
      titleLines={2}
      subtitle={text ? t('rosters.rowReason', { row, reason }) : reason}
    />
  );
}
