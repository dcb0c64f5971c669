const CLASS = 'Year 3 Science';
const STUDENT = 'Ada Okafor';
const ACTIVITY = 'Bean diary';

interface CatalogueEntry {
  /** The address below `/app/`. `{name}` is an id from `seedScreenRecords`. */
  path: string;
  heading: string;
  /** The heading that Back leads to after a link or a reload. */
  parent?: string;
  /** The start of the selected tab's label. */
  tab?: string;
}

function listScreens(
  parent: string,
  headingsByPath: Record<string, string>,
): CatalogueEntry[] {
  return Object.entries(headingsByPath).map(([path, heading]) => ({
    path,
    heading,
    parent,
  }));
}

function listTabs(
  path: string,
  heading: string,
  tabs: string[],
): CatalogueEntry[] {
  return tabs.map(tab => ({
    path: `${path}?tab=${tab.toLowerCase()}`,
    heading,
    parent: 'Dashboard',
    tab,
  }));
}

/** Every signed-in screen and tab. `test/app/accessibility/screens.test.tsx` fails if a route is missing. */
export const SCREEN_CATALOGUE: CatalogueEntry[] = [
  { path: '', heading: 'Dashboard' },
  ...listTabs('classes/{class}', CLASS, [
    'Students',
    'Activities',
    'Modules',
    'Announcements',
    'Goals',
  ]),
  ...listTabs('students/{student}', STUDENT, [
    'Overview',
    'Evidence',
    'Goals',
    'Grades',
  ]),
  ...listTabs('matrices', 'Quality matrices', ['Current', 'Archived']),
  {
    path: 'classes/{class}/coverage?tab=students',
    heading: 'Coverage',
    parent: CLASS,
    tab: 'Evidence by week',
  },
  {
    path: 'classes/{class}/coverage?tab=goals',
    heading: 'Coverage',
    parent: CLASS,
    tab: 'Goals to try',
  },
  ...listScreens('Dashboard', {
    inbox: 'Inbox',
    import: 'Import classes',
    'modules/{module}/copy': 'Copy to other classes',
    review: 'Review',
    settings: 'Settings',
    search: 'Student search',
    'capture?mode=text': 'Capture',
    'class-editor': 'Create class',
    'archived-classes': 'Archived classes',
    'activities/{activity}': ACTIVITY,
    'goals/{goal}': 'Goal',
    'trials/{goal}': 'Record trials',
    'trials/{goal},{secondGoal}': 'Record trials',
    'sign-in-link': 'Already signed in',
    'no/such/screen': 'Page not found',
  }),
  ...listScreens(CLASS, {
    'class-editor?classId={class}': 'Edit class',
    'classes/{class}/new-term': 'Roll into a new term',
    'classes/{class}/import': 'Import students',
    'classes/{class}/gradebook': 'Gradebook',
    'classes/{class}/gradebook/export': 'Export grades',
    'announcement-editor?classId={class}': 'New announcement',
    'goal-editor?classId={class}': 'Add goal',
  }),
  ...listScreens(STUDENT, {
    'student-editor?studentId={student}': 'Edit student',
    'sittings/{sitting}/{student}': STUDENT,
    'students/{student}/media': 'Photos and videos',
    'students/{student}/report': 'Report',
    'students/{student}/export': 'Export everything',
    'students/{student}/delete': 'Delete student',
  }),
  ...listScreens(ACTIVITY, {
    'activity-editor?activityId={activity}': 'Edit activity',
    'activities/{activity}/copy': 'Copy to other classes',
    'activities/{activity}/grades/{student}': STUDENT,
  }),
  ...listScreens('Inbox', {
    'evidence/{note}/file': 'File evidence',
    'inbox/file/{note},{secondNote}': 'File evidence',
  }),
  ...listScreens('Review', { 'filings/{filing}': 'Text' }),
  ...listScreens('Text', {
    'filings/{filing}/move': 'Move filing',
    'evidence/{filedNote}/edit?filingId={filing}': 'Edit details',
  }),
  ...listScreens('Quality matrices', {
    'matrix-editor?matrixId={matrix}': 'Edit matrix',
  }),
  ...listScreens('Settings', {
    'settings/name': 'Your name',
    'settings/password': 'Your password',
    'settings/devices': 'Signed-in devices',
    'settings/export': 'Export everything',
    deleted: 'Recently deleted',
    'unsynced/problems': 'Needs attention',
    'changes/{refusedEntry}/group': 'Waiting for this change',
    'changes/{refusedEntry}': 'Needs attention',
  }),
];

/** Replaces each `{name}` in `path` with `ids[name]`. */
export function buildAddress(path: string, ids: Record<string, string>) {
  return `/app/${path.replace(/\{(\w+)\}/g, (_match, name) => ids[name])}`;
}
