/** A row of a radio group inside a card, with an amount at its trailing edge. */
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { playHaptic } from '@/lib/feedback/haptics';

/** With larger text, the amount goes under the label. */
const MAX_INLINE_FONT_SCALE = 1.3;

interface OptionRowProps {
  isSelected: boolean;
  amount: ReactNode;
  onSelect: () => void;
}

export function OptionRow({
  isSelected,
  amount,
  onSelect,
  children,
}: PropsWithChildren<OptionRowProps>): ReactElement {
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
      className={clsx(
        'min-h-11 gap-x-3 border-t border-line px-4 py-2.5 active:bg-raised',
        isInline && 'flex-row items-center',
      )}
    >
      <View
        className={clsx('absolute inset-y-2 left-0 w-1 rounded-r-full', isSelected ? 'bg-accent' : 'bg-card')}
      />
      <View className={clsx(isInline && 'flex-1')}>{children}</View>
      {amount}
    </Pressable>
  );
}
