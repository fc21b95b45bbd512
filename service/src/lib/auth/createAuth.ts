/** Configures better-auth: email and password only, on the service's own database. */
import { APIError, betterAuth } from 'better-auth';
import type { Auth, BetterAuthOptions } from 'better-auth';
import { nextCookies } from 'better-auth/next-js';
import type { Pool } from 'pg';
import { BASE_PATH } from '../basePath';
import { SESSION_COOKIE_PREFIX } from './staff';
import { findStaff } from './staffStore';

const SESSION_LIFETIME_SECONDS = 24 * 60 * 60;

export function createAuth(
  pool: Pool,
  { publicUrl, authSecret }: { publicUrl: string; authSecret: string },
): Auth {
  return betterAuth<BetterAuthOptions>({
    database: pool,
    baseURL: publicUrl,
    secret: authSecret,
    telemetry: { enabled: false },
    logger: { level: 'error' },
    emailAndPassword: { enabled: true, disableSignUp: true },
    user: { modelName: 'staff' },
    account: { modelName: 'staff_accounts' },
    verification: { modelName: 'staff_verifications' },
    session: {
      modelName: 'staff_sessions',
      expiresIn: SESSION_LIFETIME_SECONDS,
      disableSessionRefresh: true,
    },
    advanced: {
      cookiePrefix: SESSION_COOKIE_PREFIX,
      useSecureCookies: publicUrl.startsWith('https:'),
      defaultCookieAttributes: { path: BASE_PATH },
    },
    databaseHooks: {
      session: {
        create: {
          before: async ({ userId }) => {
            if ((await findStaff(pool, userId))?.isDisabled) throw new APIError('UNAUTHORIZED');
          },
        },
      },
    },
    plugins: [nextCookies()],
  });
}
