import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/layouts';
import { Heading } from '@/components/texts';
import { FieldError, RadioRow } from '@/components/ui';
import {
  fieldTypes,
  type FieldValues,
} from '../../shared/changes/changeFields';
import type { DescribedConflict } from '../../shared/changes/useConflicts';
import type { ChangeFormValues } from '../changeForm';
import { CopyButton } from '../../shared/CopyButton';

const CHOICES = ['submitted', 'stored'] as const;

interface ConflictChoicesProps {
  control: Control<ChangeFormValues, unknown, FieldValues>;
  conflict: DescribedConflict;
}

/** Shows both values of a field. Neither is preselected. */
export function ConflictChoices({
  control,
  conflict,
}: ConflictChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: `choices.${conflict.field}`,
  });
  const label = t(`changes.fields.${conflict.field}`);
  const question = t('changes.conflictQuestion', { label });
  return (
    <Column gap="sm">
      <Heading size="small">{question}</Heading>
      <Column role="radiogroup" aria-label={question} gap="sm">
        {CHOICES.map(choice => (
          <RadioRow
            key={choice}
            variant="card"
            label={conflict.texts[choice]}
            description={t(`changes.choices.${choice}`)}
            aria-label={t('changes.choiceLabel', {
              choice: t(`changes.choices.${choice}`),
              value: conflict.texts[choice],
            })}
            checked={field.value === choice}
            onSelect={() => field.onChange(choice)}
          />
        ))}
      </Column>
      {fieldTypes[conflict.field] === 'longText' && (
        <Row justify="flex-end">
          <CopyButton label={label} text={conflict.texts.submitted} />
        </Row>
      )}
      {fieldState.error && <FieldError message={t('changes.choiceRequired')} />}
    </Column>
  );
}
