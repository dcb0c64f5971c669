import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { List } from '@/components/layouts';
import { FloatingButton, TabBar, type Action } from '@/components/ui';
import { useMatrices } from '@/hooks/assessment/matrices';
import { useStackNavigation } from '@/hooks/navigation';
import { useHasAllRecords } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { RecordsEmptyState } from '@/screens/shared/layout/RecordsEmptyState';
import { useWindowLayout } from '@/themes';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { MatrixRow } from './components/MatrixRow';

const TABS = ['current', 'archived'] as const;

export function MatricesScreen({
  route,
}: StaticScreenProps<
  { tab?: (typeof TABS)[number] } | undefined
>): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useWindowLayout();
  const isLoaded = useHasAllRecords();
  const matricesByTab = {
    current: useMatrices(),
    archived: useMatrices({ archived: true }),
  };
  const hasArchived = matricesByTab.archived.length > 0;
  const isArchiveRequested = route.params?.tab === 'archived';
  const tab = isArchiveRequested && hasArchived ? 'archived' : 'current';
  // Otherwise archiving a matrix later would switch tabs.
  useEffect(() => {
    if (isArchiveRequested && isLoaded && !hasArchived)
      navigation.setParams({ tab: undefined });
  }, [isArchiveRequested, isLoaded, hasArchived, navigation]);
  const matrices = matricesByTab[tab];
  const createAction: Action = {
    label: t('matrices.create'),
    icon: 'add',
    onPress: () => navigation.navigate('MatrixEditor'),
  };

  return (
    <WorkspaceScreen
      isDestination
      title={t('matrices.title')}
      scroll={false}
      toolbar={
        hasArchived && (
          <TabBar
            tabs={TABS.map(value => ({ value, label: t(`matrices.${value}`) }))}
            value={tab}
            onChange={value => navigation.setParams({ tab: value })}
          />
        )
      }
      floatingAction={
        matrices.length > 0 && <FloatingButton {...createAction} />
      }>
      <List
        layout="grid"
        columnCount={isWide ? 2 : 1}
        gap="sm"
        data={matrices}
        keyExtractor={matrix => matrix.id}
        renderItem={({ item }) => <MatrixRow matrix={item} />}
        empty={
          <RecordsEmptyState
            icon="grid-on"
            title={t('matrices.emptyTitle')}
            message={t('matrices.emptyMessage')}
            action={createAction}
          />
        }
      />
    </WorkspaceScreen>
  );
}
