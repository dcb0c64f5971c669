import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { FloatingButton, IconButton } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import type { FilingTarget } from './filingTarget';

interface StudentCaptureButtonProps extends FilingTarget {
  studentId: string;
  /** `floating` is for a screen that is about this student alone. */
  variant?: 'icon' | 'floating';
}

/** Rows and headers leave room only for an icon without a background. */
const Inset = styled.View`
  padding-right: 6px;
`;

/** Opens Capture in Photo mode, if the student allows it. Save on the preview then files to the target. */
export function StudentCaptureButton({
  variant = 'icon',
  ...target
}: StudentCaptureButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const student = useRecord('students', target.studentId);
  if (!student) return null;
  const action = {
    icon: student.noPhotos ? 'edit-note' : 'photo-camera',
    label: t('capture.forStudent', { name: formatStudentName(student) }),
    onPress: () => navigation.navigate('Capture', { ...target, mode: 'photo' }),
  } as const;
  return variant === 'icon' ? (
    <Inset>
      <IconButton {...action} variant="tinted" />
    </Inset>
  ) : (
    <FloatingButton
      {...action}
      label={t('evidence.capture')}
      aria-label={action.label}
    />
  );
}
