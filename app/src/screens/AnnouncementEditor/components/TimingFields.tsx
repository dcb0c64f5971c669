import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChipGroup, FormDateTimeField } from '@/components/forms';
import { useTranslation } from '@/locales/useTranslation';
import type { AnnouncementForm } from '../announcementForm';

const STATUSES = ['published', 'scheduled', 'draft'] as const;

export function TimingFields({
  form: { control },
}: {
  form: AnnouncementForm;
}): ReactElement {
  const { t } = useTranslation();
  const [status, publishAt] = useWatch({
    control,
    name: ['status', 'publishAt'],
  });
  return (
    <>
      <FormChipGroup
        control={control}
        name="status"
        label={t('announcements.timing')}
        options={STATUSES.map(value => ({
          value,
          label: t(`announcements.timings.${value}`),
        }))}
      />
      {status === 'scheduled' && (
        <FormDateTimeField
          control={control}
          name="publishAt"
          mode="datetime"
          label={t('announcements.publishAt')}
          hint={
            publishAt && isPast(publishAt)
              ? t('announcements.pastTimeHint')
              : undefined
          }
        />
      )}
    </>
  );
}
