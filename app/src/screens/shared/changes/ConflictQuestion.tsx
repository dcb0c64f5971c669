import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Heading } from '@/components/texts';
import { FieldError, RadioRow } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import type { ConflictChoice } from '@/services/store/conflicts';
import { CopyButton } from '../actions/CopyButton';
import { fieldTypes } from './changeFields';
import type { DescribedConflict } from './useConflicts';

const CHOICES = ['submitted', 'stored'] as const;

interface ConflictQuestionProps {
  conflict: DescribedConflict;
  value: ConflictChoice | undefined;
  onChange(choice: ConflictChoice): void;
  /** Shows that a choice is required. */
  isMissing: boolean;
}

/** Shows both values of a field. Neither is preselected. */
export function ConflictQuestion({
  conflict,
  value,
  onChange,
  isMissing,
}: ConflictQuestionProps): ReactElement {
  const { t } = useTranslation();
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
            checked={value === choice}
            isTabStop={choice === (value ?? CHOICES[0])}
            onSelect={() => onChange(choice)}
          />
        ))}
      </Column>
      {fieldTypes[conflict.field] === 'longText' && (
        <Row justify="flex-end">
          <CopyButton label={label} text={conflict.texts.submitted} />
        </Row>
      )}
      {isMissing && <FieldError message={t('changes.choiceRequired')} />}
    </Column>
  );
}
