import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { SideBySide } from '@/components/layouts';
import {
  WorkspaceScreen,
  type WorkspaceScreenProps,
} from '../layout/WorkspaceScreen';
import { FilingFields, type FilingFieldsProps } from './FilingFields';

export interface FilingFormLayoutProps
  extends
    FilingFieldsProps,
    Pick<
      WorkspaceScreenProps,
      'title' | 'headerActions' | 'footer' | 'onBack'
    > {
  /** The evidence that is being filed. */
  preview: ReactNode;
}

/** The screen for filing evidence and for moving a filing. */
export function FilingFormLayout({
  preview,
  form,
  classId,
  onClassChange,
  recentActivity,
  singleStudent,
  ...screenProps
}: FilingFormLayoutProps): ReactElement {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();

  // A refusal, such as a class mismatch, describes the values that were submitted.
  const isRefused = form.formState.errors.root !== undefined;
  useEffect(() => {
    if (!isRefused) return;
    const subscription = form.watch((_values, { type }) => {
      if (type === 'change') form.clearErrors('root');
    });
    return () => subscription.unsubscribe();
  }, [form, isRefused]);

  return (
    <WorkspaceScreen {...screenProps} scrollRef={scrollRef}>
      <SideBySide aside={preview} scrollRef={scrollRef}>
        <FilingFields
          form={form}
          classId={classId}
          onClassChange={onClassChange}
          recentActivity={recentActivity}
          singleStudent={singleStudent}
        />
      </SideBySide>
    </WorkspaceScreen>
  );
}
