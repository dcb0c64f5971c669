import get from 'lodash/get';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Row } from '@/components/layouts';
import { Button, TextField } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import type { MatrixForm } from '../matrixForm';

interface DescriptorFieldsProps {
  control: MatrixForm['control'];
  criterionIndex: number;
}

/** One criterion's descriptor for each level, collapsed until asked for or invalid. */
export function DescriptorFields({
  control,
  criterionIndex,
}: DescriptorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value: descriptors = {}, onChange },
    fieldState: { error, invalid },
  } = useController({
    control,
    name: `criteria.${criterionIndex}.descriptors`,
  });
  const [isExpanded, setIsExpanded] = useState(false);
  if (invalid && !isExpanded) setIsExpanded(true);
  const levels = useWatch({ control, name: 'levels' });
  const number = criterionIndex + 1;
  const expandLabel = isEmpty(descriptors)
    ? t('matrices.addDescriptors')
    : t('matrices.showDescriptors');
  const action = isExpanded ? t('matrices.hideDescriptors') : expandLabel;

  return (
    <>
      <Row>
        <Button
          variant="tertiary"
          size="small"
          icon={isExpanded ? 'expand-less' : 'expand-more'}
          label={action}
          aria-label={t('matrices.toggleDescriptors', { action, number })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded &&
        levels.map(({ id, label }, index) => {
          const level =
            label.trim() || t('matrices.level', { number: index + 1 });
          return (
            <TextField
              key={id}
              label={level}
              aria-label={t('matrices.descriptor', { level, number })}
              placeholder={t('matrices.descriptorPlaceholder')}
              multiline
              minLines={2}
              value={descriptors[id] ?? ''}
              onChangeText={text =>
                onChange(pickBy({ ...descriptors, [id]: text }, Boolean))
              }
              error={get(error, [id, 'message'])}
            />
          );
        })}
    </>
  );
}
