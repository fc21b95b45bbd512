/** While the driver is on a toll road: the position, the next rest area and the number to call. Never prompts. */
import { listNearbyRestAreas } from '@lajur/core/geo';
import { listRoadContacts } from '@lajur/core/network';
import type { ReactElement } from 'react';
import { RestAreaRow } from '@/components/restAreas/RestAreaRow';
import { ContactRow } from '@/components/roads/ContactRow';
import { MatchedPositionRows } from '@/components/roads/MatchedPositionRows';
import { Card } from '@/components/ui/Card';
import { useCallHint } from '@/lib/location/useCallHint';
import { useDeviceLocation } from '@/lib/location/useDeviceLocation';
import { useMatchedPosition } from '@/lib/location/useMatchedPosition';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

export function OnRoadCard(): ReactElement | null {
  const network = useTollNetwork();
  const { fix } = useDeviceLocation();
  const matchedPosition = useMatchedPosition(fix);
  const callHint = useCallHint(matchedPosition);
  const { roadLocation } = matchedPosition;
  // Without a direction the user is probably beside the road, and not driving on it.
  if (!fix || !roadLocation?.direction) return null;

  const nextRestArea = listNearbyRestAreas(network, fix, roadLocation).find(
    (row) => row.relation === 'ahead',
  );
  const [contact] = listRoadContacts(network, roadLocation.road);
  return (
    <Card testID="on-road-card">
      <MatchedPositionRows matchedPosition={matchedPosition} />
      {nextRestArea && <RestAreaRow {...nextRestArea} showsName hasDivider />}
      {contact && <ContactRow contact={{ ...contact, hint: callHint }} />}
    </Card>
  );
}
