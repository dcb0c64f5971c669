import { useEffect, type ReactElement, type ReactNode } from 'react';
import { SideBySide } from '@/components/layouts/SideBySide';
import { WorkspaceScreen } from '../layout/WorkspaceScreen';
import { FilingFields, type FilingFieldsProps } from './FilingFields';

interface FilingFormLayoutProps extends FilingFieldsProps {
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

  return (
    <WorkspaceScreen
      title={title}
      headerActions={headerActions}
      footer={footer}>
      <SideBySide aside={preview}>
        <FilingFields {...fieldsProps} />
      </SideBySide>
    </WorkspaceScreen>
  );
}
