/** The back office's pool and sign-in library. Next cannot share module state with the Fastify half. */
import type { Content } from '@lajur/core/schemas';
import type { Auth } from 'better-auth';
import type { Pool } from 'pg';
import { cache } from 'react';
import { readConfig } from '../config';
import { createAuth } from './auth/createAuth';
import { loadContent } from './db/content';
import { createPool } from './db/pool';

// Next evaluates this module once for pages, once for route handlers and again on each hot reload.
const singletons = globalThis as { backOfficePool?: Pool };
let auth: Auth | undefined;

export function getPool(): Pool {
  return (singletons.backOfficePool ??= createPool(readConfig(process.env).databaseUrl));
}

export function getAuth(): Auth {
  return (auth ??= createAuth(getPool(), readConfig(process.env)));
}

/** Every operator's content, loaded once per page. `scopeContent` narrows it to one user's. */
export const getContent = cache((): Promise<Content> => loadContent(getPool()));
