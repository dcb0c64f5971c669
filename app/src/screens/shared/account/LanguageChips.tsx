import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui';
import { usePreferences } from '@/hooks/session';
import { languages } from '@/locales/i18n';

export function LanguageChips(): ReactElement {
  const { t, i18n } = useTranslation();
  const [, updatePreferences] = usePreferences();
  return (
    <ChipGroup<string>
      label={t('shell.language')}
      hideLabel
      options={languages.map(({ code, name }) => ({
        value: code,
        label: name,
      }))}
      value={i18n.language}
      onChange={language => updatePreferences({ language })}
    />
  );
}
