import { isSearchableQuery, LIMITS } from '@noticebook/domain';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { List } from '@/components/layouts';
import { MonoLabel } from '@/components/texts';
import { EmptyState, SearchField, useAnnouncement } from '@/components/ui';
import {
  useSearchKeysPreload,
  useStudentSearch,
  type StudentWithClasses,
} from '@/hooks/students/students';
import { useCompleteness } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { RecordsLoading } from '@/screens/shared/layout/RecordsLoading';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { MatchRow } from './components/MatchRow';

function renderMatch({
  item,
}: ListRenderItemInfo<StudentWithClasses>): ReactElement {
  return <MatchRow {...item} />;
}

function EmptyResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const hasRosters = useCompleteness() !== 'none';
  const isSearching = hasRosters && isSearchableQuery(query);
  useAnnouncement(isSearching ? t('search.noMatchesTitle') : undefined);
  if (!hasRosters) return <RecordsLoading />;
  return isSearching ? (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title={t('search.noMatchesTitle')}
      message={t('search.noMatchesMessage')}
    />
  ) : (
    <EmptyState
      icon="person-search"
      title={t('search.promptTitle')}
      message={t('search.promptMessage', { limit: LIMITS.minSearchLength })}
    />
  );
}

function MatchCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const label = t('search.matchCount', { count });
  useAnnouncement(label);
  return <MonoLabel role="status">{label}</MonoLabel>;
}

export function StudentSearchScreen(): ReactElement {
  const { t } = useTranslation();
  // Not a route parameter, which would put students' names in the browser's history.
  const [query, setQuery] = useState('');
  const matches = useStudentSearch(query);
  useSearchKeysPreload();

  return (
    <WorkspaceScreen
      width="form"
      title={t('search.title')}
      scroll={false}
      toolbar={
        <SearchField
          label={t('search.field')}
          value={query}
          onChangeText={setQuery}
          autoFocus
        />
      }>
      <List
        scrollResetKey={query}
        data={matches}
        keyExtractor={({ student }) => student.id}
        renderItem={renderMatch}
        header={
          matches.length > 0 ? <MatchCount count={matches.length} /> : null
        }
        empty={<EmptyResults query={query} />}
      />
    </WorkspaceScreen>
  );
}
