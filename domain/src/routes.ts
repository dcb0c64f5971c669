import kebabCase from 'lodash/kebabCase.js';
import type { CommandCall, CommandName } from './commands/registry';
import type { Resource } from './records/resources';

export type WriteMethod = 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface CommandRoute {
  method: WriteMethod;
  /** Each `:parameter` is a field of the command's input. The other fields form the JSON body. */
  path: string;
  /** The response is `{items}` instead of one record. */
  returnsList?: true;
  /** The body may also be one element of the input's `items`. The response is then that one record. */
  acceptsSingleItem?: true;
}

export const commandRoutes: Record<CommandName, CommandRoute> = {
  createClass: { method: 'POST', path: '/classes' },
  updateClass: { method: 'PATCH', path: '/classes/:id' },
  deleteClass: { method: 'DELETE', path: '/classes/:id' },
  rollOverClass: { method: 'POST', path: '/classes/:classId/rollover' },
  deleteRollover: { method: 'DELETE', path: '/rollovers/:id' },
  enrolStudent: { method: 'PUT', path: '/classes/:id/students/:studentId' },
  unenrolStudent: {
    method: 'DELETE',
    path: '/classes/:id/students/:studentId',
  },
  importStudents: { method: 'POST', path: '/classes/:id/students' },
  createStudent: { method: 'POST', path: '/students' },
  updateStudent: { method: 'PATCH', path: '/students/:id' },
  deleteStudent: { method: 'DELETE', path: '/students/:id' },
  createEvidence: { method: 'POST', path: '/evidence' },
  updateEvidence: { method: 'PATCH', path: '/evidence/:id' },
  deleteEvidence: { method: 'DELETE', path: '/evidence/:id' },
  deleteEvidenceBatch: {
    method: 'DELETE',
    path: '/evidence',
    returnsList: true,
  },
  createFilings: {
    method: 'POST',
    path: '/filings',
    returnsList: true,
    acceptsSingleItem: true,
  },
  updateFiling: { method: 'PATCH', path: '/filings/:id' },
  deleteFiling: { method: 'DELETE', path: '/filings/:id' },
  deleteFilings: { method: 'DELETE', path: '/filings', returnsList: true },
  restoreEvidence: { method: 'POST', path: '/deleted-evidence/:id/restore' },
  restoreFilings: {
    method: 'POST',
    path: '/deleted-filings/restore',
    returnsList: true,
  },
  purgeEvidence: {
    method: 'DELETE',
    path: '/deleted-evidence',
    returnsList: true,
  },
  purgeFilings: {
    method: 'DELETE',
    path: '/deleted-filings',
    returnsList: true,
  },
  repeatErasure: { method: 'POST', path: '/erasures' },
  createActivity: { method: 'POST', path: '/activities' },
  updateActivity: { method: 'PATCH', path: '/activities/:id' },
  deleteActivity: { method: 'DELETE', path: '/activities/:id' },
  deleteActivities: {
    method: 'DELETE',
    path: '/activities',
    returnsList: true,
  },
  copyActivity: {
    method: 'POST',
    path: '/activities/:id/copies',
    returnsList: true,
  },
  saveGrade: { method: 'PUT', path: '/activities/:id/grades/:studentId' },
  createMatrix: { method: 'POST', path: '/matrices' },
  updateMatrix: { method: 'PATCH', path: '/matrices/:id' },
  deleteMatrix: { method: 'DELETE', path: '/matrices/:id' },
  createGoal: { method: 'POST', path: '/goals' },
  updateGoal: { method: 'PATCH', path: '/goals/:id' },
  deleteGoal: { method: 'DELETE', path: '/goals/:id' },
  deleteGoals: { method: 'DELETE', path: '/goals', returnsList: true },
  recordTrial: { method: 'POST', path: '/trials' },
  createModule: { method: 'POST', path: '/modules' },
  updateModule: { method: 'PATCH', path: '/modules/:id' },
  deleteModule: { method: 'DELETE', path: '/modules/:id' },
  reorderModules: {
    method: 'PUT',
    path: '/classes/:id/module-order',
    returnsList: true,
  },
  createAnnouncement: { method: 'POST', path: '/announcements' },
  updateAnnouncement: { method: 'PATCH', path: '/announcements/:id' },
  deleteAnnouncement: { method: 'DELETE', path: '/announcements/:id' },
};

export function getResourcePath(resource: Resource): string {
  return `/${kebabCase(resource)}`;
}

export interface CommandRequest {
  method: WriteMethod;
  path: string;
  body: Record<string, unknown>;
}

export function buildCommandRequest({
  name,
  input,
}: CommandCall): CommandRequest {
  const route = commandRoutes[name];
  const body: Record<string, unknown> = { ...input };
  const segments: string[] = [];
  for (const segment of route.path.split('/')) {
    if (segment.startsWith(':')) {
      const parameter = segment.slice(1);
      segments.push(encodeURIComponent(String(body[parameter])));
      delete body[parameter];
    } else {
      segments.push(segment);
    }
  }
  return { method: route.method, path: segments.join('/'), body };
}
