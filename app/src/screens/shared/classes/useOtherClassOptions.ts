import { useActiveClasses } from '@/hooks/classes/classes';
import type { Option } from '../editors/OptionDialog';

/** The active classes other than `classId`. They show their terms only if those differ. */
export function useOtherClassOptions(classId: string): Option<string>[] {
  const classes = useActiveClasses();
  const hasSeveralTerms = new Set(classes.map(({ term }) => term)).size > 1;
  return classes
    .filter(({ id }) => id !== classId)
    .map(({ id, name, term }) => ({
      value: id,
      label: name,
      description: hasSeveralTerms ? term : undefined,
    }));
}
