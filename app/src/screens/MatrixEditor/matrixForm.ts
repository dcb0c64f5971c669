import { matrixFieldsSchema, type Criterion } from '@noticebook/domain';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

function omitBlankDescriptors({
  id,
  label,
  descriptors,
}: Criterion): Criterion {
  const filledDescriptors = pickBy(descriptors, Boolean);
  return isEmpty(filledDescriptors)
    ? { id, label }
    : { id, label, descriptors: filledDescriptors };
}

export const matrixFormSchema = matrixFieldsSchema
  .omit({ archived: true })
  .transform(fields => ({
    ...fields,
    criteria: fields.criteria.map(omitBlankDescriptors),
  }));

type MatrixFormValues = z.input<typeof matrixFormSchema>;
export type MatrixFields = z.output<typeof matrixFormSchema>;
export type MatrixForm = UseFormReturn<MatrixFormValues, unknown, MatrixFields>;

export function buildFormValues({
  name,
  criteria,
  levels,
}: MatrixFields): MatrixFormValues {
  return {
    name,
    criteria: criteria.map(criterion => ({ descriptors: {}, ...criterion })),
    levels: levels.map(level => ({ ...level, points: String(level.points) })),
  };
}

/** Removes the criteria that were added in this form and left blank, unless none would remain. */
export function removeUnusedCriteria(form: MatrixForm): void {
  const initialIds = form.formState.defaultValues?.criteria?.map(
    criterion => criterion?.id,
  );
  const criteria = form.getValues('criteria');
  const usedCriteria = criteria.filter(
    ({ id, label, descriptors }) =>
      label.trim() !== '' || !isEmpty(descriptors) || initialIds?.includes(id),
  );
  if (usedCriteria.length > 0 && usedCriteria.length < criteria.length)
    form.setValue('criteria', usedCriteria);
}
