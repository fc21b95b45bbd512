/** Another toll road app. After a confirmation it opens that app's page in this platform's store. */
import { isHttpsUrl } from '@lajur/core/formats';
import type { RelatedApp } from '@lajur/core/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { playHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { useAdapters } from '@/lib/runtime/context';

const STORE =
  Platform.OS === 'ios'
    ? ({ name: 'App Store', icon: 'apple', urlField: 'storeUrlIos' } as const)
    : ({ name: 'Google Play', icon: 'google-play', urlField: 'storeUrlAndroid' } as const);

function StoreSheet({ app, onClose }: { app: RelatedApp; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { externalApps } = useAdapters();

  function openStore(): void {
    playHaptic('selection');
    onClose();
    externalApps
      .openUrl(app[STORE.urlField])
      .catch(() => showToast(t('relatedApps.openFailed', { store: STORE.name }), 'warning'));
  }

  return (
    <ConfirmSheet
      title={t('relatedApps.confirmTitle', { app: app.name, store: STORE.name })}
      message={t('relatedApps.confirmMessage')}
      confirmLabel={t('relatedApps.confirm', { store: STORE.name })}
      confirmIcon={STORE.icon}
      onConfirm={openStore}
      onClose={onClose}
    />
  );
}

export function RelatedAppCard({ app }: { app: RelatedApp }): ReactElement {
  const { t } = useTranslation();
  const operator = useTollNetwork().operatorsById.get(app.operatorId);
  // Holds the app and not a flag, because the list can reuse this card for another app while the sheet is open.
  const [pendingApp, setPendingApp] = useState<RelatedApp | null>(null);
  const isInStore = isHttpsUrl(app[STORE.urlField]);
  const storeTone = isInStore ? 'accent' : 'muted';

  return (
    <Card testID="related-app">
      <Pressable
        role="button"
        disabled={!isInStore}
        onPress={() => setPendingApp(app)}
        className="active:bg-raised"
      >
        <View className="gap-3 p-4">
          <View className="flex-row items-center gap-3">
            <TintedIcon name="cellphone-arrow-down" />
            <View className="flex-1">
              <Text variant="heading">{app.name}</Text>
              <Text variant="caption" tone="muted">
                {operator?.name}
              </Text>
            </View>
          </View>
          <Text>{app.description}</Text>
        </View>
        <View className="flex-row items-center gap-2 border-t border-line px-4 py-3">
          <Icon name={STORE.icon} tone={storeTone} size={18} />
          <Text variant="label" tone={storeTone} className="flex-1">
            {t(isInStore ? 'relatedApps.view' : 'relatedApps.unavailable', { store: STORE.name })}
          </Text>
          {isInStore && <Icon name="open-in-new" tone="muted" size={18} />}
        </View>
      </Pressable>
      {pendingApp && <StoreSheet app={pendingApp} onClose={() => setPendingApp(null)} />}
    </Card>
  );
}
