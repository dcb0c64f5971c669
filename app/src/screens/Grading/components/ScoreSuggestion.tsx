import { parseDecimal, suggestScore } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Caption } from '@/components/texts';
import { Button } from '@/components/ui';
import type { QueueEntry } from '@/hooks/assessment/grades';
import { useTranslation } from '@/locales/useTranslation';
import { setScore, type GradeForm } from '../useGradeForm';

interface ScoreSuggestionProps {
  form: GradeForm;
  entry: QueueEntry;
  /** The field may be scrolled out of view, so a blank or suggested score shows in the footer. */
  placement: 'field' | 'footer';
}

export function ScoreSuggestion({
  form,
  entry,
  placement,
}: ScoreSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const [scoreText, ratings] = useWatch({
    control: form.control,
    name: ['score', 'ratings'],
  });
  const score = parseDecimal(String(scoreText));
  const suggestedScore = suggestScore(entry, ratings);
  const isTyped = score !== null && score !== suggestedScore;
  if (suggestedScore === null || placement !== (isTyped ? 'field' : 'footer'))
    return null;
  if (score === suggestedScore) {
    return (
      <Caption strong tone="heading" align="center">
        {t('grading.suggestedScore', {
          score,
          maximum: entry.activity.maxPoints,
        })}
      </Caption>
    );
  }
  return (
    <Button
      variant="tertiary"
      size="medium"
      icon="grid-on"
      label={t('grading.useSuggestion', { score: suggestedScore })}
      onPress={() => setScore(form, suggestedScore)}
    />
  );
}
