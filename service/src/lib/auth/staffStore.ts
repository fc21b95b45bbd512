/** Queries and changes staff accounts. Every change is logged, for administrators only. */
import { hashPassword } from 'better-auth/crypto';
import type { Pool, PoolClient } from 'pg';
import { appendChangeLog } from '../db/changeLog';
import { acquireTransactionLock, runInTransaction } from '../db/pool';
import type { Queryable } from '../db/pool';
import { clearPasswordAttempts } from './passwordAttempts';
import type { NewStaff, Staff } from './staff';

const STAFF_COLUMNS = 'id, name, email, role, operator_id AS "operatorId", is_disabled AS "isDisabled"';

type StaffChanges = Partial<Pick<Staff, 'name' | 'role' | 'operatorId' | 'isDisabled'>>;
type StaffRefusal = 'email_taken' | 'unknown_operator' | 'unknown_staff' | 'last_administrator';
export type StaffOutcome = 'saved' | StaffRefusal;

export async function listStaff(database: Queryable): Promise<Staff[]> {
  const { rows } = await database.query<Staff>(
    `SELECT ${STAFF_COLUMNS} FROM staff ORDER BY is_disabled, lower(name), email`,
  );
  return rows;
}

export async function findStaff(database: Queryable, staffId: string): Promise<Staff | undefined> {
  const { rows } = await database.query<Staff>(`SELECT ${STAFF_COLUMNS} FROM staff WHERE id = $1`, [staffId]);
  return rows[0];
}

async function isUnknownOperator(client: PoolClient, operatorId: string | null): Promise<boolean> {
  if (operatorId === null) return false;
  const { rowCount } = await client.query('SELECT FROM operators WHERE id = $1 FOR KEY SHARE', [operatorId]);
  return rowCount === 0;
}

async function endSessions(client: PoolClient, staffId: string): Promise<void> {
  await client.query('DELETE FROM staff_sessions WHERE "userId" = $1', [staffId]);
}

async function logStaffChange(
  client: PoolClient,
  actor: string,
  change: { key: string; before: object | null; after: object },
): Promise<void> {
  const action = change.before ? 'changed' : 'added';
  await appendChangeLog(client, [{ actor, subject: 'staff', action, operatorId: null, changes: [change] }]);
}

export async function addStaff(
  pool: Pool,
  actor: string,
  { password, ...profile }: NewStaff,
): Promise<StaffOutcome> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(pool, async (client) => {
    if (await isUnknownOperator(client, profile.operatorId)) return 'unknown_operator';
    const { rowCount } = await client.query(
      `WITH added AS (
         INSERT INTO staff (name, email, role, operator_id) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO NOTHING RETURNING id
       )
       INSERT INTO staff_accounts ("userId", "accountId", "providerId", password)
       SELECT id, id, 'credential', $5 FROM added`,
      [profile.name, profile.email, profile.role, profile.operatorId, passwordHash],
    );
    if (rowCount === 0) return 'email_taken';
    await logStaffChange(client, actor, { key: profile.email, before: null, after: profile });
    return 'saved';
  });
}

function isActiveAdministrator(staff: Staff): boolean {
  return staff.role === 'administrator' && !staff.isDisabled;
}

/** Disabling an account also ends its sessions. */
export function updateStaff(
  pool: Pool,
  actor: string,
  staffId: string,
  changes: StaffChanges,
): Promise<StaffOutcome> {
  return runInTransaction(pool, async (client) => {
    // Without the lock, two administrators could disable each other at the same moment.
    await acquireTransactionLock(client, 'staff');
    const allStaff = await listStaff(client);
    const before = allStaff.find(({ id }) => id === staffId);
    if (!before) return 'unknown_staff';

    const after = { ...before, ...changes };
    const remainingStaff = allStaff.map((staff) => (staff === before ? after : staff));
    if (isActiveAdministrator(before) && !remainingStaff.some(isActiveAdministrator))
      return 'last_administrator';
    if (await isUnknownOperator(client, after.operatorId)) return 'unknown_operator';

    await client.query(
      'UPDATE staff SET name = $2, role = $3, operator_id = $4, is_disabled = $5, "updatedAt" = now() WHERE id = $1',
      [staffId, after.name, after.role, after.operatorId, after.isDisabled],
    );
    if (after.isDisabled) await endSessions(client, staffId);
    await logStaffChange(client, actor, { key: before.email, before, after });
    return 'saved';
  });
}

/** Also ends the account's sessions and resets its sign-in limit. */
export async function resetStaffPassword(
  pool: Pool,
  actor: string,
  staffId: string,
  password: string,
): Promise<StaffOutcome> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(pool, async (client) => {
    const staff = await findStaff(client, staffId);
    if (!staff) return 'unknown_staff';
    await client.query('UPDATE staff_accounts SET password = $2, "updatedAt" = now() WHERE "userId" = $1', [
      staffId,
      passwordHash,
    ]);
    await endSessions(client, staffId);
    await clearPasswordAttempts(client, staff.email);
    await logStaffChange(client, actor, {
      key: staff.email,
      before: staff,
      after: { ...staff, isPasswordReset: true },
    });
    return 'saved';
  });
}
