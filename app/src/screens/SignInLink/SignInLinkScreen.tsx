import { useEffect, type ReactElement } from 'react';
import { Column } from '@/components/layouts';
import { Body } from '@/components/texts';
import { Avatar, Button, ListRow } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useSession, useSessionController } from '@/hooks/session';
import { useTranslation } from '@/locales/useTranslation';
import { SignOutButton } from '../Settings/components/SignOutButton';
import { OpenAppButton } from '@/screens/shared/account/OpenAppButton';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

/** Shown when a link arrives while a teacher is signed in. The link stays pending through a sign-out. */
export function SignInLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const controller = useSessionController();
  const { teacher } = useSession();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        controller.setPendingLink(null),
      ),
    [navigation, controller],
  );
  return (
    <WorkspaceScreen width="form" title={t('signIn.link.signedInTitle')}>
      <ListRow
        leading={<Avatar name={teacher.displayName} seed={teacher.id} />}
        title={teacher.displayName}
        subtitle={teacher.email}
      />
      <Body>{t('signIn.link.signedInMessage')}</Body>
      <Column>
        <Button
          label={t('signIn.link.keepAccount')}
          onPress={() => navigation.goBack()}
        />
        <OpenAppButton />
        <SignOutButton />
      </Column>
    </WorkspaceScreen>
  );
}
