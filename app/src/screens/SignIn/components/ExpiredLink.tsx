import { SIGN_IN_LINK_MINUTES } from '@noticebook/domain/signIn';
import type { ReactElement } from 'react';
import { Button, Notice, useAnnouncement } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { SignInStep } from './SignInStep';

interface ExpiredLinkProps {
  offersLinks: boolean;
  onRequestLink(): void;
  onUsePassword(): void;
}

export function ExpiredLink({
  offersLinks,
  onRequestLink,
  onUsePassword,
}: ExpiredLinkProps): ReactElement {
  const { t } = useTranslation();
  const title = t('signIn.expired.title');
  useAnnouncement(title);
  return (
    <SignInStep
      title={title}
      subtitle={t('signIn.expired.subtitle', {
        minutes: SIGN_IN_LINK_MINUTES,
      })}>
      {offersLinks ? (
        <Button
          label={t('signIn.expired.requestLink')}
          onPress={onRequestLink}
        />
      ) : (
        <Notice message={t('signIn.askSchool')} />
      )}
      <Button
        variant="tertiary"
        size="medium"
        label={t('signIn.usePassword')}
        onPress={onUsePassword}
      />
    </SignInStep>
  );
}
