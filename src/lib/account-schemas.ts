import * as z from 'zod/mini';

import { normalizeDigits } from './text';

// The rules of the account forms, for the app and the manager. Each message is a key under
// `validation` in the `auth` translations.

const MAX_DISPLAY_NAME_LENGTH = 80;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

/** Removes the spaces and dashes that people put in a code, and folds its case and digits. */
function normalizeCode(text: string): string {
  return normalizeDigits(text.normalize('NFKC'))
    .replace(/[\s\u200B-\u2015\u2212-]/g, '')
    .toUpperCase();
}

const email = z.pipe(
  z.string().check(z.trim(), z.toLowerCase()),
  z.email({ error: 'email', pattern: z.regexes.unicodeEmail }),
);
const currentPassword = z.string().check(z.minLength(1, 'passwordRequired'));
const newPassword = z
  .string()
  .check(
    z.minLength(MIN_PASSWORD_LENGTH, 'passwordTooShort'),
    z.maxLength(MAX_PASSWORD_LENGTH, 'passwordTooLong'),
  );

export const displayNameSchema = z
  .string()
  .check(
    z.trim(),
    z.minLength(1, 'nameRequired'),
    z.maxLength(MAX_DISPLAY_NAME_LENGTH, 'nameTooLong'),
  );

export const signInSchema = z.object({ email, password: currentPassword });

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email,
  password: newPassword,
});

export const forgotPasswordSchema = z.object({ email });

export const resetPasswordSchema = z.object({
  code: z.string().check(z.overwrite(normalizeCode), z.minLength(1, 'resetCode')),
  newPassword,
});

export const changePasswordSchema = z.object({ currentPassword, newPassword });

export const deleteAccountSchema = z.object({ password: currentPassword });

export const joinTeamSchema = z.object({
  teamCode: z.string().check(z.overwrite(normalizeCode), z.regex(/^[A-Z0-9]{6,10}$/, 'teamCode')),
});

export const profileSchema = z.object({
  displayName: displayNameSchema,
  title: z.string().check(z.trim(), z.maxLength(MAX_DISPLAY_NAME_LENGTH, 'nameTooLong')),
});
