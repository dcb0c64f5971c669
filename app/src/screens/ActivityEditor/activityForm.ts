import type { activityFieldsSchema } from '@noticebook/domain';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type ActivityFields = z.output<typeof activityFieldsSchema>;

export type ActivityForm = UseFormReturn<
  z.input<typeof activityFieldsSchema>,
  unknown,
  ActivityFields
>;

export const BLANK_ACTIVITY: ActivityFields = {
  title: '',
  type: 'assignment',
  description: '',
  moduleId: null,
  dueAt: null,
  maxPoints: null,
  matrixId: null,
};
