/** The root of every screen: sets the header's title and actions. */
import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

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
      {children}
    </View>
  );
}
