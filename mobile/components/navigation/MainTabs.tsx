/** The five tabs. */
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { FONT_FAMILIES, TAB_BAR_HEIGHT } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';
import { useTranslation } from '@/lib/i18n/useTranslation';

const TABS = [
  { routeName: '(home)', labelKey: 'home', icon: 'home-variant' },
  { routeName: 'map', labelKey: 'map', icon: 'map' },
  { routeName: 'fare', labelKey: 'fare', icon: 'boom-gate' },
  { routeName: 'live', labelKey: 'live', icon: 'access-point' },
  { routeName: 'more', labelKey: 'more', icon: 'dots-horizontal-circle' },
] as const;

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        // Five labels share one row. iOS shows a magnified label on long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarAccessibilityLabel: t(`common.tabs.${labelKey}`),
            tabBarIcon: ({ focused }) => <Icon name={icon} size={24} tone={focused ? 'accent' : 'muted'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
