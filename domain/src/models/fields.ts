import { z } from 'zod';
import { LIMITS } from '../limits';
import { parseDecimal, roundPoints } from '../rules/points';
import { tagIssue } from '../validation';

/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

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
  return storableStringSchema.trim().normalize('NFC').max(maxLength);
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

export const decimalSchema = z
  .number()
  .refine(
    value => Number.isInteger(value) || roundPoints(value) === value,
    tagIssue('tooManyDecimals'),
  );

export const pointsSchema = decimalSchema.min(0).max(LIMITS.points);
