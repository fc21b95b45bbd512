/** The one access check: every page, server action and route handler starts with a function from here. */
import { cookies, headers } from 'next/headers';
import { notFound, redirect } from 'next/navigation';
import { cache } from 'react';
import type { ActionResult } from '../actions/actionResult';
import { BASE_PATH } from '../basePath';
import { publishContent } from '../db/publish';
import type { PublishResult } from '../db/publishTypes';
import { commonMessages } from '../i18n/commonMessages';
import { getMessages } from '../i18n/server';
import { getAuth, getContent, getPool } from '../runtime';
import { buildHref } from '../searchParams';
import { RETURN_PATH_HEADER, RETURN_PATH_PARAMETER, toReturnPath } from './returnPath';
import { findForbiddenChanges, isHiddenRecord } from './scope';
import type { RecordAddress } from './scope';
import type { Staff } from './staff';
import { findStaff } from './staffStore';

const SIGN_IN_PATH = '/sign-in';

/** Thrown inside `runStaffAction`, which turns it into a `forbidden` result. */
export class AccessDeniedError extends Error {}

/** Reads the session and the account from the database on every request, so a change applies at once. */
export const findSignedInStaff = cache(async (): Promise<Staff | null> => {
  // Unlike `headers()`, `cookies()` includes a session that an action has just replaced.
  const cookieHeaders = new Headers({ cookie: (await cookies()).toString() });
  const session = await getAuth().api.getSession({ headers: cookieHeaders });
  const staff = session && (await findStaff(getPool(), session.user.id));
  return staff && !staff.isDisabled ? staff : null;
});

async function getSignInHref(): Promise<string> {
  const returnPath = toReturnPath((await headers()).get(RETURN_PATH_HEADER));
  return returnPath === '/' ? SIGN_IN_PATH : buildHref(SIGN_IN_PATH, { [RETURN_PATH_PARAMETER]: returnPath });
}

/** For pages. */
export async function requireStaff(): Promise<Staff> {
  return (await findSignedInStaff()) ?? redirect(await getSignInHref());
}

/** For route handlers, where `redirect` does not add the base path. */
export async function requireStaffForDownload(): Promise<Staff> {
  return (await findSignedInStaff()) ?? redirect(`${BASE_PATH}${SIGN_IN_PATH}`);
}

export async function requireAdministrator(): Promise<Staff> {
  const staff = await requireStaff();
  return staff.role === 'administrator' ? staff : notFound();
}

/** For server actions. A refusal is returned and not redirected, so the form keeps what was typed. */
export async function runStaffAction<Data = undefined>(
  runAction: (staff: Staff) => Promise<ActionResult<Data>>,
): Promise<ActionResult<Data>> {
  const messages = await getMessages(commonMessages);
  const staff = await findSignedInStaff();
  if (!staff) {
    return {
      status: 'signed_out',
      message: messages.signedOut,
      details: [{ label: messages.signInAgain, href: SIGN_IN_PATH }],
    };
  }
  try {
    return await runAction(staff);
  } catch (error) {
    if (error instanceof AccessDeniedError)
      return { status: 'forbidden', message: error.message || messages.forbidden };
    throw error;
  }
}

export function runAdministratorAction(
  runAction: (staff: Staff) => Promise<ActionResult>,
): Promise<ActionResult> {
  return runStaffAction((staff) => {
    if (staff.role !== 'administrator') throw new AccessDeniedError();
    return runAction(staff);
  });
}

export async function assertRecordVisible(staff: Staff, address: RecordAddress): Promise<void> {
  if (isHiddenRecord(staff, await getContent(), address)) throw new AccessDeniedError();
}

/** The back office's only way to publish. The scope is checked under the publish lock. */
export async function publishAsStaff(
  staff: Staff,
  planChanges: Parameters<typeof publishContent>[2],
  options: { dryRun?: boolean } = {},
): Promise<PublishResult> {
  const messages = await getMessages(commonMessages);
  return publishContent(getPool(), { ...options, actor: staff.email }, async (current) => {
    const changes = await planChanges(current);
    if (findForbiddenChanges(staff, current, changes).length > 0)
      throw new AccessDeniedError(messages.outsideScope);
    return changes;
  });
}
