export * from './buildTable';
export { foldWords, normalizeCell, sampleColumn } from './cells';
export * from './classAssignment';
export { parseDelimitedText } from './delimitedText';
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
