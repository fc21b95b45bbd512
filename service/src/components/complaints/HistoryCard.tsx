/** When a complaint reached each status, newest first. */
import { CircleCheck, History } from 'lucide-react';
import type { ReactNode } from 'react';
import { Card, CardHeader } from '@/components/ui/Card';
import type { InboxComplaint } from '@/lib/db/complaintInbox';
import { formatTimestamp } from '@/lib/i18n/dates';
import { getLanguage } from '@/lib/i18n/server';
import { complaintMessages } from './messages';

export async function HistoryCard({
  history,
  timeZone,
}: Pick<InboxComplaint, 'history' | 'timeZone'>): Promise<ReactNode> {
  const language = await getLanguage();
  const messages = complaintMessages[language];
  return (
    <Card>
      <CardHeader title={messages.history} icon={History} />
      <ol className="divide-y">
        {history.toReversed().map(({ status, at }) => (
          <li key={status} className="flex items-center gap-3 px-4 py-3 text-sm">
            <CircleCheck className="size-5 shrink-0 text-success" />
            <div>
              <p className="font-semibold">
                {status === 'sent' ? messages.fields.createdAt : messages.views[status]}
              </p>
              <p className="text-muted-foreground">{formatTimestamp(at, language, timeZone)}</p>
            </div>
          </li>
        ))}
      </ol>
    </Card>
  );
}
