/** A radio group with a visible label, under another row of a card. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioChipGroup } from './RadioChipGroup';
import type { RadioChipGroupProps } from './RadioChipGroup';
import { Text } from './Text';

export function RadioChipRow<Value extends string>(props: RadioChipGroupProps<Value>): ReactElement {
  return (
    <View className="gap-2 border-t border-line px-4 py-3">
      <Text variant="caption" tone="muted">
        {props.label}
      </Text>
      <RadioChipGroup {...props} />
    </View>
  );
}
