import { formatStudentName, type Student } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { Column } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { Button, Dialog, Notice, SwitchRow } from '@/components/ui';
import { useDescribeError } from '@/hooks/errors';
import { useClassOptions } from '@/hooks/evidence/filingOptions';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useClassLabel } from '../classes/useClassLabel';

interface EnrolmentDialogProps {
  student: Student;
  onClose(): void;
}

/** Enrols and unenrols `student`. Each switch saves at once. Mount it to open it. */
export function EnrolmentDialog({
  student,
  onClose,
}: EnrolmentDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatClassLabel = useClassLabel();
  const describeError = useDescribeError();
  const enrolStudent = useCommand('enrolStudent');
  const unenrolStudent = useCommand('unenrolStudent');
  const [errorMessage, setErrorMessage] = useState<string>();
  // An archived class stays listed after unenrolling, so that the switch can be turned back on.
  const [initialClassIds] = useState(student.classIds);
  const classes = useClassOptions().filter(
    ({ id, archived }) => !archived || initialClassIds.includes(id),
  );

  async function saveEnrolment(
    classId: string,
    isEnrolled: boolean,
  ): Promise<void> {
    const runCommand = isEnrolled ? enrolStudent : unenrolStudent;
    try {
      await runCommand({ id: classId, studentId: student.id });
      setErrorMessage(undefined);
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return (
    <Dialog
      visible
      title={t('profile.editClasses')}
      onClose={onClose}
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }>
      <Caption>
        {classes.length > 0
          ? t('profile.enrolmentHint', { name: formatStudentName(student) })
          : t('profile.noClasses')}
      </Caption>
      <Column gap="sm">
        {classes.map(schoolClass => {
          const label = formatClassLabel([schoolClass]);
          return (
            <SwitchRow
              key={schoolClass.id}
              variant="card"
              label={label}
              description={schoolClass.term}
              aria-label={[label, schoolClass.term].filter(Boolean).join(', ')}
              checked={student.classIds.includes(schoolClass.id)}
              onChange={isEnrolled => saveEnrolment(schoolClass.id, isEnrolled)}
            />
          );
        })}
      </Column>
    </Dialog>
  );
}
