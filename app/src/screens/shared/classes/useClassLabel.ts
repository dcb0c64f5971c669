import type { SchoolClass } from '@noticebook/domain';
import { useTranslation } from '@/locales/useTranslation';

/** Returns a function that names a student's classes in one line, marking the archived ones. */
export function useClassLabel(): (classes: SchoolClass[]) => string {
  const { t } = useTranslation();
  return classes =>
    classes
      .map(({ name, archived }) =>
        archived ? t('students.archivedClass', { name }) : name,
      )
      .join(', ') || t('students.noClass');
}
