import { ChangeGroupScreen } from '@/screens/ChangeGroup/ChangeGroupScreen';
import { RefusedChangeScreen } from '@/screens/RefusedChange/RefusedChangeScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { UnsyncedScreen } from '@/screens/Unsynced/UnsyncedScreen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Unsynced: { screen: UnsyncedScreen, linking: 'unsynced/:group' },
  RefusedChange: { screen: RefusedChangeScreen, linking: 'changes/:entryId' },
  ChangeGroup: { screen: ChangeGroupScreen, linking: 'changes/:entryId/group' },
};
