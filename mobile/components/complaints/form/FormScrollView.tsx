/** The scrolling body of a form. It ends above the keyboard, and keeps the focused field in view. */
import { useHeaderHeight } from 'expo-router/react-navigation';
import { createContext, useCallback, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useScrollProps } from '@/lib/hooks/useScrollProps';

const styles = StyleSheet.create({ fill: { flex: 1 } });

export interface FormScrollHandle {
  scrollToField(name: string): void;
}

interface FieldRegistry {
  setFieldView(name: string, view: View | null): void;
  setFocusedField(name: string): void;
  clearFocusedField(name: string): void;
}

export const FieldRegistryContext = createContext<FieldRegistry | null>(null);

export function FormScrollView({
  ref,
  children,
}: PropsWithChildren<{ ref: Ref<FormScrollHandle> }>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldViews = useRef(new Map<string, View | null>());
  const focusedField = useRef<string | null>(null);

  const scrollToField = useCallback((name: string) => {
    if (!contentRef.current) return;
    fieldViews.current
      .get(name)
      ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }, []);

  const scrollToFocusedField = useCallback(() => {
    if (focusedField.current !== null) scrollToField(focusedField.current);
  }, [scrollToField]);

  const registry = useMemo<FieldRegistry>(
    () => ({
      setFieldView(name, view) {
        fieldViews.current.set(name, view);
      },
      setFocusedField(name) {
        focusedField.current = name;
        if (Keyboard.isVisible()) scrollToField(name);
      },
      clearFocusedField(name) {
        if (focusedField.current === name) focusedField.current = null;
      },
    }),
    [scrollToField],
  );

  useImperativeHandle(ref, () => ({ scrollToField }), [scrollToField]);

  // The view has its final height at this event on iOS, and at the layout that follows it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, [scrollToFocusedField]);

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useHeaderHeight()} style={styles.fill}>
      <ScrollView ref={scrollRef} {...useScrollProps()} onLayout={scrollToFocusedField}>
        <View ref={contentRef} collapsable={false} className="gap-5">
          <FieldRegistryContext value={registry}>{children}</FieldRegistryContext>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
