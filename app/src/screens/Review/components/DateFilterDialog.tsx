import { instantSchema } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormDateTimeField } from '@/components/forms';
import { Section } from '@/components/layouts';
import { Button, Chip, ChipRow, Dialog } from '@/components/ui';
import { useValidatedForm } from '@/hooks/forms/forms';
import { useTranslation } from '@/locales/useTranslation';
import { DATE_PRESETS, type DateFilter, type DateRange } from '../dateFilter';
import type { FilterDialogProps } from './filterDialogProps';

const rangeSchema = z.object({
  from: instantSchema.nullable(),
  to: instantSchema.nullable(),
});

/** Accepts the two dates in either order. */
function buildRange({
  from,
  to,
}: z.output<typeof rangeSchema>): DateRange | undefined {
  if (!from && !to) return undefined;
  if (from && to && from > to) return { from: to, to: from };
  return { from: from ?? undefined, to: to ?? undefined };
}

export function DateFilterDialog({
  selection,
  onChange,
  onClose,
}: FilterDialogProps): ReactElement {
  const { t } = useTranslation();
  const range = typeof selection.date === 'object' ? selection.date : {};

  function applyFilter(date: DateFilter | undefined): void {
    onChange({ date });
    onClose();
  }

  const { form, submit } = useValidatedForm({
    schema: rangeSchema,
    defaultValues: { from: range.from ?? null, to: range.to ?? null },
    onSubmit: async values => applyFilter(buildRange(values)),
  });

  return (
    <Dialog
      visible
      title={t('review.date')}
      onClose={onClose}
      footer={<Button label={t('review.applyRange')} onPress={submit} />}>
      <ChipRow label={t('review.date')}>
        {[undefined, ...DATE_PRESETS].map(preset => (
          <Chip
            key={preset ?? ''}
            role="radio"
            label={
              preset ? t(`review.datePresets.${preset}`) : t('review.anyDate')
            }
            selected={preset === selection.date}
            onPress={() => applyFilter(preset)}
          />
        ))}
      </ChipRow>
      <Section title={t('review.customRange')} gap="md">
        <FormDateTimeField
          control={form.control}
          name="from"
          mode="date"
          label={t('review.from')}
          clearable
        />
        <FormDateTimeField
          control={form.control}
          name="to"
          mode="date"
          label={t('review.to')}
          clearable
        />
      </Section>
    </Dialog>
  );
}
