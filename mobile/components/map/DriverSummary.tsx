/** Where the driver is and whom to call there, or why the position is unknown. */
import { listRoadContacts } from '@lajur/core/network';
import type { ReactElement } from 'react';
import { ContactRow } from '@/components/roads/ContactRow';
import { LocationNotice } from '@/components/roads/LocationNotice';
import { WhereaboutsRows } from '@/components/roads/WhereaboutsRows';
import { useRoadLabels } from '@/lib/hooks/useRoadLabels';
import type { DeviceLocation } from '@/lib/location/useDeviceLocation';
import { useWhereabouts } from '@/lib/location/useWhereabouts';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

export function DriverSummary({ location }: { location: DeviceLocation }): ReactElement {
  const network = useTollNetwork();
  const { describeLocation } = useRoadLabels();
  const whereabouts = useWhereabouts(location.fix);
  if (!location.fix) return <LocationNotice status={location.status} onEnable={location.enableLocation} />;

  const { roadLocation } = whereabouts;
  const contact = roadLocation && listRoadContacts(network, roadLocation.road)[0];
  return (
    <>
      <WhereaboutsRows whereabouts={whereabouts} />
      {contact && <ContactRow contact={{ ...contact, hint: describeLocation(roadLocation) }} />}
    </>
  );
}
