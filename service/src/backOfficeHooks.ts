/** Limits the body size and sets the trusted headers of a back-office request before Next receives it. */
import { normalizeIP } from '@fastify/rate-limit';
import { getSessionCookie } from 'better-auth/cookies';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import { RETURN_PATH_HEADER } from './lib/auth/returnPath';
import { SESSION_COOKIE_PREFIX } from './lib/auth/staff';
import { BASE_PATH } from './lib/basePath';

const MAX_FORM_BYTES = 1024 * 1024;
const IMPORT_PATH = `${BASE_PATH}/import`;

/** Decides only the size limit: each action still authenticates its caller. */
async function hasSession(pool: Pool, { headers: { cookie = '' } }: FastifyRequest): Promise<boolean> {
  const signedToken = getSessionCookie(new Headers({ cookie }), { cookiePrefix: SESSION_COOKIE_PREFIX });
  const token = /^(\w+)\./.exec(signedToken ?? '')?.[1];
  if (!token) return false;
  const { rowCount } = await pool.query(
    'SELECT FROM staff_sessions WHERE token = $1 AND "expiresAt" > now()',
    [token],
  );
  return rowCount === 1;
}

/** Next has one size limit, that of an import, and buffers a body before its action can check the session. */
async function findBodyErrorStatus(pool: Pool, request: FastifyRequest): Promise<411 | 413 | null> {
  // A chunked body declares no length. Next sends one when it forwards an action to itself.
  if (request.headers['transfer-encoding']) return (await hasSession(pool, request)) ? null : 411;
  if (Number(request.headers['content-length'] ?? 0) <= MAX_FORM_BYTES) return null;
  const isImport = request.url.split('?')[0] === IMPORT_PATH;
  return isImport && (await hasSession(pool, request)) ? null : 413;
}

/** Overwrites any value that the client sent. */
function setTrustedHeaders({ raw, ip, method, url }: FastifyRequest): void {
  // The sign-in limit counts by this header. One client controls a whole IPv6 subnet.
  raw.headers['x-forwarded-for'] = normalizeIP(ip);
  // An action has no return path, so the next user does not land on the page of one who signed out.
  raw.headers[RETURN_PATH_HEADER] = method === 'GET' ? url.slice(BASE_PATH.length) : '';
}

export function addBackOfficeHooks(scope: FastifyInstance, pool: Pool): void {
  scope.addHook('onRequest', async (request, reply) => {
    const errorStatus = await findBodyErrorStatus(pool, request);
    return errorStatus ? reply.code(errorStatus).send() : undefined;
  });
  scope.addHook('preHandler', async (request) => setTrustedHeaders(request));
}
