/** The status moves that staff make: in_review, answered with a reply, closed. */
import { listRemoteSteps } from '@lajur/core/complaints';
import type { RemoteStatus } from '@lajur/core/complaints';
import type { Pool } from 'pg';
import { appendChangeLog } from './changeLog';
import { SCOPED_COMPLAINTS_SQL } from './complaintInbox';
import { withTransaction } from './pool';
import { toStorableText } from './text';

export interface ComplaintMove {
  reference: string;
  status: Exclude<RemoteStatus, 'sent'>;
  /** Required to answer or close a complaint that has no reply yet. */
  reply?: string;
  actor: string;
  /** Restricts the move to this operator's complaints. */
  operatorId?: string | null;
  /** The version that the staff member saw. The move is refused if the complaint has changed since. */
  expectedVersion?: number;
}

export type MoveOutcome = 'moved' | 'not_found' | 'version_conflict' | 'invalid_move' | 'reply_required';

interface StoredState {
  localId: string;
  status: RemoteStatus;
  reply: string | null;
  version: number;
  operatorId: string;
}

/**
 * Moves a complaint forward to `move.status`, recording every status on the way. Moving an answered
 * complaint to `answered` corrects its reply.
 */
export function moveComplaint(pool: Pool, move: ComplaintMove): Promise<MoveOutcome> {
  return withTransaction(pool, async (client) => {
    const {
      rows: [stored],
    } = await client.query<StoredState>(
      `SELECT local_id AS "localId", complaints.status, reply, version, operator_id AS "operatorId"
       FROM ${SCOPED_COMPLAINTS_SQL} WHERE reference = $2 FOR UPDATE OF complaints`,
      [move.operatorId, toStorableText(move.reference)],
    );
    if (!stored) return 'not_found';

    const steps = listRemoteSteps(stored.status, move.status);
    const isCorrection = stored.status === 'answered' && move.status === 'answered';
    if (steps.length === 0 && !isCorrection) return 'invalid_move';
    const { expectedVersion = stored.version } = move;
    if (expectedVersion !== stored.version) return 'version_conflict';

    const needsReply = move.status !== 'in_review';
    const reply = needsReply ? toStorableText(move.reply ?? stored.reply ?? '').trim() : null;
    if (needsReply && !reply) return 'reply_required';

    await client.query(
      'UPDATE complaints SET status = $2, reply = $3, updated_at = now(), version = version + 1 WHERE local_id = $1',
      [stored.localId, move.status, reply],
    );
    for (const status of steps) {
      await client.query('INSERT INTO complaint_history (local_id, status) VALUES ($1, $2)', [
        stored.localId,
        status,
      ]);
    }
    // The log outlives a withdrawal, so it holds no text.
    const change = { key: move.reference, before: { status: stored.status }, after: { status: move.status } };
    await appendChangeLog(client, [
      {
        actor: move.actor,
        subject: 'complaints',
        action: 'changed',
        operatorId: stored.operatorId,
        changes: [change],
      },
    ]);
    return 'moved';
  });
}
