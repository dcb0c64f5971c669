import {
  formatStudentName,
  type Ratings,
  type Student,
} from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '@/components/forms';
import { Column, Row } from '@/components/layouts';
import { MatrixGrid } from '@/components/matrix';
import { Body } from '@/components/texts';
import { Avatar } from '@/components/ui';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import type { FilingForm } from './filingFormValues';

interface StudentFieldsProps {
  control: FilingForm['control'];
  student: Student;
  matrixId: string | null;
  /** Applies until the student is rated individually. */
  groupRatings: Ratings;
}

/** One student's own note and rating in a group's filing. */
export function StudentFields({
  control,
  student,
  matrixId,
  groupRatings,
}: StudentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const name = formatStudentName(student);
  const matrix = useRecord('matrices', matrixId);
  const { value: ratingsByMatrixId, onChange } = useController({
    control,
    name: `detailsByStudentId.${student.id}.ratingsByMatrixId`,
  }).field;
  return (
    <Column role="group" aria-label={t('filing.detailsOf', { name })} gap="sm">
      <Row>
        <Avatar name={name} seed={student.id} size="small" />
        <Body strong>{name}</Body>
      </Row>
      <FormTextField
        control={control}
        name={`detailsByStudentId.${student.id}.note`}
        label={t('filing.noteFor', { name })}
        hideLabel
        placeholder={t('filing.notePlaceholder')}
        multiline
        minLines={1}
      />
      {matrix && (
        <MatrixGrid
          matrix={matrix}
          ratings={ratingsByMatrixId?.[matrix.id] ?? groupRatings}
          onChange={ratings =>
            onChange({ ...ratingsByMatrixId, [matrix.id]: ratings })
          }
        />
      )}
    </Column>
  );
}
