import type { ReactElement } from 'react';
import { PaneList } from '@/components/layouts';
import { Badge, ListRow } from '@/components/ui';
import { useClassSummaries } from '@/hooks/classes/classes';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

/** Switches the Class screen to another class, on the same tab. */
export function ClassesPane({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const summaries = useClassSummaries();
  return (
    <WorkspaceScreen title={t('dashboard.yourClasses')} scroll={false}>
      <PaneList
        data={summaries}
        currentIndex={summaries.findIndex(
          ({ schoolClass }) => schoolClass.id === classId,
        )}
        keyExtractor={({ schoolClass }) => schoolClass.id}
        renderItem={({
          item: { schoolClass, awaitingGradingCount: count },
        }) => (
          <ListRow
            title={schoolClass.name}
            titleLines={2}
            subtitle={schoolClass.term}
            trailing={
              count > 0 && (
                <Badge
                  tone="warning"
                  label={t('activities.toGrade', { count })}
                />
              )
            }
            isCurrent={schoolClass.id === classId}
            onPress={() => navigation.setParams({ classId: schoolClass.id })}
          />
        )}
      />
    </WorkspaceScreen>
  );
}
