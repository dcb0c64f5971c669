import type { FilingPurpose } from '@noticebook/domain';
import type { IconName } from '@/components/ui';

export const filingPurposeIcons: Record<FilingPurpose, IconName> = {
  artifact: 'collections-bookmark',
  submission: 'assignment-turned-in',
  goalTrial: 'flag',
};
