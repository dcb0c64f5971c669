import pick from 'lodash/pick';

type RouteName = keyof ReactNavigation.RootParamList;

interface RouteAddress {
  name: string;
  params?: object;
}

/** The screens that belong to a destination of the menu. */
const PARENT_NAMES: Record<string, RouteName | undefined> = {
  NameEditor: 'Settings',
  PasswordEditor: 'Settings',
  Devices: 'Settings',
  RecentlyDeleted: 'Settings',
  WorkspaceExport: 'Settings',
  Unsynced: 'Settings',
  RefusedChange: 'Settings',
  ChangeGroup: 'Settings',
  MatrixEditor: 'Matrices',
  FileEvidence: 'Inbox',
  FileBatch: 'Inbox',
  Filing: 'Review',
} satisfies Partial<Record<RouteName, RouteName>>;

/** The screen of each record that an address can name, innermost first. */
const RECORD_SCREENS = [
  { name: 'Filing', idParam: 'filingId' },
  { name: 'Goal', idParam: 'goalId' },
  { name: 'GradingQueue', idParam: 'activityId' },
  { name: 'StudentProfile', idParam: 'studentId' },
  { name: 'Class', idParam: 'classId' },
] satisfies { name: RouteName; idParam: string }[];

/** The screen that `route` belongs to, or undefined if that is the Dashboard. */
export function getParentRoute({
  name,
  params = {},
}: RouteAddress): RouteAddress | undefined {
  const parentName = PARENT_NAMES[name];
  if (parentName) return { name: parentName };
  // Review's ids are filters.
  if (name === 'Review') return undefined;
  const parent = RECORD_SCREENS.find(
    screen => screen.name !== name && screen.idParam in params,
  );
  return parent && { name: parent.name, params: pick(params, parent.idParam) };
}
