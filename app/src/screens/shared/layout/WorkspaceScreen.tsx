import {
  DrawerActions,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen, type ScreenProps } from '@/components/layouts';
import { IconButton } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useRecordProblem } from '@/hooks/problems';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { ProblemNotice } from '../changes/ProblemNotice';
import { SyncBanner } from '../changes/SyncBanner';
import { useGoBack } from './useGoBack';

export interface WorkspaceScreenProps extends Omit<ScreenProps, 'banner'> {
  /** A destination of the drawer: on a phone its header has the menu button. */
  isDestination?: boolean;
  /** The records that the screen is about. The oldest refused change of one of them shows at the top. */
  recordIds?: string[];
  /** The screen presents refused changes itself, so no strip points to them. */
  showsProblems?: boolean;
}

/** The layout of every signed-in screen: Back, the menu button, the sync banner and refused changes. */
export function WorkspaceScreen({
  isDestination = false,
  recordIds = [],
  showsProblems = false,
  headerActions,
  toolbar,
  children,
  ...screenProps
}: WorkspaceScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const route = useRoute();
  const goBack = useGoBack();
  const { hasRail } = useWindowLayout();
  // A destination that another screen opened needs Back even beside the rail.
  const isOpenedFromMenu = useNavigationState(
    state => state.routes[1]?.key === route.key,
  );
  const hasBackButton =
    route.name !== 'Dashboard' &&
    !(isDestination && hasRail && isOpenedFromMenu);

  const ownProblem = useRecordProblem(recordIds);
  const notice = ownProblem && <ProblemNotice problem={ownProblem} />;
  // A page that does not scroll has no margins, so its notice goes in the toolbar.
  const toolbarNotice = screenProps.scroll === false ? notice : undefined;

  return (
    <Screen
      onBack={hasBackButton ? goBack : undefined}
      banner={<SyncBanner linksToProblems={!showsProblems && !ownProblem} />}
      headerActions={
        <>
          {headerActions}
          {isDestination && !hasRail && (
            <IconButton
              icon="menu"
              label={t('shell.openMenu')}
              onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            />
          )}
        </>
      }
      toolbar={
        (toolbarNotice ?? toolbar) ? (
          <>
            {toolbarNotice}
            {toolbar}
          </>
        ) : undefined
      }
      {...screenProps}>
      {!toolbarNotice && notice}
      {children}
    </Screen>
  );
}
