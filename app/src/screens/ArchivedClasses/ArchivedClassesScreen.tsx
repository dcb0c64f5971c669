import type { ReactElement } from 'react';
import { List } from '@/components/layouts';
import { Caption, joinDetails } from '@/components/texts';
import { Button, EmptyState, ListRow } from '@/components/ui';
import { useArchivedClasses } from '@/hooks/classes/classes';
import { useStackNavigation } from '@/hooks/navigation';
import { useCompleteness } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { RecordsLoading } from '@/screens/shared/layout/RecordsLoading';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';
import { useSetClassArchived } from '@/screens/shared/classes/useSetClassArchived';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

export function ArchivedClassesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const setClassArchived = useSetClassArchived();
  const archivedClasses = useArchivedClasses();
  const hasRosters = useCompleteness() !== 'none';
  return (
    <WorkspaceScreen
      title={t('classes.archiveTitle')}
      width="form"
      scroll={false}
      recordIds={archivedClasses.map(({ schoolClass }) => schoolClass.id)}>
      <List
        data={archivedClasses}
        keyExtractor={({ schoolClass }) => schoolClass.id}
        header={
          archivedClasses.length > 0 ? (
            <Caption>{t('classes.archiveHint')}</Caption>
          ) : null
        }
        empty={
          hasRosters ? (
            <EmptyState
              icon="inventory-2"
              title={t('classes.archiveEmptyTitle')}
              message={t('classes.archiveEmptyMessage')}
            />
          ) : (
            <RecordsLoading />
          )
        }
        renderItem={({ item: { schoolClass, studentCount } }) => (
          <ListRow
            title={schoolClass.name}
            subtitle={joinDetails([
              schoolClass.term,
              t('students.count', { count: studentCount }),
            ])}
            trailing={<SyncBadge recordId={schoolClass.id} />}
            actions={
              <Button
                variant="tertiary"
                size="small"
                label={t('classes.restoreShort')}
                aria-label={t('classes.restoreNamed', {
                  name: schoolClass.name,
                })}
                onPress={() => setClassArchived(schoolClass, false)}
              />
            }
            onPress={() =>
              navigation.navigate('Class', { classId: schoolClass.id })
            }
          />
        )}
      />
    </WorkspaceScreen>
  );
}
