'use server';
/** Administrators add, change and disable accounts, and reset passwords. */
import type { ActionResult } from '@/lib/actions/actionResult';
import { readText } from '@/lib/actions/formData';
import { rejectFields } from '@/lib/actions/rejectFields';
import { passwordMessages } from '@/components/account/messages';
import { runAdministratorAction } from '@/lib/auth/access';
import { newStaffSchema, PASSWORD_LENGTH } from '@/lib/auth/staff';
import { addStaff, resetStaffPassword, updateStaff } from '@/lib/auth/staffStore';
import type { StaffOutcome } from '@/lib/auth/staffStore';
import { getMessages } from '@/lib/i18n/server';
import { getPool } from '@/lib/runtime';
import type { ZodType } from 'zod';
import { listAccessLevels } from './accessLevels';
import { staffMessages } from './messages';

async function reportOutcome(outcome: StaffOutcome): Promise<ActionResult> {
  const messages = await getMessages(staffMessages);
  if (outcome === 'saved') return { status: 'success', message: messages.saved, redirectTo: '/staff' };
  if (outcome === 'email_taken') return rejectFields({ email: messages.refusals[outcome] });
  return { status: 'invalid', message: messages.refusals[outcome] };
}

/** Validates the fields that `schema` names, and passes them to `saveValues`. */
async function submitStaffForm<Values>(
  formData: FormData,
  schema: ZodType<Values>,
  saveValues: (values: Values) => Promise<StaffOutcome>,
): Promise<ActionResult> {
  const accessLevel = (await listAccessLevels()).find(({ value }) => value === readText(formData, 'access'));
  const result = schema.safeParse({
    name: readText(formData, 'name'),
    email: readText(formData, 'email'),
    password: readText(formData, 'password'),
    ...accessLevel?.access,
  });
  if (result.success) return reportOutcome(await saveValues(result.data));

  const { fieldErrors } = await getMessages(staffMessages);
  const password = (await getMessages(passwordMessages)).invalidLength(
    PASSWORD_LENGTH.min,
    PASSWORD_LENGTH.max,
  );
  const invalidNames = result.error.issues.map(({ path }) => (path[0] === 'role' ? 'access' : path[0]));
  return rejectFields(
    Object.fromEntries(
      Object.entries({ ...fieldErrors, password }).filter(([name]) => invalidNames.includes(name)),
    ),
  );
}

export async function addStaffAccount(formData: FormData): Promise<ActionResult> {
  return runAdministratorAction((actor) =>
    submitStaffForm(formData, newStaffSchema, (values) => addStaff(getPool(), actor.email, values)),
  );
}

export async function updateStaffAccount(formData: FormData): Promise<ActionResult> {
  return runAdministratorAction((actor) =>
    submitStaffForm(formData, newStaffSchema.omit({ email: true, password: true }), (values) =>
      updateStaff(getPool(), actor.email, readText(formData, 'staffId'), values),
    ),
  );
}

export async function resetAccountPassword(formData: FormData): Promise<ActionResult> {
  return runAdministratorAction((actor) =>
    submitStaffForm(formData, newStaffSchema.pick({ password: true }), ({ password }) =>
      resetStaffPassword(getPool(), actor.email, readText(formData, 'staffId'), password),
    ),
  );
}

export async function setAccountDisabled(formData: FormData): Promise<ActionResult> {
  return runAdministratorAction(async (actor) => {
    const isDisabled = readText(formData, 'isDisabled') === 'true';
    return reportOutcome(
      await updateStaff(getPool(), actor.email, readText(formData, 'staffId'), { isDisabled }),
    );
  });
}
