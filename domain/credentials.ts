import { z } from 'zod';

import { MIN_PASSWORD_LENGTH } from '@/constants/sync';
import { credentialText } from '@/constants/text/account';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, credentialText.emailRequired)
  .regex(z.regexes.unicodeEmail, credentialText.emailInvalid);

/** A password is never trimmed, and an existing one may have any length. */
export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, credentialText.passwordRequired),
});

export const newAccountSchema = signInSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH, credentialText.passwordTooShort),
});
export const passwordResetSchema = signInSchema.pick({ email: true });
export const reauthenticationSchema = signInSchema.pick({ password: true });

export type Credentials = z.infer<typeof signInSchema>;
