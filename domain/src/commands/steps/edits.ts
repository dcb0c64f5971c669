import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { LIMITS } from '../../limits';
import { idSchema } from '../../models/fields';
import { Refusal } from '../../refusal';

/** For each edited field, the values that the client has seen there. */
const seenValuesSchema = z.record(
  z.string().regex(/^\w{1,64}$/),
  z.array(z.unknown()).max(LIMITS.seenValueCount),
);
export type SeenValues = z.output<typeof seenValuesSchema>;

/** The changed fields of a record, with the values that they replace. */
export type Edit<Fields> = Partial<Fields> & { was?: SeenValues };

type FieldValues = Record<string, unknown>;

export interface FieldConflict {
  field: string;
  storedValue: unknown;
  submittedValue: unknown;
}

/** The input for an update. `emptyValues` holds what null means for each optional field that does not store null. */
export function createEditSchema<Shape extends z.ZodRawShape>(
  fieldsSchema: z.ZodObject<Shape>,
  emptyValues: { [Field in keyof Shape]?: z.output<Shape[Field]> } = {},
) {
  const shape = mapValues(fieldsSchema.shape, (schema, field) =>
    field in emptyValues
      ? z.nullable(schema).transform(value => value ?? emptyValues[field])
      : schema,
  );
  return z
    .object(shape as Shape)
    .partial()
    .extend({
      id: idSchema,
      was: seenValuesSchema
        .nullable()
        .transform(was => was ?? {})
        .optional(),
    });
}

/** Builds the edit that changes `original`, as the user saw it, into `values`. */
export function buildEdit<Fields extends FieldValues>(
  original: NoInfer<Record<keyof Fields, unknown>>,
  values: Fields,
): Edit<Fields> {
  const changes: FieldValues = {};
  const was: SeenValues = {};
  for (const [field, value] of Object.entries(values)) {
    if (value === undefined || isEqual(value, original[field])) continue;
    changes[field] = value;
    was[field] = [original[field]];
  }
  return { ...(changes as Partial<Fields>), was };
}

const EMPTY_VALUES = [undefined, null, '', [], {}];

/** Deep equality, under which all representations of an unset field are equal. */
function isEquivalent(first: unknown, second: unknown): boolean {
  const isUnset = (value: unknown): boolean =>
    EMPTY_VALUES.some(emptyValue => isEqual(value, emptyValue));
  return isEqual(first, second) || (isUnset(first) && isUnset(second));
}

/** The edited fields whose stored value is neither the submitted one nor one that the client has seen. */
export function findConflicts(
  record: FieldValues,
  edit: Edit<FieldValues>,
): FieldConflict[] {
  return Object.entries(record).flatMap(([field, storedValue]) => {
    const submittedValue = edit[field];
    const seenValues = edit.was?.[field];
    if (submittedValue === undefined || seenValues === undefined) return [];
    const isExpected = [submittedValue, ...seenValues].some(value =>
      isEquivalent(value, storedValue),
    );
    return isExpected ? [] : [{ field, storedValue, submittedValue }];
  });
}

/** Returns `record` with the edit's fields, or refuses a conflict or a change to one of `immutableFields`. */
export function applyEdit<Row extends { id: string }>(
  record: Row,
  edit: NoInfer<Edit<Row>>,
  immutableFields: NoInfer<keyof Row & string>[] = [],
): Row {
  const [conflict] = findConflicts(record, edit);
  if (conflict) {
    const { field, storedValue, submittedValue } = conflict;
    throw new Refusal(
      'conflict',
      `${field}: stored value ${JSON.stringify(storedValue)} is not listed in was.${field}, so ${JSON.stringify(submittedValue)} was not saved`,
      { field, ids: [record.id] },
    );
  }
  const changes = Object.entries(edit).filter(
    ([field, value]) => field !== 'was' && value !== undefined,
  );
  const editedRecord: Row = { ...record, ...Object.fromEntries(changes) };
  for (const field of immutableFields) {
    if (!isEqual(editedRecord[field], record[field])) {
      throw new Refusal(
        'immutableField',
        `${field}: cannot be changed by an update`,
        { field, ids: [record.id] },
      );
    }
  }
  return editedRecord;
}
