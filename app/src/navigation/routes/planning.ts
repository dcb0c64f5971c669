import { AnnouncementEditorScreen } from '@/screens/AnnouncementEditor/AnnouncementEditorScreen';

export const planningRoutes = {
  AnnouncementEditor: {
    screen: AnnouncementEditorScreen,
    linking: 'announcement-editor',
  },
};
