import {
  buildGradeEdit,
  formatStudentName,
  gradeFieldsSchema,
  pickKnownRatings,
  type Grade,
} from '@noticebook/domain';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useConfirm } from '@/components/ui';
import type { ValidatedForm } from '@/hooks/forms/forms';
import type { QueueEntry } from '@/hooks/assessment/grades';
import { useTranslation } from '@/locales/useTranslation';
import { useFormatMark } from '@/screens/shared/assessment/GradeLabels';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import type { GradeSaver } from './useGradeSaver';

const NO_BREAK_SPACE = '\u00A0';

type GradeFormValues = z.input<typeof gradeFieldsSchema>;
type GradeFields = z.output<typeof gradeFieldsSchema>;
export type GradeForm = UseFormReturn<GradeFormValues, unknown, GradeFields>;

export interface GradeEditor extends ValidatedForm<
  GradeFormValues,
  GradeFields
> {
  /** Asks, then removes the saved score and ratings. Other unsaved input stays in the form. */
  clearGrade(): Promise<void>;
}

function buildFormValues(grade: GradeFields): GradeFormValues {
  return {
    score: String(grade.score ?? ''),
    feedback: grade.feedback ?? '',
    ratings: grade.ratings,
    excused: grade.excused,
  };
}

export function setScore(form: GradeForm, score: number | null): void {
  form.setValue('score', String(score ?? ''), { shouldDirty: true });
  form.clearErrors('score');
}

/** The form for one student's grade. Submitting it unchanged writes nothing, except to dismiss "New evidence". */
export function useGradeForm(
  entry: QueueEntry,
  { saveWithUndo }: GradeSaver,
  onSaved: () => void,
): GradeEditor {
  const { grade, student } = entry;
  const name = formatStudentName(student);
  const { t } = useTranslation();
  const confirm = useConfirm();
  const formatMark = useFormatMark();
  const { form, submit, formError } = useEditorForm({
    schema: gradeFieldsSchema,
    defaultValues: buildFormValues(grade),
    save: saveFields,
    onSaved,
  });
  const { isDirty, defaultValues } = form.formState;

  // An untouched form follows the stored grade, which a pull or a resolved conflict may change.
  useEffect(() => {
    const storedValues = buildFormValues(grade);
    if (!isDirty && !isEqual(storedValues, defaultValues))
      form.reset(storedValues);
  }, [form, grade, isDirty, defaultValues]);

  function describeSave(savedGrade: Grade): string {
    if (savedGrade.excused) return t('grading.savedExcused', { name });
    const mark = formatMark({ ...entry, grade: savedGrade });
    return mark === undefined
      ? t('grading.saved', { name })
      : t('grading.savedWithMark', {
          name,
          mark: mark.replaceAll(' ', NO_BREAK_SPACE),
        });
  }

  async function saveFields(fields: GradeFields): Promise<void> {
    const loadedGrade = { ...grade, ...gradeFieldsSchema.parse(defaultValues) };
    // A pull may change or remove the activity's matrix while the form holds ratings.
    const ratings = entry.matrix
      ? pickKnownRatings(entry.matrix, fields.ratings)
      : {};
    const edit = buildGradeEdit(
      { ...entry, grade: loadedGrade },
      { ...fields, ratings },
    );
    if (isEmpty(edit.was) && grade.newFilingIds.length === 0) return;
    await saveWithUndo({
      context: entry,
      edit: { ...edit, gradedAt: new Date().toISOString() },
      describeResult: describeSave,
    });
  }

  function resetMarkFields({ score, ratings }: GradeFormValues): void {
    form.resetField('score', { defaultValue: score });
    form.resetField('ratings', { defaultValue: ratings });
  }

  async function clearGrade(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('grading.clearTitle', { name }),
      message: t('grading.clearMessage'),
      confirmLabel: t('grading.clearConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { feedback, excused } = grade;
    const clearedFields = { score: null, ratings: {}, feedback, excused };
    await saveWithUndo({
      context: entry,
      edit: buildGradeEdit(entry, clearedFields),
      describeResult: () => t('grading.cleared'),
      onUndone: () => resetMarkFields(buildFormValues(grade)),
    });
    resetMarkFields(buildFormValues(clearedFields));
  }

  return { form, submit, formError, clearGrade };
}
