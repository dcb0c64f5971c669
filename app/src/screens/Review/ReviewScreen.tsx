import { isSearchableQuery, splitSearchTerms } from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { List } from '@/components/layouts';
import { EmptyState, LoadingState, SearchField } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import {
  useIsSearchReady,
  useReviewItems,
  type ReviewFilter,
  type ReviewItem,
} from '@/hooks/evidence/review';
import { useHasAllRecords } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { CaptureButton } from '@/screens/shared/capture/CaptureButton';
import { RecordsLoading } from '@/screens/shared/layout/RecordsLoading';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { FilterChips } from './components/FilterChips';
import { ReviewCard } from './components/ReviewCard';
import { resolveDateFilter } from './dateFilter';
import {
  parseSelection,
  serializeSelection,
  type ReviewParams,
  type ReviewSelection,
} from './reviewSelection';

function getItemKey({ details }: ReviewItem): string {
  return details.filing.id;
}

function renderCard({ item }: { item: ReviewItem }): ReactElement {
  return <ReviewCard {...item} />;
}

function ReviewGrid({
  filter,
  empty,
}: {
  filter: ReviewFilter;
  empty: ReactElement;
}): ReactElement {
  const { items, loadMore } = useReviewItems(filter);
  const { fontScale } = useWindowDimensions();
  const windowLayout = useWindowLayout();
  // Media cards are narrower than other cards, unless the text is enlarged.
  const columnCount = Math.max(
    windowLayout.hasRail ? 2 : 1,
    Math.round((windowLayout.columnCount + 1) / Math.max(1, fontScale)),
  );
  return (
    <List
      layout="grid"
      columnCount={columnCount}
      gap={columnCount > 2 ? 'xl' : 'md'}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderCard}
      onEndReached={loadMore}
      empty={empty}
    />
  );
}

/** The route's parameters are the filters. The search text is not one, since it may hold a name. */
export function ReviewScreen({
  route,
}: StaticScreenProps<ReviewParams | undefined>): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useHasAllRecords();
  const navigation = useStackNavigation();
  const selection = parseSelection(route.params);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const terms = isSearchableQuery(deferredQuery)
    ? splitSearchTerms(deferredQuery)
    : [];
  const isSearching = terms.length > 0;
  const isSearchReady = useIsSearchReady();
  const { date = {}, ...otherFilters } = selection;
  const filter = {
    ...otherFilters,
    ...resolveDateFilter(date, new Date()),
    terms,
  };

  function setSelection(newSelection: ReviewSelection): void {
    navigation.setParams(serializeSelection(newSelection));
  }

  function showAll(): void {
    setSelection({});
    setQuery('');
  }

  const emptyState =
    isSearching || Object.values(selection).some(Boolean) ? (
      <EmptyState
        icon="search-off"
        title={t('review.noMatchTitle')}
        message={
          isSearching
            ? t('review.noSearchMatchMessage')
            : t('review.noMatchMessage')
        }
        secondaryAction={{
          label: t('review.showAll'),
          onPress: showAll,
        }}
      />
    ) : (
      <EmptyState
        icon="photo-library"
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
      />
    );

  return (
    <WorkspaceScreen
      isDestination
      title={t('review.title')}
      scroll={false}
      toolbar={
        <>
          <SearchField
            label={t('review.search')}
            value={query}
            onChangeText={setQuery}
          />
          <FilterChips selection={selection} onChange={setSelection} />
        </>
      }
      floatingAction={<CaptureButton />}>
      {/* The key resets the scroll position and the paging. */}
      {isSearching && !isSearchReady ? (
        <LoadingState />
      ) : (
        <ReviewGrid
          key={JSON.stringify(filter)}
          filter={filter}
          empty={isLoaded ? emptyState : <RecordsLoading />}
        />
      )}
    </WorkspaceScreen>
  );
}
