import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { parseDecimal, roundPoints } from '../rules/points';
import { tagIssue } from '../validation';

/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Unicode's stream-safe limit is 30. Normalising a longer run takes quadratic time. */
const EXCESSIVE_COMBINING_MARKS = /\p{M}{31}/u;

export const idSchema = z.guid().toLowerCase();

export function createIdListSchema(maxCount: number) {
  return z
    .array(idSchema)
    .max(maxCount)
    .overwrite(ids => [...new Set(ids)]);
}

/** An ISO 8601 instant, normalised to UTC so that string order is time order. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(instant => new Date(instant).toISOString())
  .refine(
    instant => instant >= '1970' && instant < '3000',
    tagIssue('dateOutOfRange'),
  );

/** A string that PostgreSQL can store. */
export const storableStringSchema = z
  .string()
  .refine(
    text => !UNSTORABLE_CHARACTER.test(text),
    tagIssue('invalidCharacter'),
  );

export function createTextSchema(maxLength: number) {
  return storableStringSchema
    .refine(text => !EXCESSIVE_COMBINING_MARKS.test(text), {
      ...tagIssue('invalidCharacter'),
      abort: true,
    })
    .trim()
    .normalize('NFC')
    .max(maxLength);
}

/** Text for which blank means unset. */
export function createNullableTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite(text => text || null);
}

export const titleSchema = createTextSchema(LIMITS.nameLength).min(1);

/** A JSON number, or the text of a number field. Blank text becomes null. */
export const numberInputSchema = z
  .union([z.number(), z.string(), z.null()])
  .transform(value => (typeof value === 'string' ? parseDecimal(value) : value))
  .refine(value => !Number.isNaN(value), tagIssue('invalidNumber'));

/** Turns -0 into 0, as JSON serialisation does. */
export const numberSchema = z.number().overwrite(value => value || 0);

export const decimalSchema = numberSchema.refine(
  value => Number.isInteger(value) || roundPoints(value) === value,
  tagIssue('tooManyDecimals'),
);

export const pointsSchema = decimalSchema.min(0).max(LIMITS.points);

type InsertShape<Shape extends z.ZodRawShape, RequiredField> = {
  [Field in keyof Shape]: Field extends RequiredField
    ? Shape[Field]
    : z.ZodOptional<z.ZodNullable<Shape[Field]>>;
};

/** The input for a new record: each field outside `requiredFields` may be omitted or null. */
export function createInsertSchema<
  Shape extends z.ZodRawShape,
  RequiredField extends keyof Shape = never,
>(
  schema: z.ZodObject<Shape>,
  requiredFields: RequiredField[] = [],
): z.ZodObject<InsertShape<Shape, RequiredField>> {
  const shape = mapValues(schema.shape, (fieldSchema, field) =>
    requiredFields.includes(field as RequiredField)
      ? fieldSchema
      : z.nullish(fieldSchema),
  );
  return z.object(shape as InsertShape<Shape, RequiredField>);
}
