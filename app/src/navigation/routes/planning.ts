import { AnnouncementEditorScreen } from '@/screens/AnnouncementEditor/AnnouncementEditorScreen';
import { ModuleCopyScreen } from '@/screens/ModuleCopy/ModuleCopyScreen';

export const planningRoutes = {
  AnnouncementEditor: {
    screen: AnnouncementEditorScreen,
    linking: 'announcement-editor',
  },
  ModuleCopy: { screen: ModuleCopyScreen, linking: 'modules/:moduleId/copy' },
};
