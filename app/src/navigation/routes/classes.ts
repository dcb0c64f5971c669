import { ClassScreen } from '@/screens/Class/ClassScreen';
import { ClassEditorScreen } from '@/screens/ClassEditor/ClassEditorScreen';
import { DashboardScreen } from '@/screens/Dashboard/DashboardScreen';

export const classRoutes = {
  Dashboard: { screen: DashboardScreen, linking: '' },
  ClassEditor: { screen: ClassEditorScreen, linking: 'class-editor' },
  Class: { screen: ClassScreen, linking: 'classes/:classId' },
};
