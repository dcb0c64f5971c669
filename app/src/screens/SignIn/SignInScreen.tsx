import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Screen } from '@/components/layouts';
import { Body, Title } from '@/components/texts';
import { BrandMark, Notice } from '@/components/ui';
import { useSessionState } from '@/hooks/session';
import { LanguageChips } from '../shared/LanguageChips';
import { PasswordForm } from './components/PasswordForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useSessionState();
  const reason = state.status === 'signedOut' ? state.reason : undefined;
  return (
    <Screen width="form" centered>
      <Column align="center" gap="xl">
        <BrandMark size={56} withName />
        <Column gap="xs">
          <Title align="center">{t('signIn.title')}</Title>
          <Body tone="secondary" align="center">
            {t('signIn.subtitle')}
          </Body>
        </Column>
      </Column>
      {(reason === 'expired' || reason === 'revoked') && (
        <Notice message={t(`signIn.reasons.${reason}`)} />
      )}
      <PasswordForm />
      <Column align="center">
        <LanguageChips />
      </Column>
    </Screen>
  );
}
