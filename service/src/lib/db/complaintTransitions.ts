/** The status transitions that staff make: in_review, answered with a reply, closed. */
import { listRemoteSteps } from '@lajur/core/complaints';
import type { RemoteStatus } from '@lajur/core/complaints';
import type { Pool } from 'pg';
import { appendChangeLog } from './changeLog';
import { SCOPED_COMPLAINTS_SQL } from './complaintInbox';
import { runInTransaction } from './pool';
import { toStorableText } from './storableText';

interface ComplaintTransition {
  reference: string;
  status: Exclude<RemoteStatus, 'sent'>;
  /** Required to answer or close a complaint that has no reply yet. */
  reply?: string;
  actor: string;
  /** Restricts the transition to this operator's complaints. */
  operatorId?: string | null;
  /** The version that the staff member saw. The transition is refused if the complaint has changed since. */
  expectedVersion?: number;
}

type TransitionOutcome =
  'applied' | 'not_found' | 'version_conflict' | 'invalid_transition' | 'reply_required';

interface StoredState {
  localId: string;
  status: RemoteStatus;
  reply: string | null;
  version: number;
  operatorId: string;
}

/**
 * Moves a complaint forward to `transition.status`, recording every status on the way. Moving an answered
 * complaint to `answered` corrects its reply.
 */
export function transitionComplaint(pool: Pool, transition: ComplaintTransition): Promise<TransitionOutcome> {
  return runInTransaction(pool, async (client) => {
    const {
      rows: [stored],
    } = await client.query<StoredState>(
      `SELECT local_id AS "localId", complaints.status, reply, version, operator_id AS "operatorId"
       FROM ${SCOPED_COMPLAINTS_SQL} WHERE reference = $2 FOR UPDATE OF complaints`,
      [transition.operatorId, toStorableText(transition.reference)],
    );
    if (!stored) return 'not_found';

    const steps = listRemoteSteps(stored.status, transition.status);
    const isCorrection = stored.status === 'answered' && transition.status === 'answered';
    if (steps.length === 0 && !isCorrection) return 'invalid_transition';
    const { expectedVersion = stored.version } = transition;
    if (expectedVersion !== stored.version) return 'version_conflict';

    const needsReply = transition.status !== 'in_review';
    const reply = needsReply ? toStorableText(transition.reply ?? stored.reply ?? '').trim() : null;
    if (needsReply && !reply) return 'reply_required';

    await client.query(
      'UPDATE complaints SET status = $2, reply = $3, updated_at = now(), version = version + 1 WHERE local_id = $1',
      [stored.localId, transition.status, reply],
    );
    for (const status of steps) {
      await client.query('INSERT INTO complaint_history (local_id, status) VALUES ($1, $2)', [
        stored.localId,
        status,
      ]);
    }
    // The log outlives a withdrawal, so it holds no text.
    const change = {
      key: transition.reference,
      before: { status: stored.status },
      after: { status: transition.status },
    };
    await appendChangeLog(client, [
      {
        actor: transition.actor,
        subject: 'complaints',
        action: 'changed',
        operatorId: stored.operatorId,
        changes: [change],
      },
    ]);
    return 'applied';
  });
}
