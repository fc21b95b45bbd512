/** Staff accounts and their rules, shared by the back office and the command line. */
import { idSchema, nameSchema } from '@lajur/core/schemas';
import { z } from 'zod';

export const SESSION_COOKIE_PREFIX = 'lajur';

export const PASSWORD_LENGTH = { min: 12, max: 128 };

/** How long a failed password attempt counts towards the sign-in limit. */
export const ATTEMPT_WINDOW_MINUTES = 15;
export const passwordSchema = z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max);

const staffRoleSchema = z.enum(['administrator', 'staff']);

export const newStaffSchema = z.object({
  name: nameSchema,
  email: z.string().trim().toLowerCase().pipe(z.email().max(254)),
  password: passwordSchema,
  role: staffRoleSchema,
  /** Null for administrators and national staff. */
  operatorId: idSchema.nullable(),
});
export type NewStaff = z.infer<typeof newStaffSchema>;

export interface Staff extends Omit<NewStaff, 'password'> {
  id: string;
  isDisabled: boolean;
}
