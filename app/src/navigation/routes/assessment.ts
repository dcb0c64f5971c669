import { ActivityCopyScreen } from '@/screens/ActivityCopy/ActivityCopyScreen';
import { ActivityEditorScreen } from '@/screens/ActivityEditor/ActivityEditorScreen';
import { GradebookScreen } from '@/screens/Gradebook/GradebookScreen';
import { GradebookExportScreen } from '@/screens/GradebookExport/GradebookExportScreen';
import { GradingScreen } from '@/screens/Grading/GradingScreen';
import { GradingQueueScreen } from '@/screens/GradingQueue/GradingQueueScreen';
import { MatricesScreen } from '@/screens/Matrices/MatricesScreen';
import { MatrixEditorScreen } from '@/screens/MatrixEditor/MatrixEditorScreen';

export const assessmentRoutes = {
  Matrices: { screen: MatricesScreen, linking: 'matrices' },
  MatrixEditor: { screen: MatrixEditorScreen, linking: 'matrix-editor' },
  ActivityEditor: { screen: ActivityEditorScreen, linking: 'activity-editor' },
  ActivityCopy: {
    screen: ActivityCopyScreen,
    linking: 'activities/:activityId/copy',
  },
  Gradebook: { screen: GradebookScreen, linking: 'classes/:classId/gradebook' },
  GradebookExport: {
    screen: GradebookExportScreen,
    linking: 'classes/:classId/gradebook/export',
  },
  GradingQueue: {
    screen: GradingQueueScreen,
    linking: 'activities/:activityId',
  },
  Grading: {
    screen: GradingScreen,
    linking: 'activities/:activityId/grades/:studentId',
  },
};
