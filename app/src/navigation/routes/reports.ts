import { StudentExportScreen } from '@/screens/Export/StudentExportScreen';
import { WorkspaceExportScreen } from '@/screens/Export/WorkspaceExportScreen';
import { StudentReportScreen } from '@/screens/StudentReport/StudentReportScreen';

export const reportRoutes = {
  StudentReport: {
    screen: StudentReportScreen,
    linking: 'students/:studentId/report',
  },
  StudentExport: {
    screen: StudentExportScreen,
    linking: 'students/:studentId/export',
  },
  WorkspaceExport: {
    screen: WorkspaceExportScreen,
    linking: 'settings/export',
  },
};
