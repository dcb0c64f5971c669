import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useFiledMedia } from '@/hooks/students/consent';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';

export function ConsentNotice({
  studentId,
}: {
  studentId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useFiledMedia(studentId).length;
  const reviewAction = {
    label: t('consent.review', { count }),
    onPress: () => navigation.navigate('StudentMedia', { studentId }),
  };
  return (
    <Notice
      tone="warning"
      icon="no-photography"
      title={t('consent.noPhotos')}
      message={
        count > 0
          ? t('consent.alreadyFiled', { count })
          : t('consent.allowedKinds')
      }
      actions={count > 0 ? [reviewAction] : undefined}
    />
  );
}
