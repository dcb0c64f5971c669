import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

/** Shown for an address that matches no route. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <WorkspaceScreen title={t('shell.notFound')} centered>
      <EmptyState
        icon="search-off"
        title={t('shell.notFoundTitle')}
        message={t('shell.notFoundMessage')}
        action={{
          label: t('shell.goToDashboard'),
          onPress: () => navigation.popToTop(),
        }}
      />
    </WorkspaceScreen>
  );
}
