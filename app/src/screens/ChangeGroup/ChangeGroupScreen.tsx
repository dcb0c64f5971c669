import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Column, List } from '@/components/layouts';
import { Button, Notice } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useProblemDetails } from '@/hooks/problems';
import { useSyncProblem } from '@/hooks/sync';
import { useTranslation } from '@/locales/useTranslation';
import type { SyncProblem } from '@/services/store/problems';
import { ChangeRow } from '../shared/changes/ChangeRow';
import { SettledChangeScreen } from '../shared/changes/SettledChangeScreen';
import { useOpenChangeEditor } from '../shared/changes/useOpenChangeEditor';
import { useProblemActions } from '../shared/changes/useProblemActions';
import { useProblemText } from '../shared/changes/useProblemText';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

function ChangeGroup({ problem }: { problem: SyncProblem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openEditor = useOpenChangeEditor();
  const { title, summary } = useProblemText(problem);
  const { retry, discard } = useProblemActions(problem, () =>
    navigation.goBack(),
  );
  const { entries } = useProblemDetails(problem);
  const isLost = problem.entry.state.type === 'lost';
  return (
    <WorkspaceScreen
      showsProblems
      width="form"
      scroll={false}
      title={t(isLost ? 'changes.lostItems' : 'changes.dependents')}
      footer={
        isLost && (
          <>
            {retry && <Button {...retry} />}
            <Button {...discard} variant="destructiveTertiary" size="medium" />
          </>
        )
      }>
      <List
        header={
          <Column tabIndex={0}>
            <Notice tone="error" title={title} message={summary} />
          </Column>
        }
        data={isLost ? entries : problem.dependentEntries}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => (
          <ChangeRow
            entry={item}
            onPress={isLost ? undefined : () => openEditor(item)}
          />
        )}
      />
    </WorkspaceScreen>
  );
}

/** Lists what a restored server lost, or the entries that were refused because of another. */
export function ChangeGroupScreen({
  route,
}: StaticScreenProps<{ entryId: string }>): ReactElement {
  const problem = useSyncProblem(route.params.entryId);
  return problem ? <ChangeGroup problem={problem} /> : <SettledChangeScreen />;
}
