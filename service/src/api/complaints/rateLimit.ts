/** Per-address rate limits, counted in PostgreSQL so that they hold across instances. */
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRateLimitStore, RateLimitPluginOptions } from '@fastify/rate-limit';
import { MINUTE_MS } from '@lajur/core/formats';
import type { FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import type { ServiceConfig } from '../../config';
import { incrementRequestCounter } from '../../lib/db/requestCounters';
import { mapOutageTo503 } from './availability';

type IncrementCallback = Parameters<FastifyRateLimitStore['incr']>[1];

function isWrite(request: FastifyRequest): boolean {
  return request.method === 'POST' || request.method === 'DELETE';
}

export function getRateLimitOptions(pool: Pool, config: ServiceConfig): RateLimitPluginOptions {
  class PostgresStore implements FastifyRateLimitStore {
    incr(key: string, callback: IncrementCallback, windowMs: number): void {
      mapOutageTo503(incrementRequestCounter(pool, key, windowMs)).then(
        ({ requestCount, remainingMs }) => callback(null, { current: requestCount, ttl: remainingMs }),
        callback,
      );
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  }

  return {
    store: PostgresStore,
    timeWindow: MINUTE_MS,
    // Separate counters keep status polling from using up the quota for sending.
    keyGenerator: (request) => `${isWrite(request) ? 'write' : 'read'} ${normalizeIP(request.ip)}`,
    max: (request) => (isWrite(request) ? config.complaintWritesPerMinute : config.complaintReadsPerMinute),
  };
}
