/** The content of the map's card for whatever is selected. Each summary links to its detail screen. */
import type { ReactElement } from 'react';
import { RestAreaRow } from '@/components/restAreas/RestAreaRow';
import type { DeviceLocation } from '@/lib/location/useDeviceLocation';
import type { MapSelection } from '@/lib/map/mapDrawing';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { DriverSummary } from './DriverSummary';
import { IncidentSummary } from './IncidentSummary';
import { RoadSummary } from './RoadSummary';
import { SelectedGateSummary } from './SelectedGateSummary';

interface SelectionSummaryProps {
  selection: MapSelection;
  location: DeviceLocation;
}

export function SelectionSummary({ selection, location }: SelectionSummaryProps): ReactElement | undefined {
  const network = useTollNetwork();
  switch (selection.kind) {
    case 'driver':
      return <DriverSummary location={location} />;
    case 'incident':
      return <IncidentSummary liveItemId={selection.id} />;
    case 'road': {
      const road = network.roadsById.get(selection.id);
      return road && <RoadSummary road={road} />;
    }
    case 'restArea': {
      const restArea = network.restAreasById.get(selection.id);
      return restArea && <RestAreaRow restArea={restArea} showsName showsRoad />;
    }
    default: {
      const gate = network.gatesById.get(selection.id);
      return gate && <SelectedGateSummary gate={gate} />;
    }
  }
}
