/** Slides a sheet in, and closes it when its header is dragged down. */
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ENTRY_OFFSET = 48;
const ACTIVATION_OFFSET = 10;
const DISMISS_OFFSET = 80;
const SLIDE_TIMING = { duration: 160 };

interface SheetDrag {
  gesture: PanGesture;
  dragStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

export function useSheetDrag(onDismiss: () => void): SheetDrag {
  const offsetY = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_OFFSET)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_OFFSET) scheduleOnRN(onDismiss);
      else offsetY.set(withTiming(0, SLIDE_TIMING));
    });
  const dragStyle = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return { gesture, dragStyle };
}
