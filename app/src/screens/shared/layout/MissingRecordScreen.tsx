import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useHasAllRecords } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { RecordsLoading } from './RecordsLoading';
import { WorkspaceScreen } from './WorkspaceScreen';

/** Replaces a screen whose record is deleted or still loading. */
export function MissingRecordScreen({
  title,
}: {
  title: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isLoaded = useHasAllRecords();
  // A screen that deleted its own record is still visible while it animates out.
  const isFocused = useIsFocused();
  return (
    <WorkspaceScreen title={title} centered>
      {!isLoaded && <RecordsLoading />}
      {isLoaded && isFocused && (
        <EmptyState
          icon="search-off"
          title={t('shell.missingTitle')}
          message={t('shell.missingMessage')}
          action={{
            label: t('shell.goBack'),
            onPress: () => navigation.goBack(),
          }}
        />
      )}
    </WorkspaceScreen>
  );
}
