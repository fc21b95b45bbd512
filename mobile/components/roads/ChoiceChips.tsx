/** A question with one chip for each answer, under another row of a card. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';

interface ChoiceChipsProps<Value> {
  question: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function ChoiceChips<Value extends string>(props: ChoiceChipsProps<Value>): ReactElement {
  const { question, options, selectedValue, onSelect } = props;
  return (
    <View className="gap-2 border-t border-line px-4 py-3">
      <Text variant="caption" tone="muted">
        {question}
      </Text>
      <View role="radiogroup" aria-label={question} className="flex-row flex-wrap gap-2">
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
            className="max-w-full"
          />
        ))}
      </View>
    </View>
  );
}
