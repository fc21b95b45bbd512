/** The root stack, with the tasks and overlays that outlive any one screen. */
import { Stack, ThemeProvider } from 'expo-router';
import type { Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { FONT_FAMILIES, PALETTES } from '@/constants/theme';
import type { ThemeName } from '@/constants/theme';
import { useComplaintTasks } from '@/lib/complaints/useComplaintTasks';
import { useCallPromptStore } from '@/lib/feedback/callPrompt';
import { useThemeName } from '@/lib/hooks/usePalette';
import { useLivePolling } from '@/lib/offline/useLivePolling';
import { useStarredForecastPolling } from '@/lib/weather/useStarredForecastPolling';
import { CallSheet } from './CallSheet';
import { HeaderStack } from './HeaderStack';
import { ToastHost } from './ToastHost';

function createNavigationTheme(themeName: ThemeName): Theme {
  const { accent, background, bar, foreground, line, danger } = PALETTES[themeName];
  const font = { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' } as const;
  return {
    dark: themeName === 'dark',
    colors: { primary: accent, background, card: bar, text: foreground, border: line, notification: danger },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}

const NAVIGATION_THEMES = { light: createNavigationTheme('light'), dark: createNavigationTheme('dark') };

/** A sibling of the navigator, so its subscriptions do not render the navigator again. */
function GlobalTasks(): null {
  useLivePolling();
  useComplaintTasks();
  useStarredForecastPolling();
  return null;
}

function CallSheetHost(): ReactElement | null {
  const request = useCallPromptStore((state) => state.request);
  return request && <CallSheet request={request} />;
}

export function RootNavigator(): ReactElement {
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={NAVIGATION_THEMES[useThemeName()]}>
        <ThemeScope>
          <StatusBar style="auto" />
          <HeaderStack>
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          </HeaderStack>
          <GlobalTasks />
          <CallSheetHost />
          <ToastHost />
        </ThemeScope>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
