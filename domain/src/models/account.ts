import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createNullableTextSchema,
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

export const SIGN_IN_LINK_MINUTES = 15;
export const SIGN_IN_CODE_LENGTH = 8;

/** Accepts spaces, dashes and the invisible characters that copying from a mail adds. */
export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .min(1)
  .regex(/^\d*$/)
  .length(SIGN_IN_CODE_LENGTH);

export const mailLanguageSchema = z.enum(['en', 'es']);
export type MailLanguage = z.output<typeof mailLanguageSchema>;

export const linkRequestSchema = z.object({
  email: emailSchema,
  language: mailLanguageSchema.nullish(),
});

export const codeCredentialsSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});
export type CodeCredentials = z.output<typeof codeCredentialsSchema>;

/** How a client that signs in names itself in the list of devices. */
export const deviceLabelSchema = z.object({
  deviceName: createNullableTextSchema(LIMITS.nameLength).optional(),
});
export type DeviceLabel = z.output<typeof deviceLabelSchema>;

export const signInOptionsSchema = z.object({
  product: z.literal('noticebook'),
  magicLink: z.boolean(),
});
export type SignInOptions = z.output<typeof signInOptionsSchema>;

export const accountSchema = z.object({
  teacher: teacherSchema,
  hasPassword: z.boolean(),
  /** True shortly after signing in by link or code: a new password then needs no other proof. */
  canResetPassword: z.boolean(),
});
export type Account = z.output<typeof accountSchema>;

export const accountEditSchema = teacherSchema.pick({ displayName: true });
export type AccountEdit = z.output<typeof accountEditSchema>;

export const passwordChangeSchema = z.object({
  newPassword: newPasswordSchema,
  currentPassword: credentialsSchema.shape.password.nullish(),
  /** A mailed code, in place of `currentPassword`. */
  code: signInCodeSchema.nullish(),
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const signedInDeviceSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  browser: z.string().nullable(),
  system: z.string().nullable(),
  isCurrent: z.boolean(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema,
});
export type SignedInDevice = z.output<typeof signedInDeviceSchema>;

export const deviceListSchema = z.object({
  items: z.array(signedInDeviceSchema),
});
