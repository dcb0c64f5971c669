import type { ReactElement } from 'react';
import { useAccount } from '@/hooks/account/account';
import { useTranslation } from '@/locales/useTranslation';
import { ServerQueryState } from '@/screens/shared/account/ServerQueryState';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { NewPasswordForm } from './components/NewPasswordForm';

export function PasswordEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAccount();
  if (query.data) return <NewPasswordForm account={query.data} />;
  return (
    <WorkspaceScreen width="form" title={t('account.password.title')}>
      <ServerQueryState query={query} />
    </WorkspaceScreen>
  );
}
