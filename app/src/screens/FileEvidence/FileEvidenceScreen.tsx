import {
  filingFieldsSchema,
  formatStudentName,
  idSchema,
  LIMITS,
  type Evidence,
} from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '@/components/forms';
import { useToast } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useServices } from '@/hooks/session';
import { useStudentsWithClasses } from '@/hooks/students';
import { useCommand, useRecord } from '@/hooks/workspace';
import { EvidenceRow } from '../shared/EvidenceRow';
import type { FilingTarget } from '../shared/filingTarget';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { SaveFooter } from '../shared/SaveFooter';
import { StudentPicker } from '../shared/StudentPicker';
import { useEditorForm } from '../shared/useEditorForm';
import { WorkspaceScreen } from '../shared/WorkspaceScreen';

const filingFormSchema = filingFieldsSchema.pick({ caption: true }).extend({
  studentIds: z.array(idSchema).min(1).max(LIMITS.filingStudentCount),
});

function FileEvidenceForm({
  evidence,
  target,
}: {
  evidence: Evidence;
  target: FilingTarget;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { generateId } = useServices();
  const createFilings = useCommand('createFilings');

  const { form, submit, formError } = useEditorForm({
    schema: filingFormSchema,
    defaultValues: {
      studentIds: target.studentId ? [target.studentId] : [],
      caption: '',
    },
    save: ({ studentIds, caption }) =>
      createFilings({
        items: studentIds.map(studentId => ({
          id: generateId(),
          evidenceId: evidence.id,
          studentId,
          classId: target.classId,
          purpose: 'artifact',
          caption,
          createdAt: new Date().toISOString(),
        })),
      }),
    onSaved: closeWithToast,
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'studentIds',
  });
  const [firstSelection] = useStudentsWithClasses(field.value);

  function closeWithToast(): void {
    const name = firstSelection
      ? formatStudentName(firstSelection.student)
      : '';
    showToast({
      message: t('filing.filed', { count: field.value.length, name }),
    });
    navigation.goBack();
  }

  const studentsError =
    fieldState.error?.type === 'too_small'
      ? t('filing.noStudents')
      : fieldState.error?.message;
  return (
    <WorkspaceScreen
      width="form"
      title={t('filing.title')}
      footer={<SaveFooter onSave={submit} error={formError} />}>
      <EvidenceRow evidence={evidence} />
      <StudentPicker
        selectedIds={field.value}
        onChange={field.onChange}
        initialClassId={target.classId ?? firstSelection?.classes[0]?.id}
        error={studentsError}
      />
      <FormTextField
        control={form.control}
        name="caption"
        label={t('filing.caption')}
        optional
        multiline
        minLines={2}
      />
    </WorkspaceScreen>
  );
}

export function FileEvidenceScreen({
  route,
}: StaticScreenProps<FilingTarget & { evidenceId: string }>): ReactElement {
  const { t } = useTranslation();
  const { evidenceId, ...target } = route.params;
  const evidence = useRecord('evidence', evidenceId);
  if (!evidence) return <MissingRecordScreen title={t('filing.title')} />;
  return <FileEvidenceForm evidence={evidence} target={target} />;
}
