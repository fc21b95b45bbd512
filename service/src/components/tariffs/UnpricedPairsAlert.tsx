/** Names the trips of a road for which the app shows no fare today. */
import type { Gate } from '@lajur/core/schemas';
import type { ReactNode } from 'react';
import { Alert } from '@/components/ui/Alert';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { getMessages } from '@/lib/i18n/server';
import { tariffMessages } from './messages';

const MAX_NAMED_PAIR_COUNT = 8;

export async function UnpricedPairsAlert({
  pairs,
}: {
  pairs: { from: Gate; to: Gate }[];
}): Promise<ReactNode> {
  if (pairs.length === 0) return null;
  const messages = await getMessages(tariffMessages);
  const { andMore } = await getMessages(commonMessages);
  const trips = pairs.slice(0, MAX_NAMED_PAIR_COUNT).map(({ from, to }) => `${from.name} → ${to.name}`);
  if (pairs.length > trips.length) trips.push(andMore(pairs.length - trips.length));
  return (
    <Alert tone="warning" title={messages.unpricedPairs(pairs.length)}>
      {trips.join(', ')}
    </Alert>
  );
}
