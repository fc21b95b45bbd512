/** A row of a radio group inside a card, with a trailing amount that wraps under large text. */
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { playHaptic } from '@/lib/feedback/haptics';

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
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
      className="min-h-11 flex-row flex-wrap content-center items-center gap-x-3 border-t border-line px-4 py-2.5 active:bg-raised"
    >
      <View
        className={clsx('absolute inset-y-2 left-0 w-1 rounded-r-full', isSelected ? 'bg-accent' : 'bg-card')}
      />
      <View className="shrink grow basis-[42%]">{children}</View>
      {amount}
    </Pressable>
  );
}
