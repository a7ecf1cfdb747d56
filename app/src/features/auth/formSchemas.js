import { z } from 'zod/v3';

// formSchemas.test.js compares these limits with server/openapi.json. The age rule is the server's.
export const LIMITS = {
  minPasswordLength: 8,
  maxPasswordLength: 256,
  minBirthYear: 1900,
  codeLength: 6,
};

// zod's `email()` refuses the non-ASCII addresses that the server accepts.
const EMAIL_PATTERN = /^[^\s@"]{1,64}@[^\s@]+\.[^\s@]+$/u;

// The server counts code points after NFC normalisation.
const countCharacters = (text) => [...text.normalize('NFC')].length;

// Each message is a key under `validation` in the `auth` namespace.
const email = z.string().trim().regex(EMAIL_PATTERN, 'email');

const password = z
  .string()
  .refine((text) => countCharacters(text) <= LIMITS.maxPasswordLength, 'passwordTooLong');

const currentPassword = password.refine((text) => text !== '', 'passwordMissing');

const newPassword = password.refine(
  (text) => countCharacters(text) >= LIMITS.minPasswordLength,
  'passwordTooShort',
);

const keepDigits = (text) => text.normalize('NFKC').replace(/\D/g, '');

/** Returns the code field's next value. A whole code pasted after `previousCode` replaces it. */
export function extractCode(text, previousCode) {
  const addedDigits = text.startsWith(previousCode)
    ? keepDigits(text.slice(previousCode.length))
    : '';
  const digits = addedDigits.length >= LIMITS.codeLength ? addedDigits : keepDigits(text);
  return digits.slice(0, LIMITS.codeLength);
}

export const signInSchema = z.object({ email, password: currentPassword });

export const passwordChangeSchema = z.object({ currentPassword, newPassword });

export const resetRequestSchema = z.object({ email });

export const resetConfirmationSchema = z.object({
  code: z.string().length(LIMITS.codeLength, 'code'),
  newPassword,
});

export const signUpSchema = z.object({
  email,
  password: newPassword,
  birthYear: z
    .string()
    .transform((text) => text.normalize('NFKC').trim())
    .refine((text) => /^\d{4}$/.test(text), 'birthYear')
    .transform(Number)
    .refine((year) => year >= LIMITS.minBirthYear && year <= new Date().getFullYear(), 'birthYear'),
  isAdultConfirmed: z.boolean().refine(Boolean, 'adultConfirmation'),
  hasAcceptedTerms: z.boolean().refine(Boolean, 'terms'),
});
