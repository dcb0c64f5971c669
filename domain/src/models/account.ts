import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  idSchema,
  instantSchema,
  storableStringSchema,
  titleSchema,
} from './fields';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

const passwordSchema = storableStringSchema.max(LIMITS.nameLength);

export const newPasswordSchema = passwordSchema.min(LIMITS.minPasswordLength);

export const teacherSchema = z.object({
  id: idSchema,
  email: emailSchema,
  displayName: titleSchema,
  createdAt: instantSchema,
});
export type Teacher = z.output<typeof teacherSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1),
});
export type Credentials = z.output<typeof credentialsSchema>;

export const signInResponseSchema = z.object({
  token: z.string(),
  teacher: teacherSchema,
});
export type SignInResponse = z.output<typeof signInResponseSchema>;
