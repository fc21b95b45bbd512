/** Chooses the road network. With only one network there is nothing to choose, and it renders nothing. */
import { listNetworkNames, UNNAMED_NETWORK } from '@lajur/core/fares';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

interface NetworkSelectorProps {
  value: string;
  onChange: (networkName: string) => void;
}

export function NetworkSelector({ value, onChange }: NetworkSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  const networkNames = listNetworkNames(useTollNetwork());
  if (networkNames.length < 2) return null;
  return (
    <View className="-mt-3 gap-3">
      <GroupLabel label={t('fare.network')} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
        <View role="radiogroup" aria-label={t('fare.network')} className="flex-row gap-2 px-4">
          {networkNames.map((networkName) => (
            <Chip
              key={networkName}
              role="radio"
              label={networkName === UNNAMED_NETWORK ? t('fare.unnamedNetwork') : networkName}
              isSelected={networkName === value}
              onPress={() => onChange(networkName)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
