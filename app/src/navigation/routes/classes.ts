import { ArchivedClassesScreen } from '@/screens/ArchivedClasses/ArchivedClassesScreen';
import { ClassScreen } from '@/screens/Class/ClassScreen';
import { ClassEditorScreen } from '@/screens/ClassEditor/ClassEditorScreen';
import { ClassRolloverScreen } from '@/screens/ClassRollover/ClassRolloverScreen';
import { CoverageScreen } from '@/screens/Coverage/CoverageScreen';
import { DashboardScreen } from '@/screens/Dashboard/DashboardScreen';

export const classRoutes = {
  Dashboard: { screen: DashboardScreen, linking: '' },
  ClassEditor: { screen: ClassEditorScreen, linking: 'class-editor' },
  ArchivedClasses: {
    screen: ArchivedClassesScreen,
    linking: 'archived-classes',
  },
  Class: { screen: ClassScreen, linking: 'classes/:classId' },
  Coverage: { screen: CoverageScreen, linking: 'classes/:classId/coverage' },
  ClassRollover: {
    screen: ClassRolloverScreen,
    linking: 'classes/:classId/new-term',
  },
};
