import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCopyActivity } from '@/hooks/classes/copies';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { CopyToClassesForm } from '@/screens/shared/classes/CopyToClassesForm';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';

export function ActivityCopyScreen({
  route,
}: StaticScreenProps<{ activityId: string }>): ReactElement {
  const { t } = useTranslation();
  const copyActivity = useCopyActivity();
  const activity = useRecord('activities', route.params.activityId);
  if (!activity)
    return <MissingRecordScreen title={t('copies.copyToClasses')} />;
  return (
    <CopyToClassesForm
      key={activity.id}
      resource="activities"
      source={activity}
      copyToClasses={copyActivity}
    />
  );
}
