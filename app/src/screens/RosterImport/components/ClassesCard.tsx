import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup } from '@/components/ui';
import { PickerField } from '@/screens/shared/editors/PickerField';
import type { Destination, RosterPlan } from '../useRosterPlan';
import { ClassesDialog } from './ClassesDialog';

const DESTINATIONS: Destination[] = ['currentClass', 'listedClasses'];
const CLASS_NAMES_LENGTH = 120;

/** For a list with several classes: which of them to import, and into which of the teacher's classes. */
export function ClassesCard({ plan }: { plan: RosterPlan }): ReactElement {
  const { t } = useTranslation();
  const { listedClasses, selectedClasses, changes } = plan;
  const newClassNames = uniq(changes.flatMap(({ entry }) => entry.targets))
    .filter(({ id }) => !id)
    .map(({ name }) => name);
  const selectionLabel =
    selectedClasses.length === listedClasses.length
      ? t('rosters.allClasses', { count: listedClasses.length })
      : selectedClasses
          .map(({ name }) => name || t('students.noClass'))
          .join(', ');

  function setDestination(destination: Destination): void {
    const classKeys =
      destination === 'listedClasses'
        ? listedClasses.map(({ key }) => key)
        : undefined;
    plan.updateChoices({ destination, classKeys });
  }

  return (
    <Card gap="md">
      <ChipGroup
        label={t('rosters.destination')}
        options={DESTINATIONS.map(value => ({
          value,
          label: t(`rosters.destinations.${value}`),
        }))}
        value={plan.choices.destination}
        onChange={setDestination}
      />
      <PickerField
        label={t('rosters.classes')}
        valueLabel={selectionLabel || undefined}
        placeholder={t('rosters.noClasses')}
        hint={
          newClassNames.length > 0
            ? t('rosters.newClasses', {
                count: newClassNames.length,
                names: truncate(newClassNames.join(', '), {
                  length: CLASS_NAMES_LENGTH,
                }),
              })
            : undefined
        }
        renderDialog={onClose => (
          <ClassesDialog
            listedClasses={listedClasses}
            selectedKeys={selectedClasses.map(({ key }) => key)}
            onChange={classKeys => plan.updateChoices({ classKeys })}
            onClose={onClose}
          />
        )}
      />
    </Card>
  );
}
