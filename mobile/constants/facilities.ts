/** The icon of each rest area facility. */
import type { Facility } from '@lajur/core/schemas';
import type { IconName } from '@/components/ui/Icon';

export const FACILITY_ICONS: Record<Facility, IconName> = {
  fuel: 'gas-station',
  ev_charging: 'ev-station',
  mosque: 'mosque',
  food: 'silverware-fork-knife',
  toilets: 'human-male-female',
  atm: 'credit-card-outline',
  workshop: 'wrench',
};
