/** Fixed-window request counters that all instances share. */
import type { Pool } from 'pg';

interface RequestCounter {
  requestCount: number;
  remainingMs: number;
}

export async function incrementRequestCounter(
  pool: Pool,
  key: string,
  windowMs: number,
): Promise<RequestCounter> {
  const {
    rows: [counter],
  } = await pool.query<RequestCounter>(
    `INSERT INTO request_counters AS counter (key, request_count, expires_at)
     VALUES ($1, 1, now() + $2 * interval '1 millisecond')
     ON CONFLICT (key) DO UPDATE SET
       request_count = CASE WHEN counter.expires_at > now() THEN counter.request_count + 1 ELSE 1 END,
       expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
     RETURNING request_count AS "requestCount", (1000 * extract(epoch FROM expires_at - now()))::integer AS "remainingMs"`,
    [key, windowMs],
  );
  if (!counter) throw new Error('The request counter upsert returned no row');
  return counter;
}
