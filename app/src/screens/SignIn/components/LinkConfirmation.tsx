import { useState, type ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import { useDescribeError } from '@/hooks/errors';
import {
  IS_BROWSER,
  isLinkExpiredError,
  useServerChoice,
  useServerUrl,
  useSignInActions,
} from '@/hooks/account/signIn';
import { useTranslation } from '@/locales/useTranslation';
import type { SignInLink } from '@/services/auth/signInLink';
import { OpenAppButton } from '@/screens/shared/account/OpenAppButton';
import { formatServerUrl } from '../formatServerUrl';
import { PersistenceCheckbox, type Persistence } from './PersistenceCheckbox';
import { SignInStep } from './SignInStep';

interface LinkConfirmationProps {
  link: SignInLink;
  persistence: Persistence;
  onExpired(): void;
  onCancel(): void;
}

/** Sends no request before a tap: mail scanners open links, and a link can name any server. */
export function LinkConfirmation({
  link,
  persistence,
  onExpired,
  onCancel,
}: LinkConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const currentUrl = useServerUrl();
  const { parseAddress, selectServer } = useServerChoice();
  const { signInWithLink } = useSignInActions();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const address = parseAddress(link.serverAddress ?? currentUrl);
  const isOtherServer = address.url !== currentUrl;

  async function submitLink(serverUrl: string): Promise<void> {
    setIsSubmitting(true);
    setErrorMessage(undefined);
    try {
      const problem = isOtherServer && (await selectServer(serverUrl));
      if (problem) setErrorMessage(t(`signIn.server.problems.${problem}`));
      else
        await signInWithLink({ token: link.token }, persistence.isPersistent);
    } catch (error) {
      if (isLinkExpiredError(error)) onExpired();
      else setErrorMessage(describeError(error));
    }
    setIsSubmitting(false);
  }

  const cancelButton = (
    <Button
      variant="tertiary"
      size="medium"
      label={t('common.cancel')}
      disabled={isSubmitting}
      onPress={onCancel}
    />
  );
  if (address.problem) {
    return (
      <SignInStep
        title={t('signIn.link.unusableTitle')}
        subtitle={t('signIn.link.unusableSubtitle')}>
        {cancelButton}
      </SignInStep>
    );
  }

  const continueLabel = IS_BROWSER
    ? t('signIn.link.continueHere')
    : t('common.continue');
  return (
    <SignInStep
      title={t('signIn.link.title')}
      subtitle={
        IS_BROWSER
          ? t('signIn.link.browserSubtitle')
          : t('signIn.link.phoneSubtitle')
      }>
      {isOtherServer && (
        <Notice
          tone="warning"
          title={t('signIn.link.otherServerTitle', {
            server: formatServerUrl(address.url),
          })}
          message={t('signIn.link.otherServerMessage')}
        />
      )}
      <PersistenceCheckbox {...persistence} />
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        label={isOtherServer ? t('signIn.link.useServer') : continueLabel}
        loading={isSubmitting}
        onPress={() => submitLink(address.url)}
      />
      <OpenAppButton />
      {cancelButton}
    </SignInStep>
  );
}
