export { publishDueAnnouncementsCommand } from './commands/announcements';
export type { Command, CommandContext } from './commands/command';
export {
  buildEdit,
  findConflicts,
  type Edit,
  type FieldConflict,
  type SeenValues,
} from './commands/edits';
export { attachMediaCommand } from './commands/evidence';
export * from './commands/execute';
export { newFilingSchema } from './commands/filings';
export { requireRecord } from './commands/lookups';
export * from './commands/recreate';
export * from './commands/registry';
export type { MatchedStudent } from './commands/studentImport';
export * from './limits';
export * from './models/account';
export * from './models/activity';
export * from './models/announcement';
export * from './models/evidence';
export * from './models/fields';
export * from './models/filing';
export * from './models/goal';
export * from './models/grade';
export * from './models/matrix';
export * from './models/module';
export * from './models/schoolClass';
export * from './models/student';
export * from './protocol';
export * from './records/memoryRecords';
export * from './records/records';
export * from './records/recordTransaction';
export * from './records/resources';
export * from './refusal';
export * from './rosters';
export * from './routes';
export * from './rules/announcements';
export * from './rules/coverage';
export * from './rules/feedback';
export * from './rules/goals';
export * from './rules/grades';
export * from './rules/gradingForm';
export * from './rules/mentions';
export * from './rules/modules';
export * from './rules/names';
export * from './rules/overview';
export * from './rules/points';
export * from './rules/ratings';
export * from './rules/reminders';
export * from './rules/search';
export * from './rules/trials';
export * from './validation';
export * from './mediaProtocol';
export * from './serverAddress';
export * from './exports/csv';
export * from './exports/fileName';
export * from './exports/canvas';
export * from './exports/moodle';
export * from './exports/spreadsheet';
export * from './exports/studentKeys';
export * from './exports/trials';
export * from './rules/gradebook';
export * from './reports';
export * from './rules/disclosure';
