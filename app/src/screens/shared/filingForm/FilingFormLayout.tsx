import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SideBySide } from '@/components/layouts/SideBySide';
import { WorkspaceScreen } from '../layout/WorkspaceScreen';
import { FilingFields, type FilingFieldsProps } from './FilingFields';

interface FilingFormLayoutProps extends Omit<
  FilingFieldsProps,
  'scrollIntoView'
> {
  title: string;
  /** The evidence that is being filed. */
  preview: ReactNode;
  headerActions?: ReactNode;
  footer: ReactNode;
}

/** The screen for filing evidence and for moving a filing. */
export function FilingFormLayout({
  title,
  preview,
  headerActions,
  footer,
  ...fieldsProps
}: FilingFormLayoutProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const { form } = fieldsProps;

  // A refusal, such as a class mismatch, describes the values that were submitted.
  const isRefused = form.formState.errors.root !== undefined;
  useEffect(() => {
    if (!isRefused) return;
    const subscription = form.watch((_values, { type }) => {
      if (type === 'change') form.clearErrors('root');
    });
    return () => subscription.unsubscribe();
  }, [form, isRefused]);

  function scrollIntoView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y }),
    );
  }

  return (
    <WorkspaceScreen
      title={title}
      headerActions={headerActions}
      footer={footer}
      scrollRef={scrollRef}>
      <View ref={contentRef} collapsable={false}>
        <SideBySide aside={preview}>
          <FilingFields {...fieldsProps} scrollIntoView={scrollIntoView} />
        </SideBySide>
      </View>
    </WorkspaceScreen>
  );
}
