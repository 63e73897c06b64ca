import { z } from 'zod';

import { RULES } from '../constants/rules.generated';

export const displayNameSchema = z
  .string()
  .trim()
  .min(RULES.displayNameMinLength)
  .max(RULES.displayNameMaxLength);

const emailSchema = z.string().trim().pipe(z.email());

export const registrationSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: z.string().min(RULES.passwordMinLength).max(RULES.passwordMaxLength),
});

/** Has the fields of `registrationSchema`, so that one form keeps its text in both modes. */
export const signInSchema = z.object({
  displayName: z.string(),
  email: emailSchema,
  password: z.string().min(1).max(RULES.passwordMaxLength),
});

export type CredentialFields = z.infer<typeof registrationSchema>;
