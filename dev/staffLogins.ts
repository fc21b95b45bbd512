/** Back-office logins for development and tests. The operators are those of the starter content. */
import type { Pool } from 'pg';
import type { NewStaff } from '../service/src/lib/auth/staff';
import { addStaff } from '../service/src/lib/auth/staffStore';

const PASSWORD = 'lajur-dev-password';

export const STAFF_LOGINS = {
  administrator: {
    name: 'Ayu Lestari',
    email: 'admin@lajur.test',
    password: PASSWORD,
    role: 'administrator',
    operatorId: null,
  },
  jasaMarga: {
    name: 'Budi Santoso',
    email: 'jasamarga@lajur.test',
    password: PASSWORD,
    role: 'staff',
    operatorId: 'jasa-marga',
  },
  astra: {
    name: 'Citra Dewi',
    email: 'astra@lajur.test',
    password: PASSWORD,
    role: 'staff',
    operatorId: 'lms',
  },
} satisfies Record<string, NewStaff>;

/** Adds the logins that are missing, and leaves existing ones as they are. Run it after the content is loaded. */
export async function createStaffLogins(pool: Pool): Promise<void> {
  for (const login of Object.values(STAFF_LOGINS)) {
    if ((await addStaff(pool, 'dev', login)) === 'unknown_operator') {
      throw new Error(`Cannot add ${login.email}: no operator has the id "${login.operatorId}"`);
    }
  }
}
