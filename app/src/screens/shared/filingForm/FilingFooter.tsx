import { LIMITS } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Caption } from '@/components/texts';
import { useTranslation } from '@/locales/useTranslation';
import type { FilingForm } from './filingFormValues';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';

interface FilingFooterProps {
  control: FilingForm['control'];
  captureCount: number;
  error: string | undefined;
  onSave(): Promise<void>;
}

/** Save, with what the teacher must know before saving a batch. */
export function FilingFooter({
  control,
  captureCount,
  error,
  onSave,
}: FilingFooterProps): ReactElement {
  const { t } = useTranslation();
  const [studentIds, purpose] = useWatch({
    control,
    name: ['studentIds', 'purpose'],
  });
  const isBatch = captureCount > 1;
  const studentCount = studentIds.length;
  const filingCount = captureCount * studentCount;
  const limit = LIMITS.filingStudentCount;
  return (
    <>
      {isBatch && purpose === 'goalTrial' && (
        <Caption align="center">
          {t('filing.batchTrialHint', { captureCount })}
        </Caption>
      )}
      <SaveFooter
        onSave={onSave}
        error={
          isBatch && filingCount > limit
            ? t('filing.batchTooLarge', {
                captureCount,
                studentCount,
                filingCount,
                limit,
              })
            : error
        }
      />
    </>
  );
}
