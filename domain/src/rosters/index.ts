export * from './buildTable';
export { sampleColumn } from './cells';
export * from './classAssignment';
export { buildClassKey } from './identity';
export * from './importCalls';
export * from './matching';
export {
  rosterStudentSchema,
  type RosterStudent,
  type RowProblemCode,
  type SkipCode,
} from './readRow';
export * from './readStudents';
export * from './rosterError';
export * from './rosterTable';
