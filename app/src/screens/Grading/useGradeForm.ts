import {
  buildGradeEdit,
  findConflicts,
  formatStudentName,
  gradeFieldsSchema,
  type Grade,
} from '@noticebook/domain';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useConfirm, useToast } from '@/components/ui';
import type { ValidatedForm } from '@/hooks/forms';
import type { QueueEntry } from '@/hooks/grades';
import { useCommand } from '@/hooks/workspace';
import { useFormatMark } from '../shared/GradeLabels';
import { useEditorForm } from '../shared/useEditorForm';

type GradeFormValues = z.input<typeof gradeFieldsSchema>;
type GradeFields = z.output<typeof gradeFieldsSchema>;
export type GradeForm = UseFormReturn<GradeFormValues, unknown, GradeFields>;

interface GradeEditor extends ValidatedForm<GradeFormValues, GradeFields> {
  /** Asks, then removes the saved score and ratings. Other unsaved input stays in the form. */
  clearGrade(): Promise<void>;
}

function buildFormValues(grade: Grade): GradeFormValues {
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
  onSaved: () => void,
): GradeEditor {
  const { grade, student } = entry;
  const name = formatStudentName(student);
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const formatMark = useFormatMark();
  const saveGrade = useCommand('saveGrade');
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

  function confirmOverwrite(): Promise<boolean> {
    const storedValues = [
      { label: t('grading.score'), value: formatMark(entry) },
      { label: t('grading.feedback'), value: grade.feedback },
    ].map(({ label, value }) =>
      t('grading.conflictValue', { label, value: value ?? t('grading.none') }),
    );
    return confirm({
      title: t('grading.conflictTitle'),
      message: [t('grading.conflictMessage'), ...storedValues].join('\n'),
      confirmLabel: t('grading.conflictConfirm'),
    });
  }

  async function saveFields(fields: GradeFields): Promise<void> {
    const loadedGrade = { ...grade, ...gradeFieldsSchema.parse(defaultValues) };
    // A pull may remove the activity's matrix while the form holds ratings.
    const ratings = entry.matrix ? fields.ratings : {};
    const edit = buildGradeEdit(
      { ...entry, grade: loadedGrade },
      { ...fields, ratings },
    );
    if (isEmpty(edit.was) && grade.newFilingIds.length === 0) return;
    // If the teacher declines, `saveGrade` refuses and the form shows the conflict.
    if (findConflicts(grade, edit).length > 0 && (await confirmOverwrite()))
      edit.was = mapValues(edit.was, (_, field) => [
        grade[field as keyof Grade],
      ]);
    await saveGrade({ ...edit, gradedAt: new Date().toISOString() });
    showToast({ message: t('grading.saved', { name }) });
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
    await saveGrade(
      buildGradeEdit(entry, { score: null, ratings: {}, feedback, excused }),
    );
    form.resetField('score', { defaultValue: '' });
    form.resetField('ratings', { defaultValue: {} });
    showToast({ message: t('grading.cleared') });
  }

  return { form, submit, formError, clearGrade };
}
