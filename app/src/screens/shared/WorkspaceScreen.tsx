import { DrawerActions, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from '@/components/layouts';
import { IconButton } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useWindowLayout } from '@/themes';
import { SyncBanner } from './SyncBanner';

export interface WorkspaceScreenProps extends Omit<ScreenProps, 'banner'> {
  /** A destination of the drawer: on a phone its header has the menu button. */
  isDestination?: boolean;
}

/** The layout of every signed-in screen: Back, the menu button and the sync banner. */
export function WorkspaceScreen({
  isDestination = false,
  headerActions,
  ...screenProps
}: WorkspaceScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const route = useRoute();
  const { isWide } = useWindowLayout();
  const hasBackButton =
    route.name !== 'Dashboard' && !(isDestination && isWide);
  return (
    <Screen
      onBack={hasBackButton ? () => navigation.goBack() : undefined}
      banner={<SyncBanner />}
      headerActions={
        <>
          {headerActions}
          {isDestination && !isWide && (
            <IconButton
              icon="menu"
              label={t('shell.openMenu')}
              onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            />
          )}
        </>
      }
      {...screenProps}
    />
  );
}
