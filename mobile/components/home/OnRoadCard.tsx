/** While the driver is on a toll road: the position, the next rest area and the number to call. Never prompts. */
import { listNearbyRestAreas } from '@lajur/core/geo';
import { listRoadContacts } from '@lajur/core/network';
import type { ReactElement } from 'react';
import { RestAreaRow } from '@/components/restAreas/RestAreaRow';
import { ContactRow } from '@/components/roads/ContactRow';
import { WhereaboutsRows } from '@/components/roads/WhereaboutsRows';
import { Card } from '@/components/ui/Card';
import { useCallHint } from '@/lib/location/useCallHint';
import { useDeviceLocation } from '@/lib/location/useDeviceLocation';
import { useWhereabouts } from '@/lib/location/useWhereabouts';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

export function OnRoadCard(): ReactElement | null {
  const network = useTollNetwork();
  const { fix } = useDeviceLocation();
  const whereabouts = useWhereabouts(fix);
  const callHint = useCallHint(whereabouts);
  const { roadLocation } = whereabouts;
  if (!fix || !roadLocation) return null;

  const nextRestArea = listNearbyRestAreas(network, fix, roadLocation).find(
    (row) => row.relation === 'ahead',
  );
  const [contact] = listRoadContacts(network, roadLocation.road);
  return (
    <Card testID="on-road-card">
      <WhereaboutsRows whereabouts={whereabouts} />
      {nextRestArea && <RestAreaRow {...nextRestArea} showsName hasDivider />}
      {contact && <ContactRow contact={{ ...contact, hint: callHint }} />}
    </Card>
  );
}
