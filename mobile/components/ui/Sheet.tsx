/** A bottom sheet for a confirmation or a picker. It is open while it is mounted. */
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/constants/theme';
import { useSheetDrag } from '@/lib/hooks/useSheetDrag';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

const styles = StyleSheet.create({ fill: { flex: 1 }, fit: { flexShrink: 1 } });

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the window's height, which a virtualised list needs. */
  isTall?: boolean;
  /** Focus a field here: on Android, `autoFocus` runs before the sheet's window can open the keyboard. */
  onShow?: () => void;
}

export function Sheet({
  title,
  onClose,
  isTall,
  onShow,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useSheetDrag(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeScope>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 bg-scrim opacity-60"
          />
          <KeyboardAvoidingView behavior="padding" style={styles.fill} pointerEvents="box-none">
            <View
              className="flex-1 justify-end"
              style={{ paddingTop: insets.top + GUTTER }}
              pointerEvents="box-none"
            >
              <Animated.View style={[isTall ? styles.fill : styles.fit, dragStyle]}>
                <View
                  className={clsx('rounded-t-3xl bg-bar', isTall ? 'flex-1' : 'shrink')}
                  style={{ paddingBottom: insets.bottom }}
                  onAccessibilityEscape={onClose}
                >
                  <GestureDetector gesture={gesture}>
                    <View collapsable={false} className="pb-1 pl-4 pr-1.5 pt-2">
                      <View className="h-1 w-10 self-center rounded-full bg-line" />
                      <View className="flex-row items-center gap-2">
                        <Text variant="heading" role="heading" aria-level={2} className="flex-1">
                          {title}
                        </Text>
                        <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
                      </View>
                    </View>
                  </GestureDetector>
                  {children}
                </View>
              </Animated.View>
            </View>
          </KeyboardAvoidingView>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
