import type { SchoolClass } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { CardGrid } from '@/components/layouts';
import { Button, Notice, useToast } from '@/components/ui';
import { useDescribeError } from '@/hooks/errors';
import {
  useImportRoster,
  useRosterRecords,
  type RosterRecords,
} from '@/hooks/students/rosters';
import { useTranslation } from '@/locales/useTranslation';
import type { RosterSource } from '@/services/rosters/rosterFile';
import { useWindowLayout } from '@/themes';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { useRosterPlan, type Destination } from '../useRosterPlan';
import { ClassesCard } from './ClassesCard';
import { MappingCard } from './MappingCard';
import { PreviewList } from './PreviewList';

interface PreviewStepProps {
  schoolClass: SchoolClass | undefined;
  source: RosterSource;
  onBack(): void;
  onImported(destination: Destination): void;
}

export function PreviewStep({
  schoolClass,
  source,
  onBack,
  onImported,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const showToast = useToast();
  const describeError = useDescribeError();
  const currentRecords = useRosterRecords();
  // Keeps the preview from matching each saved batch anew. After a failure it shows what remains.
  const [recordsBeforeSave, setRecordsBeforeSave] = useState<RosterRecords>();
  const [saveError, setSaveError] = useState<string>();
  const plan = useRosterPlan(
    source.tables,
    schoolClass,
    recordsBeforeSave ?? currentRecords,
  );
  const { destination, isMappingConfirmed, className, term } = plan.choices;
  const importRoster = useImportRoster(term.trim());
  const lacksClassName = plan.needsClassName && className.trim() === '';
  const count = plan.changes.length;
  const hasClasses = !schoolClass || plan.listedClasses.length > 1;

  async function saveRoster(): Promise<void> {
    setSaveError(undefined);
    setRecordsBeforeSave(currentRecords);
    try {
      await importRoster(plan.changes);
      showToast({ message: t('rosters.imported', { count }) });
      onImported(destination);
    } catch (error) {
      setRecordsBeforeSave(undefined);
      setSaveError(describeError(error));
    }
  }

  function getButtonLabel(): string {
    if (!isMappingConfirmed) return t('rosters.ambiguityTitle');
    if (lacksClassName) return t('rosters.nameClassFirst');
    return count > 0
      ? t('rosters.confirm', { count })
      : t('rosters.nothingNew');
  }

  return (
    <WorkspaceScreen
      title={t('rosters.previewTitle')}
      subtitle={schoolClass?.name}
      scroll={false}
      onBack={onBack}
      footer={
        <>
          {saveError ? <Notice tone="error" message={saveError} /> : null}
          <Button
            label={getButtonLabel()}
            disabled={!isMappingConfirmed || lacksClassName || count === 0}
            loading={recordsBeforeSave !== undefined}
            onPress={saveRoster}
          />
        </>
      }>
      <PreviewList plan={plan}>
        <CardGrid columnCount={isWide && hasClasses ? 2 : 1} gap="sm">
          {/* Its text fields come first, so that the keyboard does not cover them. */}
          {!schoolClass && <ClassesCard plan={plan} hasOpenClass={false} />}
          <MappingCard source={source} plan={plan} />
          {schoolClass && hasClasses && (
            <ClassesCard plan={plan} hasOpenClass />
          )}
        </CardGrid>
      </PreviewList>
    </WorkspaceScreen>
  );
}
