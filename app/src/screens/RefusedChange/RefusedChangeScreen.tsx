import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { Button, Notice, useToast } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useProblemCommands } from '@/hooks/problems';
import { useSyncProblem } from '@/hooks/sync';
import { useTranslation } from '@/locales/useTranslation';
import type { SyncProblem } from '@/services/store/problems';
import type { FieldValues } from '../shared/changes/changeFields';
import { SettledChangeScreen } from '../shared/changes/SettledChangeScreen';
import { useConflicts } from '../shared/changes/useConflicts';
import { useDiscardProblem } from '../shared/changes/useDiscardProblem';
import { useProblemText } from '../shared/changes/useProblemText';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import {
  buildDefaultValues,
  createChangeFormSchema,
  listPickedFields,
  listTypedFields,
} from './changeForm';
import { ConflictChoices } from './components/ConflictChoices';
import { DependentChanges } from './components/DependentChanges';
import { PickedFields } from './components/PickedFields';
import { TypedFieldInput } from './components/TypedFieldInput';

function RefusedChangeForm({
  problem,
}: {
  problem: SyncProblem;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { retry, saveCorrection } = useProblemCommands(problem);
  const { title, reason } = useProblemText(problem);
  const conflicts = useConflicts(problem);

  const { call } = problem.entry;
  const conflictingFields = conflicts.map(({ field }) => field);
  const typedFields = listTypedFields(call).filter(
    ({ field }) => !conflictingFields.includes(field),
  );
  const pickedFields = listPickedFields(call).filter(
    field => !conflictingFields.includes(field),
  );

  const { form, submit, formError, allowLeaving } = useEditorForm({
    schema: createChangeFormSchema(call, conflictingFields),
    defaultValues: buildDefaultValues(call),
    save: requeueChange,
    onSaved() {
      showToast({ message: t('changes.queued') });
      navigation.goBack();
    },
  });
  const isUnchanged = !form.formState.isDirty && conflicts.length === 0;

  function requeueChange(input: FieldValues): Promise<void> {
    return isUnchanged
      ? retry()
      : saveCorrection(input, form.getValues().choices);
  }

  const discardProblem = useDiscardProblem(problem, () => {
    allowLeaving();
    navigation.goBack();
  });
  // The unanswered question may be scrolled out of view.
  const footerError = form.formState.errors.choices
    ? t('changes.choicesMissing')
    : formError;

  return (
    <WorkspaceScreen
      showsProblems
      width="form"
      title={t('changes.title')}
      footer={
        <>
          {footerError ? <Notice tone="error" message={footerError} /> : null}
          <Button
            label={t(isUnchanged ? 'common.retry' : 'common.save')}
            onPress={submit}
          />
        </>
      }>
      <Notice tone="error" title={title} message={reason} />
      {conflicts.map(conflict => (
        <ConflictChoices
          key={conflict.field}
          control={form.control}
          conflict={conflict}
        />
      ))}
      {typedFields.length + pickedFields.length > 0 && (
        <Section
          gap="md"
          title={t(
            conflicts.length > 0 ? 'changes.keptContent' : 'changes.content',
          )}>
          {typedFields.map(typedField => (
            <TypedFieldInput
              key={typedField.name}
              control={form.control}
              typedField={typedField}
            />
          ))}
          {pickedFields.length > 0 && (
            <PickedFields call={call} fields={pickedFields} />
          )}
        </Section>
      )}
      <DependentChanges problem={problem} />
      <Button
        variant="destructiveTertiary"
        icon="delete-outline"
        label={t('changes.discard')}
        onPress={discardProblem}
      />
    </WorkspaceScreen>
  );
}

/** Corrects any set-aside entry. The form comes from the entry's input, so it needs no record and no code per command. */
export function RefusedChangeScreen({
  route,
}: StaticScreenProps<{ entryId: string }>): ReactElement {
  const problem = useSyncProblem(route.params.entryId);
  if (!problem) return <SettledChangeScreen />;
  return (
    <RefusedChangeForm key={problem.entry.idempotencyKey} problem={problem} />
  );
}
