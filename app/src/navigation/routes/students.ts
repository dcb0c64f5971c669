import { StudentEditorScreen } from '@/screens/StudentEditor/StudentEditorScreen';
import { StudentProfileScreen } from '@/screens/StudentProfile/StudentProfileScreen';

export const studentRoutes = {
  StudentEditor: { screen: StudentEditorScreen, linking: 'student-editor' },
  StudentProfile: {
    screen: StudentProfileScreen,
    linking: 'students/:studentId',
  },
};
