/** The root of every screen: sets the header, and starts the transition without waiting for the body. */
import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { DeferredContent } from './DeferredContent';

interface ScreenProps {
  title: string;
  /** Icon buttons at the header's trailing edge. */
  actions?: ReactNode;
  testID: string;
}

export function Screen({ title, actions, testID, children }: PropsWithChildren<ScreenProps>): ReactElement {
  const renderActions = (): ReactElement => <View className="flex-row">{actions}</View>;
  return (
    <View testID={testID} className="flex-1 bg-background">
      <Stack.Screen options={{ title, headerRight: actions ? renderActions : undefined }} />
      <DeferredContent>{children}</DeferredContent>
    </View>
  );
}
