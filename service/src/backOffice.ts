/** Mounts the Next back office in a Fastify scope, with its own security headers. */
import { randomBytes } from 'node:crypto';
import helmet from '@fastify/helmet';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import next from 'next';
import { addBackOfficeHooks } from './backOfficeHooks';
import { readDatabaseUrl } from './config';
import type { ServiceConfig } from './config';
import { BASE_PATH } from './lib/basePath';
import { createPool } from './lib/db/pool';

interface BackOfficeOptions extends Pick<ServiceConfig, 'isDevelopment' | 'host' | 'port'> {
  /** The directory that holds `next.config.mjs`. */
  directory: string;
}

function createNonceSource(): string {
  return `'nonce-${randomBytes(16).toString('base64')}'`;
}

export async function backOfficeRoutes(
  scope: FastifyInstance,
  { directory, isDevelopment, host, port }: BackOfficeOptions,
): Promise<void> {
  // Next forwards some actions to itself, with their cookies, and would otherwise assume localhost:3000.
  const nextServer = next({ dir: directory, dev: isDevelopment, hostname: host, port });
  await nextServer.prepare();
  const handleNextRequest = nextServer.getRequestHandler();
  scope.addHook('onClose', () => nextServer.close());

  await scope.register(helmet, {
    // Under `no-referrer` a browser may send `Origin: null`, which fails the origin check of Server Actions.
    referrerPolicy: { policy: 'same-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React's development build uses eval to rebuild server stack traces.
        scriptSrc: [createNonceSource, "'strict-dynamic'", ...(isDevelopment ? ["'unsafe-eval'"] : [])],
        // Radix positions menus and locks scrolling with inline styles.
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  const pool = createPool(readDatabaseUrl(process.env));
  scope.addHook('onClose', () => pool.end());
  addBackOfficeHooks(scope, pool);

  // Next reads the request stream itself.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _payload, done) => done(null));

  async function forwardRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    // Next takes the nonce for its script tags from this request header.
    request.raw.headers['content-security-policy'] = String(reply.raw.getHeader('content-security-policy'));
    reply.hijack();
    await handleNextRequest(request.raw, reply.raw);
  }

  for (const url of [BASE_PATH, `${BASE_PATH}/*`]) scope.all(url, forwardRequest);
}
