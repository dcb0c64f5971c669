import { LIMITS } from '@noticebook/domain';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useFormatters } from '@/components/texts';
import { Card, ChipGroup, TextField } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { ChecklistDialog } from '@/screens/shared/editors/ChecklistDialog';
import { PickerField } from '@/screens/shared/editors/PickerField';
import type { Destination, RosterPlan } from '../useRosterPlan';

const DESTINATIONS: Destination[] = ['currentClass', 'listedClasses'];
const CLASS_NAMES_LENGTH = 120;

interface ClassesCardProps {
  plan: RosterPlan;
  hasOpenClass: boolean;
}

/** Which of the list's classes to import, and into which of the teacher's classes. */
export function ClassesCard({
  plan,
  hasOpenClass,
}: ClassesCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { listedClasses, selectedClasses, changes } = plan;
  const newClassNames = uniq(changes.flatMap(({ entry }) => entry.targets))
    .filter(({ id, name }) => !id && name !== '')
    .map(({ name }) => name);
  const namesClasses = listedClasses.some(({ key }) => key !== '');
  const selectionLabel =
    listedClasses.length > 1 && selectedClasses.length === listedClasses.length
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
      {hasOpenClass && (
        <ChipGroup
          label={t('rosters.destination')}
          options={DESTINATIONS.map(value => ({
            value,
            label: t(`rosters.destinations.${value}`),
          }))}
          value={plan.choices.destination}
          onChange={setDestination}
        />
      )}
      {namesClasses && (
        <PickerField
          label={t('rosters.classes')}
          valueLabel={selectionLabel || undefined}
          placeholder={t('rosters.noClasses')}
          hint={
            newClassNames.length > 0
              ? t('rosters.newClasses', {
                  count: newClassNames.length,
                  names: truncate(formatList(newClassNames), {
                    length: CLASS_NAMES_LENGTH,
                    separator: ', ',
                    omission: '…',
                  }),
                })
              : undefined
          }
          renderDialog={onClose => (
            <ChecklistDialog
              title={t('rosters.classes')}
              options={listedClasses.map(({ key, name, studentCount }) => ({
                value: key,
                label: name || t('students.noClass'),
                description: t('students.count', { count: studentCount }),
              }))}
              values={selectedClasses.map(({ key }) => key)}
              selectAllLabel={t('copies.allClasses')}
              onChange={classKeys => plan.updateChoices({ classKeys })}
              onClose={onClose}
            />
          )}
        />
      )}
      {plan.needsClassName && (
        <TextField
          label={t('classes.name')}
          placeholder={t('classes.namePlaceholder')}
          hint={namesClasses ? t('rosters.classNameHint') : undefined}
          maxLength={LIMITS.classNameLength}
          autoCapitalize="words"
          value={plan.choices.className}
          onChangeText={className => plan.updateChoices({ className })}
        />
      )}
      {!hasOpenClass && (
        <TextField
          label={t('classes.term')}
          placeholder={t('classes.termPlaceholder')}
          optional
          maxLength={LIMITS.nameLength}
          autoCapitalize="words"
          value={plan.choices.term}
          onChangeText={term => plan.updateChoices({ term })}
        />
      )}
    </Card>
  );
}
