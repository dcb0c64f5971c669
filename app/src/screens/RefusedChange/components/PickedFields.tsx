import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import type { CommandCall } from '@noticebook/domain';
import { Column, Row } from '@/components/layouts';
import { Body, Caption } from '@/components/texts';
import { Card } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import {
  listFieldSources,
  type ChangeField,
} from '../../shared/changes/changeFields';
import { useFormatField } from '../../shared/changes/useFormatField';
import { CopyButton } from '@/screens/shared/actions/CopyButton';

/** Lists that hold typed text, which would be tedious to enter again. */
const COPYABLE_FIELDS: ChangeField[] = ['newStudents', 'criteria', 'levels'];

interface PickedFieldsProps {
  call: CommandCall;
  fields: ChangeField[];
}

/** The read-only part of a change: references, dates, options and lists. */
export function PickedFields({
  call,
  fields,
}: PickedFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatField = useFormatField();
  const sources = listFieldSources(call).map(({ source }) => source);

  /** One value if all items agree, and otherwise one line per student. */
  function formatAllItems(field: ChangeField): string {
    const texts = uniq(sources.map(source => formatField(field, source)));
    if (texts.length === 1 || field === 'studentId') return texts.join('\n');
    return sources
      .map(
        source =>
          `${formatField('studentId', source)}: ${formatField(field, source)}`,
      )
      .join('\n');
  }

  return (
    <Card>
      {fields.map(field => {
        const label = t(`changes.fields.${field}`);
        const text = formatAllItems(field);
        return (
          <Column key={field} gap="none">
            <Row justify="space-between">
              <Caption>{label}</Caption>
              {COPYABLE_FIELDS.includes(field) && (
                <CopyButton label={label} text={text} />
              )}
            </Row>
            <Body selectable>{text}</Body>
          </Column>
        );
      })}
    </Card>
  );
}
