/** Looks up a complaint's road and its operator. */
import type { Operator, Road } from '@lajur/core/schemas';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

/** Both are undefined when `roadId` is null or not in the saved reference data. */
export function useRoadOperator(roadId: string | null): { road?: Road; operator?: Operator } {
  const { roadsById, operatorsById } = useTollNetwork();
  const road = roadId === null ? undefined : roadsById.get(roadId);
  return { road, operator: road && operatorsById.get(road.operatorId) };
}
