/** The fare form: a road network, two gates and a vehicle class. */
import { findRoute, getNetworkName, isSamePlace, listNetworkNames, UNNAMED_NETWORK } from '@lajur/core/fares';
import type { TollNetwork } from '@lajur/core/network';
import type { Gate, VehicleClass } from '@lajur/core/schemas';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { playHaptic } from '@/lib/feedback/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { openTripScreen } from '@/lib/trips/tripParams';
import { ClassSelector } from './ClassSelector';
import { GateFields } from './GateFields';
import { GatePickerSheet } from './GatePickerSheet';
import type { TripEnd } from './GateSummary';
import { NetworkSelector } from './NetworkSelector';

interface FareFormValues {
  /** Null selects the largest network. */
  networkName: string | null;
  /** An id is empty until its gate is chosen. */
  gateIds: Record<TripEnd, string>;
  vehicleClass: VehicleClass | null;
}

const DEFAULT_VALUES: FareFormValues = {
  networkName: null,
  gateIds: { entry: '', exit: '' },
  vehicleClass: null,
};

function areOnSeparateNetworks(network: TollNetwork, entryGateId: string, exitGateId: string): boolean {
  const [entryRoad, exitRoad] = [entryGateId, exitGateId].map((gateId) =>
    network.roadsById.get(network.gatesById.get(gateId)?.roadId ?? ''),
  );
  if (!entryRoad || !exitRoad || entryRoad.network === exitRoad.network) return false;
  return findRoute(network, { entryGateId, exitGateId }) === null;
}

export function FareForm({ network }: { network: TollNetwork }): ReactElement {
  const { t } = useTranslation();
  const [pickerEnd, setPickerEnd] = useState<TripEnd | null>(null);
  const form = useForm({
    defaultValues: DEFAULT_VALUES,
    onSubmit: ({ value: { gateIds, vehicleClass } }) =>
      openTripScreen('/trip', {
        entryGateId: gateIds.entry,
        exitGateId: gateIds.exit,
        roadIds: [],
        vehicleClass,
      }),
  });
  const values = useStore(form.store, (state) => state.values);
  const isValid = useStore(form.store, (state) => state.isValid);
  const { gateIds } = values;
  const networkName = values.networkName ?? listNetworkNames(network)[0] ?? UNNAMED_NETWORK;
  const gates = { entry: network.gatesById.get(gateIds.entry), exit: network.gatesById.get(gateIds.exit) };

  function validateGates({
    value: { entry, exit },
  }: {
    value: FareFormValues['gateIds'];
  }): string | undefined {
    if (entry === '' || exit === '') return undefined;
    if (isSamePlace(network, entry, exit)) return t('fare.sameGate');
    return areOnSeparateNetworks(network, entry, exit) ? t('fare.separateNetworks') : undefined;
  }

  function selectNetwork(nextNetworkName: string): void {
    if (nextNetworkName === networkName) return;
    form.setFieldValue('networkName', nextNetworkName);
    form.setFieldValue('gateIds', DEFAULT_VALUES.gateIds);
  }

  function selectGate(end: TripEnd, gate: Gate): void {
    const road = network.roadsById.get(gate.roadId);
    if (road) form.setFieldValue('networkName', getNetworkName(road));
    form.setFieldValue('gateIds', (currentIds) => ({ ...currentIds, [end]: gate.id }));
    playHaptic('selection');
    setPickerEnd(null);
  }

  function swapGates(): void {
    playHaptic('selection');
    form.setFieldValue('gateIds', { entry: gateIds.exit, exit: gateIds.entry });
  }

  return (
    <>
      <NetworkSelector value={networkName} onChange={selectNetwork} />
      <form.Field name="gateIds" validators={{ onChange: validateGates }}>
        {({ state: { meta } }) => (
          <>
            <GateFields gates={gates} onOpenPicker={setPickerEnd} onSwap={swapGates} />
            {meta.errors[0] ? <Notice tone="danger" message={meta.errors[0]} /> : null}
          </>
        )}
      </form.Field>
      <form.Field name="vehicleClass">
        {(field) => <ClassSelector value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <Button
        label={t('fare.calculate')}
        disabled={!isValid || !gates.entry || !gates.exit}
        onPress={form.handleSubmit}
        className="mt-1"
      />
      {pickerEnd && (
        <GatePickerSheet
          title={t(`fare.${pickerEnd}.choose`)}
          networkName={networkName}
          selectedGateId={gateIds[pickerEnd]}
          onSelect={(gate) => selectGate(pickerEnd, gate)}
          onClose={() => setPickerEnd(null)}
        />
      )}
    </>
  );
}
