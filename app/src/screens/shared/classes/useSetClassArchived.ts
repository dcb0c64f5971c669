import { buildEdit, type SchoolClass } from '@noticebook/domain';
import { useToast } from '@/components/ui';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useRunAction } from '../actions/useRunAction';

/** Returns a function that archives or restores a class. */
export function useSetClassArchived(): (
  schoolClass: SchoolClass,
  archived: boolean,
) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useRunAction();
  const updateClass = useCommand('updateClass');
  return (schoolClass, archived) =>
    runAction(async () => {
      await updateClass({
        id: schoolClass.id,
        ...buildEdit(schoolClass, { archived }),
      });
      showToast({
        message: archived ? t('classes.archived') : t('classes.restored'),
      });
    });
}
