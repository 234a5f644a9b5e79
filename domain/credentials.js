// The rules of the sign-in, sign-up and password forms. Their messages are shown to users.
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your email address.')
  .regex(z.regexes.html5Email, 'Enter an email address like name@example.com.');
const passwordSchema = z.string().min(1, 'Enter your password.');
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const passwordResetSchema = z.object({ email: emailSchema });
export const reauthenticationSchema = z.object({ password: passwordSchema });
