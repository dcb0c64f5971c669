import { useFormatters } from '@/components/texts';
import { useToast } from '@/components/ui';
import { useDescribeError } from '@/hooks/errors';
import { useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';

/**
 * Returns a function that repeats a form's save for each of `classIds`. It never rejects, because
 * submitting the form again would duplicate the earlier saves. After a failure, it names the
 * remaining classes in a toast and resolves to false.
 */
export function useSaveInOtherClasses(): (
  classIds: string[],
  saveInClass: (classId: string) => Promise<unknown>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { store } = useWorkspace();
  const showToast = useToast();
  const describeError = useDescribeError();
  return async (classIds, saveInClass) => {
    for (const [index, classId] of classIds.entries()) {
      try {
        await saveInClass(classId);
      } catch (error) {
        const names = classIds
          .slice(index)
          .map(
            id =>
              store.records.get('classes', id)?.name ??
              t('changes.unnamedRecords.classes'),
          );
        showToast({
          tone: 'error',
          message: t('copies.partlySaved', {
            names: formatList(names),
            reason: describeError(error),
          }),
        });
        return false;
      }
    }
    return true;
  };
}
