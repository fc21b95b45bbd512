/** The road that the driver is on, with the position to read out and the numbers to call. */
import { listRoadContacts } from '@lajur/core/network';
import type { ReactElement } from 'react';
import { ContactRow } from '@/components/roads/ContactRow';
import { MatchedPositionRows } from '@/components/roads/MatchedPositionRows';
import { Card } from '@/components/ui/Card';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { MatchedPosition } from '@/lib/location/useMatchedPosition';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

interface CurrentRoadCardProps {
  matchedPosition: MatchedPosition;
  callHint: string | undefined;
}

export function CurrentRoadCard({ matchedPosition, callHint }: CurrentRoadCardProps): ReactElement | null {
  const { t } = useTranslation();
  const network = useTollNetwork();
  if (!matchedPosition.roadLocation) return null;

  const contacts = listRoadContacts(network, matchedPosition.roadLocation.road);
  return (
    <>
      <GroupLabel label={t('callCentre.currentRoad')} />
      <Card testID="current-road">
        <MatchedPositionRows matchedPosition={matchedPosition} />
        {contacts.map((contact) => (
          <ContactRow key={contact.number} contact={{ ...contact, hint: callHint }} />
        ))}
        {contacts.length === 0 && (
          <Text tone="muted" className="border-t border-line px-4 py-3">
            {t('roads.noNumber')}
          </Text>
        )}
      </Card>
    </>
  );
}
