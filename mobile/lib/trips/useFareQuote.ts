/** The current fare of a trip. It follows the clock, so a new tariff applies at midnight with no refresh. */
import { quoteFare } from '@lajur/core/fares';
import type { FareQuote } from '@lajur/core/fares';
import { useMemo } from 'react';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import type { Trip } from './tripParams';

export function useFareQuote(trip: Trip): FareQuote {
  const network = useTollNetwork();
  const nowMs = useNowMs();
  return useMemo(() => quoteFare(network, { ...trip, nowMs }), [network, trip, nowMs]);
}
