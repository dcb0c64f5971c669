import { ChangeGroupScreen } from '@/screens/ChangeGroup/ChangeGroupScreen';
import { DevicesScreen } from '@/screens/Devices/DevicesScreen';
import { NameEditorScreen } from '@/screens/NameEditor/NameEditorScreen';
import { PasswordEditorScreen } from '@/screens/PasswordEditor/PasswordEditorScreen';
import { RecentlyDeletedScreen } from '@/screens/RecentlyDeleted/RecentlyDeletedScreen';
import { RefusedChangeScreen } from '@/screens/RefusedChange/RefusedChangeScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { SignInLinkScreen } from '@/screens/SignInLink/SignInLinkScreen';
import { UnsyncedScreen } from '@/screens/Unsynced/UnsyncedScreen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  NameEditor: { screen: NameEditorScreen, linking: 'settings/name' },
  PasswordEditor: {
    screen: PasswordEditorScreen,
    linking: 'settings/password',
  },
  Devices: { screen: DevicesScreen, linking: 'settings/devices' },
  RecentlyDeleted: { screen: RecentlyDeletedScreen, linking: 'deleted' },
  SignInLink: { screen: SignInLinkScreen, linking: 'sign-in-link' },
  Unsynced: { screen: UnsyncedScreen, linking: 'unsynced/:group' },
  RefusedChange: { screen: RefusedChangeScreen, linking: 'changes/:entryId' },
  ChangeGroup: { screen: ChangeGroupScreen, linking: 'changes/:entryId/group' },
};
