import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Caption } from '@/components/texts';
import { EmptyState } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import {
  UNSYNCED_GROUPS,
  useUnsyncedItems,
  type UnsyncedGroup,
} from '../shared/changes/unsyncedItems';
import { UnsyncedList } from '../shared/changes/UnsyncedList';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

/** The whole of a list that Settings shows the start of. */
export function UnsyncedScreen({
  route,
}: StaticScreenProps<{ group: UnsyncedGroup }>): ReactElement {
  const { t } = useTranslation();
  // The parameter may come from a mistyped address.
  const group =
    UNSYNCED_GROUPS.find(name => name === route.params.group) ?? 'changes';
  const items = useUnsyncedItems()[group];
  return (
    <WorkspaceScreen
      showsProblems
      width="form"
      scroll={false}
      title={t(`settings.groups.${group}`)}>
      <UnsyncedList
        items={items}
        header={
          items.length > 0 ? (
            <Caption>
              {t('settings.unsentCount', { count: items.length })}
            </Caption>
          ) : undefined
        }
        empty={
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t('changes.settledTitle')}
          />
        }
      />
    </WorkspaceScreen>
  );
}
