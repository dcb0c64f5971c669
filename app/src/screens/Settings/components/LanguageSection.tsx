import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layouts';
import { LanguageChips } from '@/screens/shared/account/LanguageChips';

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('shell.language')}>
      <LanguageChips />
    </Section>
  );
}
