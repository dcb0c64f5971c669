import {
  buildEdit,
  hasRatings,
  type Filing,
  type Ratings,
} from '@noticebook/domain';
import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { Button, useConfirm } from '@/components/ui';
import type { FilingDetails } from '@/hooks/evidence/filings';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { RatingPicker } from '../../shared/filingForm/RatingPicker';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

type Rating = Pick<Filing, 'matrixId' | 'ratings'>;

/** The filing's matrix grid. Every tap is saved at once. */
export function Evaluation({
  filing,
  activity,
}: Pick<FilingDetails, 'filing' | 'activity'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const updateFiling = useCommand('updateFiling');
  const [pickedMatrixId, setPickedMatrixId] = useState(filing.matrixId);
  // Shown until the store has it, so that a quick second tap builds on the first.
  const [pendingRating, setPendingRating] = useState<Rating>();

  const storedRating = { matrixId: filing.matrixId, ratings: filing.ratings };
  if (isEqual(pendingRating, storedRating)) setPendingRating(undefined);
  const rating = pendingRating ?? storedRating;
  const shownMatrixId = rating.matrixId ?? activity?.matrixId ?? pickedMatrixId;

  function saveRatings(
    matrixId: string | null,
    ratings: Ratings,
  ): Promise<void> {
    const nextRating = {
      matrixId: hasRatings(ratings) ? matrixId : null,
      ratings,
    };
    return runAction(async () => {
      if (isEqual(nextRating, rating)) return;
      setPendingRating(nextRating);
      try {
        await updateFiling({ id: filing.id, ...buildEdit(rating, nextRating) });
      } catch (error) {
        setPendingRating(undefined);
        throw error;
      }
    });
  }

  /** Resolves to false if the teacher keeps the rating. */
  async function clearRating(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('filing.clearRatingTitle'),
      message: t('filing.clearRatingMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) await saveRatings(null, {});
    return isConfirmed;
  }

  async function changeMatrix(matrixId: string | null): Promise<void> {
    if (matrixId === shownMatrixId) return;
    if (!rating.matrixId || (await clearRating())) setPickedMatrixId(matrixId);
  }

  return (
    <RatingPicker
      matrixId={shownMatrixId}
      onChangeMatrix={activity?.matrixId ? undefined : changeMatrix}
      ratings={rating.ratings}
      onChangeRatings={saveRatings}>
      {rating.matrixId !== null && (
        <Button
          variant="tertiary"
          size="medium"
          label={t('filing.clearRating')}
          onPress={clearRating}
        />
      )}
    </RatingPicker>
  );
}
