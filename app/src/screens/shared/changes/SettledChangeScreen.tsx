import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { WorkspaceScreen } from '../layout/WorkspaceScreen';

/** Replaces the screen of an entry that is no longer set aside. */
export function SettledChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  // A screen that settled its own entry is still visible while it animates out.
  const isFocused = useIsFocused();
  return (
    <WorkspaceScreen title={t('changes.title')} showsProblems centered>
      {isFocused && (
        <EmptyState
          icon="check-circle"
          tone="success"
          title={t('changes.settledTitle')}
          message={t('changes.settledMessage')}
          action={{
            label: t('shell.goBack'),
            onPress: () => navigation.goBack(),
          }}
        />
      )}
    </WorkspaceScreen>
  );
}
