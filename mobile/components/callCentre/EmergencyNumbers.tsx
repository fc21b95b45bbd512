/** The national emergency numbers. They ship with the app, so they need no content. */
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { promptCall } from '@/lib/feedback/callPrompt';
import { useTranslation } from '@/lib/i18n/useTranslation';

const EMERGENCY_SERVICES = [
  { key: 'police', number: '110', icon: 'police-badge' },
  { key: 'ambulance', number: '119', icon: 'ambulance' },
  { key: 'rescue', number: '115', icon: 'lifebuoy' },
] as const;

/** `callHint` is the position to read out. */
export function EmergencyNumbers({ callHint }: { callHint?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <GroupLabel label={t('callCentre.emergency')} />
      <View className="-m-[5px] flex-row flex-wrap">
        {EMERGENCY_SERVICES.map(({ key, number, icon }) => {
          const label = t(`callCentre.services.${key}`);
          return (
            <View key={key} className="min-w-[33.3%] grow p-[5px]">
              <Pressable
                role="button"
                aria-label={t('roads.call', { label, number })}
                onPress={() => promptCall({ label, number, hint: callHint })}
                className="grow items-center rounded-tile bg-card px-2 py-3 active:bg-raised"
              >
                <View className="flex-row items-center gap-1.5">
                  <Icon name={icon} tone="danger" size={22} />
                  <Text variant="title">{number}</Text>
                </View>
                <Text variant="label" tone="muted">
                  {label}
                </Text>
              </Pressable>
            </View>
          );
        })}
      </View>
    </View>
  );
}
