/** A stack navigator with the app's header. The root and every tab use it. */
import { router, Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { FONT_FAMILIES } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';
import { useTranslation } from '@/lib/i18n/useTranslation';

function BackButton(): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="arrow-left" label={t('common.back')} onPress={router.back} />;
}

export function HeaderStack({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  return (
    <Stack
      screenOptions={{
        headerStyle: { backgroundColor: palette.bar },
        headerShadowVisible: false,
        headerTitleAlign: 'center',
        headerTitleStyle: { color: palette.foreground, fontFamily: FONT_FAMILIES.semibold, fontSize: 17 },
        // The system's back button would be announced in the device language, which can differ from the app's.
        headerLeft: ({ canGoBack }) => (canGoBack ? <BackButton /> : null),
        contentStyle: { backgroundColor: palette.background },
      }}
    >
      {children}
    </Stack>
  );
}
