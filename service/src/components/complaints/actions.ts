'use server';
/** Staff move a complaint forward and reply to it. */
import { countCharacters, remoteStatusSchema } from '@lajur/core/complaints';
import type { ActionResult } from '@/lib/actions/actionResult';
import { readText } from '@/lib/actions/formData';
import { rejectFields } from '@/lib/actions/rejectFields';
import { AccessDeniedError, runStaffAction } from '@/lib/auth/access';
import { moveComplaint } from '@/lib/db/complaintMoves';
import { getMessages } from '@/lib/i18n/server';
import { getPool } from '@/lib/runtime';
import { INBOX_PATH } from './inboxViews';
import { complaintMessages } from './messages';

const MAX_REPLY_LENGTH = 2000;
const targetStatusSchema = remoteStatusSchema.exclude(['sent']);

export async function submitComplaintMove(formData: FormData): Promise<ActionResult> {
  return runStaffAction(async (staff) => {
    const text = await getMessages(complaintMessages);
    const reference = readText(formData, 'reference');
    const reply = readText(formData, 'reply');
    // After a conflict, "Save anyway" repeats the move as `forcedStatus`, which skips the version check.
    const forcedStatus = readText(formData, 'forcedStatus');
    const { data: status } = targetStatusSchema.safeParse(forcedStatus || readText(formData, 'status'));
    if (!status) throw new AccessDeniedError();
    if (countCharacters(reply) > MAX_REPLY_LENGTH)
      return rejectFields({ reply: text.replyTooLong(MAX_REPLY_LENGTH) });

    const outcome = await moveComplaint(getPool(), {
      reference,
      status,
      reply,
      actor: staff.email,
      operatorId: staff.operatorId,
      expectedVersion: forcedStatus ? undefined : Number(readText(formData, 'version')),
    });
    switch (outcome) {
      case 'moved':
        return { status: 'success', message: text.moved[status] };
      case 'not_found':
        throw new AccessDeniedError(text.unavailable);
      case 'reply_required':
        return rejectFields({ reply: text.replyRequired });
      case 'invalid_move':
      case 'version_conflict':
        return {
          status: 'conflict',
          message: text.conflict,
          details: [{ label: text.openLatest, href: `${INBOX_PATH}/${reference}` }],
          ...(outcome === 'version_conflict' && {
            override: { label: text.saveAnyway, name: 'forcedStatus', value: status },
          }),
        };
    }
  });
}
