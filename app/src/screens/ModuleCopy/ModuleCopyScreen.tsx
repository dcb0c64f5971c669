import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCopyModule } from '@/hooks/classes/copies';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { CopyToClassesForm } from '@/screens/shared/classes/CopyToClassesForm';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';

export function ModuleCopyScreen({
  route,
}: StaticScreenProps<{ moduleId: string }>): ReactElement {
  const { t } = useTranslation();
  const copyModule = useCopyModule();
  const classModule = useRecord('modules', route.params.moduleId);
  if (!classModule)
    return <MissingRecordScreen title={t('copies.copyToClasses')} />;
  return (
    <CopyToClassesForm
      key={classModule.id}
      resource="modules"
      source={classModule}
      copyToClasses={copyModule}
    />
  );
}
