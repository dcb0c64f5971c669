import { GoalScreen } from '@/screens/Goal/GoalScreen';
import { GoalEditorScreen } from '@/screens/GoalEditor/GoalEditorScreen';
import {
  ClassesImportScreen,
  RosterImportScreen,
} from '@/screens/RosterImport/RosterImportScreen';
import { StudentDeletionScreen } from '@/screens/StudentDeletion/StudentDeletionScreen';
import { StudentEditorScreen } from '@/screens/StudentEditor/StudentEditorScreen';
import { StudentMediaScreen } from '@/screens/StudentMedia/StudentMediaScreen';
import { StudentProfileScreen } from '@/screens/StudentProfile/StudentProfileScreen';
import { StudentSearchScreen } from '@/screens/StudentSearch/StudentSearchScreen';

export const studentRoutes = {
  StudentSearch: { screen: StudentSearchScreen, linking: 'search' },
  StudentEditor: { screen: StudentEditorScreen, linking: 'student-editor' },
  ClassesImport: { screen: ClassesImportScreen, linking: 'import' },
  RosterImport: {
    screen: RosterImportScreen,
    linking: 'classes/:classId/import',
  },
  StudentProfile: {
    screen: StudentProfileScreen,
    linking: 'students/:studentId',
  },
  StudentMedia: {
    screen: StudentMediaScreen,
    linking: 'students/:studentId/media',
  },
  StudentDeletion: {
    screen: StudentDeletionScreen,
    linking: 'students/:studentId/delete',
  },
  Goal: { screen: GoalScreen, linking: 'goals/:goalId' },
  GoalEditor: { screen: GoalEditorScreen, linking: 'goal-editor' },
};
