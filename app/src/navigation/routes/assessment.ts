import { ActivityEditorScreen } from '@/screens/ActivityEditor/ActivityEditorScreen';
import { GradingScreen } from '@/screens/Grading/GradingScreen';
import { GradingQueueScreen } from '@/screens/GradingQueue/GradingQueueScreen';
import { MatricesScreen } from '@/screens/Matrices/MatricesScreen';
import { MatrixEditorScreen } from '@/screens/MatrixEditor/MatrixEditorScreen';

export const assessmentRoutes = {
  Matrices: { screen: MatricesScreen, linking: 'matrices' },
  MatrixEditor: { screen: MatrixEditorScreen, linking: 'matrix-editor' },
  ActivityEditor: { screen: ActivityEditorScreen, linking: 'activity-editor' },
  GradingQueue: {
    screen: GradingQueueScreen,
    linking: 'activities/:activityId',
  },
  Grading: {
    screen: GradingScreen,
    linking: 'activities/:activityId/grades/:studentId',
  },
};
