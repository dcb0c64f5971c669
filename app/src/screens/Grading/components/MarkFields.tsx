import {
  calculateMatrixMaximum,
  calculateNextScore,
  findRatedSubmission,
  getPossiblePoints,
  parseDecimal,
  type Ratings,
} from '@noticebook/domain';
import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/components/forms';
import { Column, Section } from '@/components/layouts';
import { FormMatrixGrid } from '@/components/matrix';
import { Notice } from '@/components/ui';
import type { QueueEntry } from '@/hooks/assessment/grades';
import { useTranslation } from '@/locales/useTranslation';
import { setScore, type GradeForm } from '../useGradeForm';
import { useSingleKeyShortcuts } from '../useSingleKeyShortcuts';
import { ScoreSuggestion } from './ScoreSuggestion';

interface MarkFieldsProps {
  form: GradeForm;
  entry: QueueEntry;
  hasShortcuts: boolean;
}

/** The matrix grid and the score that follows from it. */
export const MarkFields = memo(function MarkFields({
  form,
  entry,
  hasShortcuts,
}: MarkFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [hasSingleKeys] = useSingleKeyShortcuts();
  const { control } = form;
  const { activity, matrix, filings } = entry;
  const [scoreText, ratings] = useWatch({
    control,
    name: ['score', 'ratings'],
  });
  const score = parseDecimal(String(scoreText));
  const maximum = getPossiblePoints(activity, matrix);
  const ratedSubmission = findRatedSubmission(
    entry,
    filings.map(({ filing }) => filing),
  );

  function updateScoreForRatings(nextRatings: Ratings): void {
    const nextScore = calculateNextScore(
      entry,
      { score, ratings },
      nextRatings,
    );
    // Unchanged text is left as typed, including text that is not a number.
    if (!Object.is(nextScore, score)) setScore(form, nextScore);
  }

  function copyRatings(nextRatings: Ratings): void {
    updateScoreForRatings(nextRatings);
    form.setValue('ratings', nextRatings, { shouldDirty: true });
  }

  return (
    <>
      {matrix && (
        <Section title={matrix.name}>
          {ratedSubmission && (
            <Notice
              message={t('grading.ratedSubmission', {
                total: ratedSubmission.ratingTotal,
                maximum: calculateMatrixMaximum(matrix),
              })}
              actions={[
                {
                  label: t('grading.useRating'),
                  onPress: () => copyRatings(ratedSubmission.ratings),
                },
              ]}
            />
          )}
          <FormMatrixGrid
            control={control}
            name="ratings"
            matrix={matrix}
            hasShortcuts={hasShortcuts && hasSingleKeys}
            onBeforeChange={updateScoreForRatings}
          />
        </Section>
      )}
      <Column gap="sm">
        <FormTextField
          control={control}
          name="score"
          label={t('grading.score')}
          hint={maximum === null ? undefined : t('grading.outOf', { maximum })}
          inputMode="decimal"
          autoComplete="off"
          autoFocus={hasShortcuts && !matrix}
          selectTextOnFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('feedback')}
        />
        <ScoreSuggestion form={form} entry={entry} placement="field" />
      </Column>
    </>
  );
});
