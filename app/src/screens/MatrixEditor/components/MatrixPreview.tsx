import { parseDecimal, type Ratings } from '@noticebook/domain';
import { memo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Section } from '@/components/layouts';
import { MatrixGrid } from '@/components/matrix';
import { useTranslation } from '@/locales/useTranslation';
import type { MatrixForm } from '../matrixForm';

/** The grid for the unsaved values. Ratings that are tried on it are not stored. */
export const MatrixPreview = memo(function MatrixPreview({
  form: { control },
}: {
  form: MatrixForm;
}): ReactElement {
  const { t } = useTranslation();
  const [ratings, setRatings] = useState<Ratings>({});
  const [criteria, levels] = useWatch({
    control,
    name: ['criteria', 'levels'],
  });
  const matrix = {
    criteria: criteria.map((criterion, index) => ({
      ...criterion,
      label:
        criterion.label.trim() ||
        t('matrices.criterion', { number: index + 1 }),
    })),
    levels: levels.map(({ id, label, points }, index) => ({
      id,
      label: label.trim() || t('matrices.level', { number: index + 1 }),
      points: parseDecimal(String(points)) || 0,
    })),
  };
  return (
    <Section title={t('matrices.preview')}>
      <MatrixGrid matrix={matrix} ratings={ratings} onChange={setRatings} />
    </Section>
  );
});
