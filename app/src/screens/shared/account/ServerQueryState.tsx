import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { EmptyState, LoadingState } from '@/components/ui';
import { useDescribeError } from '@/hooks/errors';
import { useIsOnline } from '@/hooks/sync';
import { useTranslation } from '@/locales/useTranslation';

/** Shown in place of data that only the server has, while `query` has none. */
export function ServerQueryState({
  query,
}: {
  query: UseQueryResult;
}): ReactElement {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const isOnline = useIsOnline();
  if (query.isFetching) return <LoadingState />;
  const retryAction = {
    label: t('common.retry'),
    onPress: () => void query.refetch(),
  };
  return isOnline && query.isError ? (
    <EmptyState
      icon="error-outline"
      tone="error"
      title={t('account.loadFailedTitle')}
      message={describeError(query.error)}
      action={retryAction}
    />
  ) : (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title={t('errors.noConnection')}
      message={t('account.offlineMessage')}
      action={retryAction}
    />
  );
}
