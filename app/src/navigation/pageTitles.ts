import type { ParseKeys, TFunction } from 'i18next';

type RouteName = keyof ReactNavigation.RootParamList;

/** A screen's own title can hold a student's name, which must stay out of the browser's history. */
const TITLE_KEYS = {
  ActivityCopy: 'copies.copyToClasses',
  ActivityEditor: 'activities.types.activity',
  AnnouncementEditor: 'classes.tabs.announcements',
  ArchivedClasses: 'classes.archiveTitle',
  Capture: 'evidence.capture',
  ChangeGroup: 'changes.title',
  Class: 'classes.title',
  ClassEditor: 'classes.title',
  ClassesImport: 'rosters.importClasses',
  ClassRollover: 'copies.rollOver',
  Coverage: 'coverage.title',
  Dashboard: 'dashboard.title',
  Devices: 'account.devices.title',
  EvidenceEditor: 'evidence.detailsTitle',
  FileBatch: 'filing.title',
  FileEvidence: 'filing.title',
  Filing: 'filing.detailTitle',
  FilingEditor: 'filing.moveTitle',
  Goal: 'goals.screenTitle',
  GoalEditor: 'goals.screenTitle',
  Gradebook: 'gradebook.title',
  GradebookExport: 'gradebook.export.title',
  Grading: 'grading.title',
  GradingQueue: 'grading.title',
  Inbox: 'evidence.inbox',
  Matrices: 'matrices.title',
  MatrixEditor: 'activities.matrix',
  ModuleCopy: 'copies.copyToClasses',
  NameEditor: 'account.name.title',
  NotFound: 'shell.notFound',
  PasswordEditor: 'account.password.title',
  RecentlyDeleted: 'recentlyDeleted.title',
  RecordTrials: 'trials.record',
  RefusedChange: 'changes.title',
  Review: 'review.title',
  RosterImport: 'rosters.title',
  Settings: 'settings.title',
  SignInLink: 'signIn.link.signedInTitle',
  Sitting: 'trials.title',
  StudentDeletion: 'studentDeletion.title',
  StudentEditor: 'profile.title',
  StudentExport: 'reports.export.title',
  StudentMedia: 'consent.mediaTitle',
  StudentProfile: 'profile.title',
  StudentReport: 'reports.title',
  StudentSearch: 'search.title',
  Unsynced: 'settings.title',
  WorkspaceExport: 'reports.export.title',
} as const satisfies Record<RouteName, ParseKeys>;

/** The title of the browser's tab. */
export function getPageTitle(t: TFunction, routeName = ''): string {
  const appName = t('common.appName');
  if (!(routeName in TITLE_KEYS)) return appName;
  return `${t(TITLE_KEYS[routeName as RouteName])} · ${appName}`;
}
