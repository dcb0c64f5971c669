import type { Ratings } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layouts';
import { Body } from '@/components/texts';
import type { Action } from '@/components/ui';
import { useMatrixOptions } from '@/hooks/filingOptions';
import { useRecord } from '@/hooks/workspace';
import { OptionDialog } from '../OptionDialog';
import { PickerField } from './PickerField';

interface RatingPickerProps {
  matrixId: string | null;
  /** Omit it when the matrix is fixed, as by an activity. */
  onChangeMatrix?: (matrixId: string | null) => void;
  ratings: Ratings;
  onChangeRatings(matrixId: string, ratings: Ratings): void;
  action?: Action;
}

/** The choice of a quality matrix, and its grid. */
export function RatingPicker({
  matrixId,
  onChangeMatrix,
  ratings,
  onChangeRatings,
  action,
}: RatingPickerProps): ReactElement {
  const { t } = useTranslation();
  const matrices = useMatrixOptions();
  const matrix = useRecord('matrices', matrixId);
  return (
    <Section title={t('filing.evaluate')} action={action} gap="md">
      {onChangeMatrix ? (
        <PickerField
          label={t('filing.matrix')}
          hideLabel
          valueLabel={matrix?.name}
          placeholder={t('filing.chooseMatrix')}
          renderDialog={onClose => (
            <OptionDialog
              title={t('filing.matrix')}
              options={matrices.map(({ id, name, criteria }) => ({
                value: id,
                label: name,
                description: t('filing.criterionCount', {
                  count: criteria.length,
                }),
              }))}
              noneLabel={t('filing.noMatrix')}
              emptyMessage={t('filing.noMatrices')}
              value={matrix?.id}
              onChange={id => onChangeMatrix(id ?? null)}
              onClose={onClose}
            />
          )}
        />
      ) : (
        <Body strong>{matrix?.name}</Body>
      )}
    </Section>
  );
}
