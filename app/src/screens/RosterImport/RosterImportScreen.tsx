import { parseRosterText, type SchoolClass } from '@noticebook/domain';
import {
  usePreventRemove,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useFormRecovery } from '@/hooks/forms/formRecovery';
import { useStackNavigation } from '@/hooks/navigation';
import { useDescribeRosterError } from '@/hooks/students/rosters';
import { useUnloadWarning } from '@/hooks/platform/unloadWarning';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import type { RosterSource } from '@/services/rosters/rosterFile';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { useConfirmDiscard } from '@/screens/shared/editors/useConfirmDiscard';
import { PreviewStep } from './components/PreviewStep';
import { SourceStep } from './components/SourceStep';
import type { Destination } from './useRosterPlan';

/** From Android's Back and the iOS swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function RosterImport({
  schoolClass,
}: {
  schoolClass?: SchoolClass;
}): ReactElement {
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  const describeError = useDescribeRosterError();
  const form = useForm({ defaultValues: { text: '' } });
  const [source, setSource] = useState<RosterSource>();
  const isFinishedRef = useRef(false);

  useFormRecovery(form);
  const hasInput = form.formState.isDirty || source !== undefined;
  useUnloadWarning(hasInput);
  usePreventRemove(hasInput, async ({ data: { action } }) => {
    if (source && BACK_ACTION_TYPES.includes(action.type)) setSource(undefined);
    else if (isFinishedRef.current || (await confirmDiscard()))
      navigation.dispatch(action);
  });

  function previewText({ text }: { text: string }): void {
    try {
      setSource({ tables: parseRosterText(text) });
    } catch (error) {
      form.setError('root', { message: describeError(error) });
    }
  }

  function showImportedStudents(destination: Destination): void {
    isFinishedRef.current = true;
    if (!schoolClass || destination === 'listedClasses')
      navigation.popTo('Dashboard');
    else navigation.popTo('Class', { classId: schoolClass.id });
  }

  return source ? (
    <PreviewStep
      schoolClass={schoolClass}
      source={source}
      onBack={() => setSource(undefined)}
      onImported={showImportedStudents}
    />
  ) : (
    <SourceStep
      schoolClass={schoolClass}
      control={form.control}
      textError={form.formState.errors.root?.message}
      onPreviewText={form.handleSubmit(previewText)}
      onReadFile={setSource}
    />
  );
}

/** Imports a pasted list or a file into the class that `classId` names, or into the list's own classes. */
export function RosterImportScreen({
  route,
}: StaticScreenProps<{ classId: string }>): ReactElement {
  const { t } = useTranslation();
  const schoolClass = useRecord('classes', route.params.classId);
  if (!schoolClass) return <MissingRecordScreen title={t('rosters.title')} />;
  return <RosterImport schoolClass={schoolClass} />;
}

/** Imports a pasted list or a file without an open class, and creates the classes that are missing. */
export function ClassesImportScreen(): ReactElement {
  return <RosterImport />;
}
