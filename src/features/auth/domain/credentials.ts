import { z } from 'zod';

import { PasswordUpdateSchema } from '@/api/generated/schemas.gen';
import type { MagicLinkPurpose } from '@/api/generated/types.gen';
import { emailRule } from '@/forms/rules';

export interface LinkRequest {
  email: string;
  purpose: MagicLinkPurpose;
}

const CODE_LENGTH = 8;
const { minLength, maxLength } = PasswordUpdateSchema.properties.newPassword;

export const NEW_PASSWORD_HELPER = `At least ${minLength} characters. A few words together work well.`;

const newPasswordRule = z
  .string()
  .min(minLength, `Use at least ${minLength} characters.`)
  .max(maxLength, `Use ${maxLength} characters or fewer.`);

export const signInSchema = z.object({
  email: emailRule,
  password: z.string().min(1, 'Enter your password, or tap “Email me a link”.'),
});

export const codeSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .length(CODE_LENGTH, `Enter the ${CODE_LENGTH} letters and numbers from the email.`),
});

export const newPasswordSchema = z.object({ newPassword: newPasswordRule });

export function buildPasswordChangeSchema(hasPassword: boolean) {
  return newPasswordSchema.extend({
    currentPassword: z.string().min(hasPassword ? 1 : 0, 'Enter your current password.'),
  });
}
