import type { ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { Button } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import type { SyncProblem } from '@/services/store/problems';
import { ChangeRow } from '../../shared/changes/ChangeRow';
import { useOpenChangeEditor } from '../../shared/changes/useOpenChangeEditor';

const PREVIEW_COUNT = 5;

export function DependentChanges({
  problem,
}: {
  problem: SyncProblem;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openEditor = useOpenChangeEditor();
  const { dependentEntries } = problem;
  if (dependentEntries.length === 0) return null;
  return (
    <Section title={t('changes.dependents')}>
      {dependentEntries.slice(0, PREVIEW_COUNT).map(entry => (
        <ChangeRow
          key={entry.id}
          entry={entry}
          onPress={() => openEditor(entry)}
        />
      ))}
      {dependentEntries.length > PREVIEW_COUNT && (
        <Button
          variant="tertiary"
          size="medium"
          label={t('changes.showAll', { count: dependentEntries.length })}
          onPress={() =>
            navigation.push('ChangeGroup', { entryId: problem.entry.id })
          }
        />
      )}
    </Section>
  );
}
