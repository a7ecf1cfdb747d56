import { z } from 'zod';

// formSchemas.test.js compares these limits with server/openapi.json. The age rule is the server's.
export const LIMITS = { minPasswordLength: 8, maxPasswordLength: 256, minBirthYear: 1900 };

// The server counts code points after NFC normalisation.
const countCharacters = (text) => [...text.normalize('NFC')].length;

// Each message is a key under `validation` in the `auth` namespace.
const email = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'email' }).regex(/@.+\..+/, 'email'));

const password = z
  .string()
  .refine((text) => countCharacters(text) <= LIMITS.maxPasswordLength, 'passwordTooLong');

export const signInSchema = z.object({ email, password: password.min(1, 'passwordMissing') });

export const signUpSchema = z.object({
  email,
  password: password.refine(
    (text) => countCharacters(text) >= LIMITS.minPasswordLength,
    'passwordTooShort',
  ),
  birthYear: z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^\d{4}$/, 'birthYear')
    .transform(Number)
    .refine((year) => year >= LIMITS.minBirthYear && year <= new Date().getFullYear(), 'birthYear'),
  isAdultConfirmed: z.literal(true, 'adultConfirmation'),
  hasAcceptedTerms: z.literal(true, 'terms'),
});
