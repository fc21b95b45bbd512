/** The reply form with the transitions that are still open, or the final reply of a closed complaint. */
import { COMPLAINT_LIMITS } from '@lajur/core/complaints';
import { CheckCheck, Eye, MessageSquareReply, Send } from 'lucide-react';
import type { ReactNode } from 'react';
import { ActionForm } from '@/components/forms/ActionForm';
import { TextareaField } from '@/components/forms/Fields';
import { HiddenFields } from '@/components/forms/HiddenFields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Card, CardContent, CardHeader } from '@/components/ui/Card';
import type { InboxComplaint } from '@/lib/db/complaintInbox';
import { getMessages } from '@/lib/i18n/server';
import { submitComplaintTransition } from './actions';
import { complaintMessages } from './messages';

export async function ReplyCard({ complaint }: { complaint: InboxComplaint }): Promise<ReactNode> {
  const messages = await getMessages(complaintMessages);
  const { reference, version, status, reply } = complaint;

  if (status === 'closed') {
    return (
      <Card>
        <CardHeader
          title={messages.fields.reply}
          description={messages.retention(COMPLAINT_LIMITS.retentionDays)}
          icon={MessageSquareReply}
        />
        <CardContent className="wrap-anywhere whitespace-pre-wrap">{reply}</CardContent>
      </Card>
    );
  }

  return (
    <Card>
      <ActionForm action={submitComplaintTransition} warnsOnLeave className="p-4">
        <HiddenFields values={{ reference, version: String(version) }} />
        <TextareaField
          name="reply"
          label={messages.fields.reply}
          hint={messages.replyHint}
          defaultValue={reply ?? ''}
          rows={5}
        />
        <div className="flex flex-wrap gap-2">
          <SubmitButton name="status" value="answered">
            <Send />
            {reply ? messages.correctReply : messages.sendReply}
          </SubmitButton>
          <SubmitButton name="status" value="closed" variant="outline">
            <CheckCheck />
            {reply ? messages.close : messages.replyAndClose}
          </SubmitButton>
          {status === 'sent' && (
            <SubmitButton name="status" value="in_review" variant="outline">
              <Eye />
              {messages.markInReview}
            </SubmitButton>
          )}
        </div>
      </ActionForm>
    </Card>
  );
}
