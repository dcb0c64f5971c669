import { ArchivedClassesScreen } from '@/screens/ArchivedClasses/ArchivedClassesScreen';
import { ClassScreen } from '@/screens/Class/ClassScreen';
import { ClassEditorScreen } from '@/screens/ClassEditor/ClassEditorScreen';
import { DashboardScreen } from '@/screens/Dashboard/DashboardScreen';

export const classRoutes = {
  Dashboard: { screen: DashboardScreen, linking: '' },
  ClassEditor: { screen: ClassEditorScreen, linking: 'class-editor' },
  ArchivedClasses: {
    screen: ArchivedClassesScreen,
    linking: 'archived-classes',
  },
  Class: { screen: ClassScreen, linking: 'classes/:classId' },
};
