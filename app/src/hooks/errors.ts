import {
  ERROR_CODES,
  formatStudentName,
  Refusal,
  type RefusalCode,
  type RefusalDetails,
} from '@noticebook/domain/signIn';
import { useContext } from 'react';
import { useFormatters } from '@/components/texts';
import { useTranslation } from '@/locales/useTranslation';
import { ApiError, type ApiFailure } from '@/services/api/apiResult';
import {
  EntryTooLargeError,
  StorageWriteError,
} from '@/services/storage/writeErrors';
import { useServices, WorkspaceContext } from './session';

/** Returns a function that formats a refusal, from the device or from the server, for the teacher. */
export function useDescribeRefusal(): (
  refusal: RefusalDetails & { code: string },
) => string {
  const { t, i18n } = useTranslation();
  const { formatList } = useFormatters();
  const workspace = useContext(WorkspaceContext);
  return ({ code, field, ids = [], limit }) => {
    if (code === 'conflict' && field === 'confirmedIds')
      return t('errors.deleteConflict');
    if (code === 'notFound')
      return t(`errors.deletedReferences.${field}`, {
        defaultValue: t('errors.refusals.notFound'),
      });
    if (!i18n.exists(`errors.refusals.${code}`))
      return t('errors.refusals.invalid');
    const students = ids.flatMap(
      id => workspace?.store.records.get('students', id) ?? [],
    );
    const names = formatList(students.map(formatStudentName));
    return t(`errors.refusals.${code as RefusalCode}`, { names, limit });
  };
}

/** Returns a function that formats any thrown error for the teacher, and reports the unexpected ones. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const describeRefusal = useDescribeRefusal();

  function describeApiFailure(failure: ApiFailure): string {
    switch (failure.kind) {
      case 'unreachable':
        return t('errors.noConnection');
      case 'failed':
        return t('errors.serverFailed');
      case 'throttled':
        return t('errors.throttled');
      case 'unauthorized':
        if (failure.error.code === ERROR_CODES.wrongCode)
          return describeRefusal(failure.error);
        if (failure.error.code === ERROR_CODES.accountDisabled)
          return t('errors.accountDisabled');
        return failure.error.code === ERROR_CODES.wrongCredentials
          ? t('errors.wrongCredentials')
          : t('errors.signedOut');
      case 'refused':
        return describeRefusal(failure.error);
    }
  }

  return error => {
    if (error instanceof Refusal)
      return describeRefusal({ code: error.code, ...error.details });
    if (error instanceof ApiError) return describeApiFailure(error.failure);
    if (error instanceof StorageWriteError) return t('errors.storageFull');
    if (error instanceof EntryTooLargeError) return t('errors.tooLarge');
    crashReporter?.reportError(error);
    return t('errors.unexpected');
  };
}
