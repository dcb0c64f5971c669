import { goalSchema } from '@noticebook/domain';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

export const goalFormSchema = goalSchema.pick({
  studentId: true,
  title: true,
  description: true,
  targetTrials: true,
});

export type GoalFields = z.output<typeof goalFormSchema>;

export type GoalFormControl = Control<
  z.input<typeof goalFormSchema>,
  unknown,
  GoalFields
>;

export const BLANK_GOAL: Omit<GoalFields, 'studentId'> = {
  title: '',
  description: '',
  targetTrials: 5,
};
