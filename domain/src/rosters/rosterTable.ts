import { z } from 'zod';

const rosterFieldSchema = z.enum([
  'fullName',
  'firstName',
  'lastName',
  'secondLastName',
  'externalId',
  'email',
  'className',
]);
export type RosterField = z.output<typeof rosterFieldSchema>;

/** `automatic` reads "Last, First" where a name has a comma, and otherwise "First Last". */
const nameOrderSchema = z.enum([
  'automatic',
  'firstLast',
  'lastFirst',
  'twoLastNamesFirst',
]);
export type NameOrder = z.output<typeof nameOrderSchema>;
export const NAME_ORDERS = nameOrderSchema.options;

const columnMappingSchema = z.object({
  /** The column index of each field. `fullName` excludes the other name fields. */
  columns: z.partialRecord(rosterFieldSchema, z.int()),
  /** Applies to `fullName` only. */
  nameOrder: nameOrderSchema,
});
export type ColumnMapping = z.output<typeof columnMappingSchema>;

const ambiguitySchema = z.object({
  code: z.enum([
    'noHeadings',
    'noNameColumn',
    'duplicateColumns',
    'guardianEmail',
  ]),
  row: z.int(),
  /** The heading concerned, if any. */
  text: z.string(),
});
export type RosterAmbiguity = z.output<typeof ambiguitySchema>;

const tableRowSchema = z.object({
  /** From 1, as a spreadsheet shows it. */
  row: z.int(),
  cells: z.array(z.string()),
  /** Why the row yields no student under any mapping. */
  exclusion: z
    .enum(['note', 'notStudent', 'inactive', 'extraCells'])
    .optional(),
});
export type TableRow = z.output<typeof tableRowSchema>;

/** One sheet or text, with the suggested meaning of its columns. */
const rosterTableSchema = z.object({
  sheetName: z.string().nullable(),
  /** One for each column. Empty where a column has no heading. */
  headings: z.array(z.string()),
  rows: z.array(tableRowSchema),
  mapping: columnMappingSchema,
  /** If set, `mapping` is a guess that the user must confirm or correct. */
  ambiguity: ambiguitySchema.nullable(),
});
export type RosterTable = z.output<typeof rosterTableSchema>;

export const rosterTablesSchema = z.tuple(
  [rosterTableSchema],
  rosterTableSchema,
);
export type RosterTables = z.output<typeof rosterTablesSchema>;
