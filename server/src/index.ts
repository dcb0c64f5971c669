export {
  addTeacher,
  findTeacherByEmail,
  type NewTeacher,
} from './auth/teachers';
export { createServer, type ServerOptions } from './createServer';
export { describeConnectionError } from './database/connectionError';
export { OperatorError } from './operatorError';
export {
  loadEnvironment,
  parseSettings,
  type Environment,
  type Settings,
} from './settings';
