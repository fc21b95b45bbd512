/** A complaint's status in its colour. */
import type { RemoteStatus } from '@lajur/core/complaints';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/components/ui/tones';
import { getMessages } from '@/lib/i18n/server';
import { complaintMessages } from './messages';

const STATUS_TONES: Record<RemoteStatus, Tone> = {
  sent: 'warning',
  in_review: 'info',
  answered: 'success',
  closed: 'neutral',
};

export async function ComplaintStatusBadge({ status }: { status: RemoteStatus }): Promise<ReactNode> {
  const messages = await getMessages(complaintMessages);
  return <Badge tone={STATUS_TONES[status]}>{messages.views[status]}</Badge>;
}
