/** A selected gate, and the road that it is on. */
import type { Gate } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { GateRow } from '@/components/roads/GateRow';
import { RoadRow } from '@/components/roads/RoadRow';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

export function SelectedGateSummary({ gate }: { gate: Gate }): ReactElement {
  const road = useTollNetwork().roadsById.get(gate.roadId);
  return (
    <>
      <GateRow gate={gate} />
      {road && <RoadRow road={road} hasDivider />}
    </>
  );
}
