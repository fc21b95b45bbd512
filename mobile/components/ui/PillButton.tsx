/** A small rounded button inside a 44-point touch target. `children` are its icon and text. */
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';

interface PillButtonProps {
  accessibleName: string;
  onPress: () => void;
}

export function PillButton({
  accessibleName,
  onPress,
  children,
}: PropsWithChildren<PillButtonProps>): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      className="min-h-11 shrink justify-center active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-raised px-3 py-1.5">{children}</View>
    </Pressable>
  );
}
