import type { z } from 'zod';
import { LIMITS } from './limits';
import { Refusal } from './refusal';

const issueMessages = {
  required: 'A value is required',
  invalidCharacter:
    'Text must not contain U+0000, a lone surrogate or over 30 consecutive combining marks',
  invalidNumber: 'Expected a number such as 7, 7.5 or "7,5"',
  tooManyDecimals: 'Expected at most 2 decimal places',
  dateOutOfRange: 'Expected a year from 1970 to 2999',
  nameRequired: 'firstName and lastName must not both be empty',
} as const;

/** Identifies a custom schema issue. The app maps each reason to translated text. */
export type IssueReason = keyof typeof issueMessages;

/** Options for `refine` that tag its issue with `reason`. */
export function tagIssue(reason: IssueReason): {
  params: { reason: IssueReason };
} {
  return { params: { reason } };
}

export function getIssueReason(
  issue: z.core.$ZodRawIssue,
): IssueReason | undefined {
  return issue.code === 'custom' ? issue.params?.reason : undefined;
}

function getIssueMessage(issue: z.core.$ZodRawIssue): string | undefined {
  const reason = getIssueReason(issue);
  return reason && issueMessages[reason];
}

/** The dotted path of an issue. An invalid object key is arbitrary client text, so it is left out. */
function getIssueField(issue: z.core.$ZodIssue): string | undefined {
  const path =
    issue.code === 'invalid_key' ? issue.path.slice(0, -1) : issue.path;
  return path.join('.') || undefined;
}

function getIssueLimit(issue: z.core.$ZodIssue): number | undefined {
  if (issue.code === 'too_big') return Number(issue.maximum);
  if (issue.code === 'too_small') return Number(issue.minimum);
  return undefined;
}

/** zod builds an issue for every invalid value, which for one megabyte of JSON can exhaust the heap. */
function assertValueCount(input: unknown): void {
  const limit = LIMITS.inputValueCount;
  const pendingValues = [input];
  let valueCount = 0;
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value !== 'object' || value === null) continue;
    const children = Object.values(value);
    valueCount += children.length;
    if (valueCount > limit) {
      throw new Refusal(
        'invalid',
        `input: exceeds the limit of ${limit} fields and list elements`,
        { limit },
      );
    }
    for (const child of children) pendingValues.push(child);
  }
}

/** Parses `input`, or throws an `invalid` refusal that names the first failing field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  assertValueCount(input);
  const result = schema.safeParse(input, { error: getIssueMessage });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue && getIssueField(issue);
  throw new Refusal('invalid', `${field ?? 'input'}: ${issue?.message}`, {
    field,
    limit: issue && getIssueLimit(issue),
  });
}
