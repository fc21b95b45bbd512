/** Replaces the navigator after a render error. */
import { router } from 'expo-router';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  async function openHome(): Promise<void> {
    await retry();
    router.dismissTo('/');
  }

  return (
    <ThemeScope>
      <View className="flex-1 bg-background" style={{ paddingTop: useSafeAreaInsets().top }}>
        <ScrollBody>
          <EmptyState icon="car-wrench" title={t('common.error.title')} hint={t('common.error.hint')}>
            <Button label={t('common.error.goHome')} icon="home-variant" onPress={openHome} />
          </EmptyState>
        </ScrollBody>
      </View>
    </ThemeScope>
  );
}
