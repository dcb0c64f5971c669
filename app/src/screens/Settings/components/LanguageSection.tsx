import type { ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { useTranslation } from '@/locales/useTranslation';
import { LanguageChips } from '@/screens/shared/account/LanguageChips';

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('shell.language')}>
      <LanguageChips />
    </Section>
  );
}
