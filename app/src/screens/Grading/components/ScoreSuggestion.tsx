import { parseDecimal, suggestScore } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import type { QueueEntry } from '@/hooks/grades';
import { setScore, type GradeForm } from '../useGradeForm';

interface ScoreSuggestionProps {
  form: GradeForm;
  entry: QueueEntry;
  /** A blank score is easy to overlook, so its suggestion shows in the footer. Any other shows at the field. */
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
  if (suggestedScore === null || suggestedScore === score) return null;
  if (placement !== (score === null ? 'footer' : 'field')) return null;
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
