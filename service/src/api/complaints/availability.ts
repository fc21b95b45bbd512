/** Distinguishes a database outage, which is a 503, from a faulty query, which is a 500. */
import pg from 'pg';
import { ApiError } from '../errors';

/** SQLSTATE: connection exception, insufficient resources, operator intervention, read-only standby. */
const OUTAGE_CODE_PATTERN = /^(08|53|57|25006)/;

/** Resolves like `query`. Socket errors and timeouts have no SQLSTATE and also count as an outage. */
export async function mapOutageTo503<Result>(query: Promise<Result>): Promise<Result> {
  try {
    return await query;
  } catch (error) {
    if (error instanceof pg.DatabaseError && !OUTAGE_CODE_PATTERN.test(error.code ?? '')) throw error;
    throw new ApiError('unavailable', {}, { cause: error });
  }
}
