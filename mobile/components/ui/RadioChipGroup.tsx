/** A radio group with one chip for each option. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface RadioChipGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; accessibleName?: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  /** Replaces the default layout classes of the group. */
  groupClasses?: string;
  /** Replaces the default layout classes of each chip. */
  chipClasses?: string;
}

export function RadioChipGroup<Value extends string | null>({
  label,
  options,
  selectedValue,
  onSelect,
  groupClasses = 'flex-row flex-wrap gap-2',
  chipClasses = 'max-w-full',
}: RadioChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={groupClasses}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={String(value)}
          {...chipProps}
          role="radio"
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          className={chipClasses}
        />
      ))}
    </View>
  );
}
