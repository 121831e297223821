import {z} from 'zod';
import {toLookupKey} from '../utils/text';

export const CODE_LENGTH = 6;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

// The server has the exact rule. This one only catches an incomplete address,
// and allows the dots of older carrier addresses.
const emailSchema = z
  .string()
  .overwrite(toLookupKey)
  .min(1, 'errors.field.required')
  .regex(/^[^@]+@[^@.]+(\.[^@.]+)+$/, 'errors.field.invalid_email');

const codeSchema = z
  .string()
  .overwrite(extractCodeDigits)
  .regex(/^\d{6}$/, 'auth.codeFormat');

/** Returns the first `CODE_LENGTH` digits of typed or pasted text, in half-width form. */
export function extractCodeDigits(text: string): string {
  return toLookupKey(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

const currentPasswordSchema = z.string().min(1, 'errors.field.required');

// The server counts code points, not UTF-16 code units.
const newPasswordSchema = z
  .string()
  .refine(
    password => [...password].length >= MIN_PASSWORD_LENGTH,
    'auth.passwordTooShort',
  )
  .refine(
    password => [...password].length <= MAX_PASSWORD_LENGTH,
    'auth.passwordTooLong',
  );

const adultConfirmationSchema = z
  .boolean()
  .refine(Boolean, 'errors.field.adult_confirmation_required');

export const codeRequestSchema = z.object({email: emailSchema});

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const codeSignInSchema = z.object({
  code: codeSchema,
  is_adult_confirmed: adultConfirmationSchema,
});

export const signUpSchema = z.object({
  code: codeSchema,
  password: newPasswordSchema,
  is_adult_confirmed: adultConfirmationSchema,
});

export const passwordResetSchema = z.object({
  code: codeSchema,
  password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  current_password: currentPasswordSchema,
  password: newPasswordSchema,
});

/** For an account that has only signed in by code. */
export const firstPasswordSchema = passwordChangeSchema.extend({
  current_password: z.string(),
});
