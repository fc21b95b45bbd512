'use server';
/** Sign-in, sign-out and password change. None of better-auth's HTTP endpoints is mounted. */
import { headers } from 'next/headers';
import type { ActionFailure, ActionResult } from '@/lib/actions/actionResult';
import { rejectFields } from '@/lib/actions/rejectFields';
import { readText } from '@/lib/actions/formData';
import { runStaffAction } from '@/lib/auth/access';
import { runPasswordAttempt } from '@/lib/auth/passwordAttempts';
import type { AttemptOutcome } from '@/lib/auth/passwordAttempts';
import { RETURN_PATH_PARAMETER, toReturnPath } from '@/lib/auth/returnPath';
import { ATTEMPT_WINDOW_MINUTES, PASSWORD_LENGTH, passwordSchema } from '@/lib/auth/staff';
import { getMessages } from '@/lib/i18n/server';
import { getAuth, getPool } from '@/lib/runtime';
import { passwordMessages, signInMessages } from './messages';

async function attemptPassword(
  email: string,
  verifyPassword: (headers: Headers) => Promise<unknown>,
): Promise<AttemptOutcome> {
  const requestHeaders = await headers();
  const ipAddress = requestHeaders.get('x-forwarded-for') ?? '';
  return runPasswordAttempt(getPool(), { email, ipAddress }, () => verifyPassword(requestHeaders));
}

async function rejectRateLimited(): Promise<ActionFailure> {
  return {
    status: 'invalid',
    message: (await getMessages(signInMessages)).rateLimited(ATTEMPT_WINDOW_MINUTES),
  };
}

export async function signInStaff(formData: FormData): Promise<ActionResult> {
  const body = { email: readText(formData, 'email').trim(), password: readText(formData, 'password') };
  const outcome = await attemptPassword(body.email, (headers) =>
    getAuth().api.signInEmail({ body, headers }),
  );
  if (outcome === 'rate_limited') return rejectRateLimited();
  if (outcome === 'rejected')
    return { status: 'invalid', message: (await getMessages(signInMessages)).rejected };
  return { status: 'success', redirectTo: toReturnPath(readText(formData, RETURN_PATH_PARAMETER)) };
}

/** Removing the cookie renders the current page again, which then redirects to the sign-in page. */
export async function signOutStaff(): Promise<void> {
  await getAuth().api.signOut({ headers: await headers() });
}

export async function changeOwnPassword(formData: FormData): Promise<ActionResult> {
  return runStaffAction(async (staff) => {
    const messages = await getMessages(passwordMessages);
    const newPassword = readText(formData, 'newPassword');
    if (!passwordSchema.safeParse(newPassword).success) {
      return rejectFields({ newPassword: messages.invalidLength(PASSWORD_LENGTH.min, PASSWORD_LENGTH.max) });
    }
    if (newPassword !== readText(formData, 'confirmation'))
      return rejectFields({ confirmation: messages.mismatch });

    const body = {
      currentPassword: readText(formData, 'currentPassword'),
      newPassword,
      revokeOtherSessions: true,
    };
    const outcome = await attemptPassword(staff.email, (headers) =>
      getAuth().api.changePassword({ body, headers }),
    );
    if (outcome === 'rate_limited') return rejectRateLimited();
    if (outcome === 'rejected') return rejectFields({ currentPassword: messages.rejected });
    return { status: 'success', message: messages.changed };
  });
}
