import type { StudentWithClasses } from '@/hooks/students/students';

export type ProfileTabName = 'overview' | 'evidence' | 'goals' | 'grades';

export interface ProfileTabProps extends StudentWithClasses {
  /** The class that the profile was opened from. */
  classId: string | undefined;
  onSelectTab(name: ProfileTabName): void;
  onEditClasses(): void;
}
