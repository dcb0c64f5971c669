import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FocusTarget } from '@/components/forms';
import { useRoster } from '@/hooks/students/students';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { PickerField } from '@/screens/shared/editors/PickerField';
import { OptionDialog } from '@/screens/shared/editors/OptionDialog';
import type { GoalFormControl } from '../goalForm';

interface StudentFieldProps {
  control: GoalFormControl;
  classId: string;
}

export function StudentField({
  control,
  classId,
}: StudentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'studentId' });
  const selectedStudent = useRecord('students', field.value);
  const options = useRoster(classId).map(student => ({
    value: student.id,
    label: formatStudentName(student),
    description: student.externalId ?? undefined,
  }));
  return (
    <FocusTarget field={field}>
      <PickerField
        label={t('goals.student')}
        valueLabel={selectedStudent && formatStudentName(selectedStudent)}
        placeholder={t('goals.chooseStudent')}
        error={fieldState.invalid ? t('goals.studentRequired') : undefined}
        renderDialog={onClose => (
          <OptionDialog
            title={t('goals.student')}
            options={options}
            emptyMessage={t('goals.noStudentsMessage')}
            value={field.value}
            onChange={field.onChange}
            onClose={onClose}
          />
        )}
      />
    </FocusTarget>
  );
}
