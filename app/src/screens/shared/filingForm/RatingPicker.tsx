import type { Ratings } from '@noticebook/domain';
import type { ReactElement, ReactNode } from 'react';
import { Section } from '@/components/layouts';
import { MatrixGrid } from '@/components/matrix';
import { Body } from '@/components/texts';
import { Button } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useMatrices } from '@/hooks/assessment/matrices';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { OptionDialog } from '../editors/OptionDialog';
import { PickerField } from '../editors/PickerField';

interface RatingPickerProps {
  matrixId: string | null;
  /** Omit it when the matrix is fixed, as by an activity. */
  onChangeMatrix?: (matrixId: string | null) => void;
  ratings: Ratings;
  onChangeRatings(matrixId: string, ratings: Ratings): void;
  error?: string;
  /** For a caller that shows one grid per student instead. */
  hideGrid?: boolean;
  /** Shown below the grid. */
  children?: ReactNode;
}

/** The choice of a quality matrix, and its grid. */
export function RatingPicker({
  matrixId,
  onChangeMatrix,
  ratings,
  onChangeRatings,
  error,
  hideGrid = false,
  children,
}: RatingPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const matrices = useMatrices();
  const matrix = useRecord('matrices', matrixId);
  if (matrices.length === 0 && matrixId === null) {
    return (
      <Section title={t('filing.evaluate')}>
        <Button
          variant="secondary"
          size="medium"
          icon="grid-on"
          label={t('filing.createMatrix')}
          onPress={() => navigation.navigate('MatrixEditor')}
        />
      </Section>
    );
  }
  return (
    <Section title={t('filing.evaluate')}>
      {onChangeMatrix ? (
        <PickerField
          label={t('filing.matrix')}
          hideLabel
          error={error}
          valueLabel={matrix?.name}
          placeholder={t('filing.chooseMatrix')}
          renderDialog={onClose => (
            <OptionDialog
              title={t('filing.matrix')}
              options={matrices.map(({ id, name, criteria }) => ({
                value: id,
                label: name,
                description: t('matrices.criterionCount', {
                  count: criteria.length,
                }),
              }))}
              noneLabel={t('filing.noMatrix')}

              value={matrix?.id}
              onChange={id => onChangeMatrix(id ?? null)}
              onClose={onClose}
            />
          )}
        />
      ) : (
        <Body strong>{matrix?.name}</Body>
      )}
      {matrix && !hideGrid && (
        <MatrixGrid
          matrix={matrix}
          ratings={ratings}
          onChange={nextRatings => onChangeRatings(matrix.id, nextRatings)}
        />
      )}
      {children}
    </Section>
  );
}
