/** The filter chips above a list of rest areas. */
import type { RestAreaFilter } from '@lajur/core/geo';
import { FACILITIES } from '@lajur/core/schemas';
import type { Facility } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { FACILITY_ICONS } from '@/constants/facilities';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface RestAreaFiltersProps {
  filter: RestAreaFilter;
  /** Null while the direction is unknown, which hides the "ahead" chip. */
  aheadLabel: string | null;
  onChange: (filter: RestAreaFilter) => void;
}

export function RestAreaFilters({ filter, aheadLabel, onChange }: RestAreaFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { facilities, isAheadOnly } = filter;

  function toggleFacility(facility: Facility): void {
    const others = facilities.filter((other) => other !== facility);
    onChange({ isAheadOnly, facilities: facilities.includes(facility) ? others : [...others, facility] });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {aheadLabel !== null && (
        <Chip
          role="checkbox"
          label={aheadLabel}
          isSelected={isAheadOnly}
          onPress={() => onChange({ facilities, isAheadOnly: !isAheadOnly })}
        />
      )}
      {FACILITIES.map((facility) => (
        <Chip
          key={facility}
          role="checkbox"
          icon={FACILITY_ICONS[facility]}
          label={t(`restAreas.facility.${facility}`)}
          isSelected={facilities.includes(facility)}
          onPress={() => toggleFacility(facility)}
        />
      ))}
    </ScrollView>
  );
}
