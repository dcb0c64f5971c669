import { suggestFeedback } from '@noticebook/domain';
import truncate from 'lodash/truncate';
import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/components/forms';
import { Column } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { Chip, ChipRow } from '@/components/ui';
import { useFeedbackPhrases } from '@/hooks/assessment/feedback';
import { useTranslation } from '@/locales/useTranslation';
import type { GradeForm } from '../useGradeForm';

const SUGGESTION_COUNT = 3;
const EXCERPT_OPTIONS = { length: 72, separator: ' ', omission: '…' };

interface FeedbackFieldProps {
  form: GradeForm;
  activityId: string;
}

/** The feedback, with earlier feedback on offer below it. */
export const FeedbackField = memo(function FeedbackField({
  form,
  activityId,
}: FeedbackFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const text = useWatch({ control, name: 'feedback' });
  const phrases = useFeedbackPhrases(activityId);
  const suggestions = suggestFeedback(phrases, text ?? '');
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="feedback"
        label={t('grading.feedback')}
        multiline
        minLines={2}
      />
      {suggestions.length > 0 && (
        <>
          <Caption>{t('grading.usedBefore')}</Caption>
          <ChipRow label={t('grading.usedBefore')}>
            {suggestions
              .slice(0, SUGGESTION_COUNT)
              .map(({ phrase, nextText }) => (
                <Chip
                  key={phrase}
                  icon="add"
                  label={truncate(phrase, EXCERPT_OPTIONS)}
                  onPress={() =>
                    form.setValue('feedback', nextText, { shouldDirty: true })
                  }
                />
              ))}
          </ChipRow>
        </>
      )}
    </Column>
  );
});
