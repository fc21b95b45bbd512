/** Where the driver is and whom to call there, or why the position is unknown. */
import { listRoadContacts } from '@lajur/core/network';
import type { ReactElement } from 'react';
import { ContactRow } from '@/components/roads/ContactRow';
import { LocationNotice } from '@/components/roads/LocationNotice';
import { MatchedPositionRows } from '@/components/roads/MatchedPositionRows';
import { useCallHint } from '@/lib/location/useCallHint';
import type { DeviceLocation } from '@/lib/location/useDeviceLocation';
import { useMatchedPosition } from '@/lib/location/useMatchedPosition';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

export function DriverSummary({ location }: { location: DeviceLocation }): ReactElement {
  const network = useTollNetwork();
  const matchedPosition = useMatchedPosition(location.fix);
  const callHint = useCallHint(matchedPosition);
  if (!location.fix) return <LocationNotice status={location.status} onEnable={location.enableLocation} />;

  const { roadLocation } = matchedPosition;
  const contact = roadLocation && listRoadContacts(network, roadLocation.road)[0];
  return (
    <>
      <MatchedPositionRows matchedPosition={matchedPosition} />
      {contact && <ContactRow contact={{ ...contact, hint: callHint }} />}
    </>
  );
}
