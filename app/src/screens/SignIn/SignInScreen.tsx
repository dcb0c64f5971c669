import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/locales/useTranslation';
import { Column } from '@/components/layouts/Flex';
import { Button } from '@/components/ui';
import { useHardwareBack } from '@/hooks/platform/hardwareBack';
import { useSessionController } from '@/hooks/session';
import {
  IS_BROWSER,
  useOffersLinks,
  usePendingLink,
  useServerUrl,
} from '@/hooks/account/signIn';
import { LanguageChips } from '@/screens/shared/account/LanguageChips';
import { UpdateNotice } from '@/screens/shared/layout/UpdateNotice';
import { CodeForm } from './components/CodeForm';
import { ExpiredLink } from './components/ExpiredLink';
import { LinkConfirmation } from './components/LinkConfirmation';
import { LinkRequestForm } from './components/LinkRequestForm';
import { PasswordForm } from './components/PasswordForm';
import { ServerForm } from './components/ServerForm';
import { SignInLayout } from './components/SignInLayout';
import { formatServerUrl } from './formatServerUrl';

type Step = 'password' | 'linkRequest' | 'code' | 'expiredLink' | 'server';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const controller = useSessionController();
  const serverUrl = useServerUrl();
  const offersLinks = useOffersLinks();
  const pendingLink = usePendingLink();
  const [selectedStep, setSelectedStep] = useState<Step>('password');
  const [email, setEmail] = useState('');
  const [isPersistent, setIsPersistent] = useState(!IS_BROWSER);
  const persistence = { isPersistent, onChange: setIsPersistent };
  const step = serverUrl === '' ? 'server' : selectedStep;

  function openStep(nextStep: Step, typedEmail = email): void {
    controller.setPendingLink(null);
    setSelectedStep(nextStep);
    setEmail(typedEmail);
  }

  function goBack(): void {
    if (pendingLink) openStep(selectedStep);
    else openStep(selectedStep === 'code' ? 'linkRequest' : 'password');
  }

  useHardwareBack(pendingLink !== null || selectedStep !== 'password', goBack);

  function renderStep(): ReactElement {
    if (pendingLink) {
      return (
        <LinkConfirmation
          key={pendingLink.token}
          link={pendingLink}
          persistence={persistence}
          onExpired={() => openStep('expiredLink')}
          onCancel={goBack}
        />
      );
    }
    switch (step) {
      case 'password':
        return (
          <PasswordForm
            initialEmail={email}
            persistence={persistence}
            offersLinks={offersLinks}
            onRequestLink={typedEmail => openStep('linkRequest', typedEmail)}
          />
        );
      case 'linkRequest':
        return (
          <LinkRequestForm
            initialEmail={email}
            onEnterCode={typedEmail => openStep('code', typedEmail)}
            onUsePassword={typedEmail => openStep('password', typedEmail)}
          />
        );
      case 'code':
        return (
          <CodeForm email={email} persistence={persistence} onBack={goBack} />
        );
      case 'expiredLink':
        return (
          <ExpiredLink
            offersLinks={offersLinks}
            onRequestLink={() => openStep('linkRequest')}
            onUsePassword={() => openStep('password')}
          />
        );
      case 'server':
        return <ServerForm onClose={() => openStep('password')} />;
    }
  }

  return (
    // The key starts each step at the top of the page.
    <SignInLayout key={step}>
      {renderStep()}
      <Column align="center" gap="sm">
        {!IS_BROWSER && !pendingLink && step !== 'server' && (
          <Button
            variant="tertiary"
            size="small"
            icon="edit"
            label={t('signIn.server.change', {
              server: formatServerUrl(serverUrl),
            })}
            onPress={() => openStep('server')}
          />
        )}
        <LanguageChips isCentered />
      </Column>
      {!pendingLink && <UpdateNotice />}
    </SignInLayout>
  );
}
