import type { ReactElement } from 'react';
import { useTranslation } from '@/locales/useTranslation';
import { Column } from '@/components/layouts/Flex';
import { Caption } from '@/components/texts';
import { ChipGroup } from '@/components/ui';
import { usePreferences } from '@/hooks/session';
import { languages } from '@/locales/i18n';

export function LanguageChips({
  isCentered = false,
}: {
  isCentered?: boolean;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const [, updatePreferences] = usePreferences();
  return (
    <Column gap="sm" align={isCentered ? 'center' : 'stretch'}>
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
      <Caption align={isCentered ? 'center' : undefined}>
        {t('signIn.translationNote')}
      </Caption>
    </Column>
  );
}
