import { getIssueReason } from '@noticebook/domain/signIn';
import type { TFunction } from 'i18next';
import type { z } from 'zod';

/** Formats a schema issue for the teacher. */
export function translateIssue(
  t: TFunction,
  issue: z.core.$ZodRawIssue,
): string {
  const reason = getIssueReason(issue);
  if (reason) return t(`errors.fields.${reason}`, { example: 7.5 });
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'array') return t('errors.fields.tooFew', { limit });
      if (issue.origin !== 'string')
        return t('errors.fields.tooSmall', { limit });
      return limit === 1
        ? t('errors.fields.required')
        : t('errors.fields.tooShort', { limit });
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'array')
        return t('errors.fields.tooMany', { limit });
      return issue.origin === 'string'
        ? t('errors.fields.tooLong', { limit })
        : t('errors.fields.tooBig', { limit });
    }
    case 'invalid_type':
      return issue.expected === 'int'
        ? t('errors.fields.notInteger')
        : t('errors.fields.required');
    case 'invalid_format':
      return issue.format === 'email'
        ? t('errors.fields.invalidEmail')
        : t('errors.fields.invalid');
    default:
      return t('errors.fields.invalid');
  }
}
