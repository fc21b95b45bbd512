'use server';
/** Changes a complaint's status and stores the reply. */
import { countCharacters, remoteStatusSchema } from '@lajur/core/complaints';
import type { ActionResult } from '@/lib/actions/actionResult';
import { readText } from '@/lib/actions/formData';
import { rejectFields } from '@/lib/actions/rejectFields';
import { AccessDeniedError, runStaffAction } from '@/lib/auth/access';
import { transitionComplaint } from '@/lib/db/complaintTransitions';
import { getMessages } from '@/lib/i18n/server';
import { getPool } from '@/lib/runtime';
import { INBOX_PATH } from './inboxViews';
import { complaintMessages } from './messages';

const MAX_REPLY_LENGTH = 2000;
const targetStatusSchema = remoteStatusSchema.exclude(['sent']);

export async function submitComplaintTransition(formData: FormData): Promise<ActionResult> {
  return runStaffAction(async (staff) => {
    const messages = await getMessages(complaintMessages);
    const reference = readText(formData, 'reference');
    const reply = readText(formData, 'reply');
    // After a conflict, "Save anyway" repeats the transition as `forcedStatus`, which skips the version check.
    const forcedStatus = readText(formData, 'forcedStatus');
    const { data: status } = targetStatusSchema.safeParse(forcedStatus || readText(formData, 'status'));
    if (!status) throw new AccessDeniedError();
    if (countCharacters(reply) > MAX_REPLY_LENGTH)
      return rejectFields({ reply: messages.replyTooLong(MAX_REPLY_LENGTH) });

    const outcome = await transitionComplaint(getPool(), {
      reference,
      status,
      reply,
      actor: staff.email,
      operatorId: staff.operatorId,
      expectedVersion: forcedStatus ? undefined : Number(readText(formData, 'version')),
    });
    switch (outcome) {
      case 'applied':
        return { status: 'success', message: messages.statusChanged[status] };
      case 'not_found':
        throw new AccessDeniedError(messages.unavailable);
      case 'reply_required':
        return rejectFields({ reply: messages.replyRequired });
      case 'invalid_transition':
      case 'version_conflict':
        return {
          status: 'conflict',
          message: messages.conflict,
          details: [{ label: messages.openLatest, href: `${INBOX_PATH}/${reference}` }],
          ...(outcome === 'version_conflict' && {
            override: { label: messages.saveAnyway, name: 'forcedStatus', value: status },
          }),
        };
    }
  });
}
