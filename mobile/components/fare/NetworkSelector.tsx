/** Chooses the road network. With only one network there is nothing to choose, and it renders nothing. */
import { listNetworkNames, UNNAMED_NETWORK } from '@lajur/core/fares';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { RadioChipGroup } from '@/components/ui/RadioChipGroup';
import { useTranslation } from '@/lib/i18n/useTranslation';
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
        <RadioChipGroup
          label={t('fare.network')}
          options={networkNames.map((networkName) => ({
            value: networkName,
            label: networkName === UNNAMED_NETWORK ? t('fare.unnamedNetwork') : networkName,
          }))}
          selectedValue={value}
          onSelect={onChange}
          groupClasses="flex-row gap-2 px-4"
          chipClasses="shrink-0"
        />
      </ScrollView>
    </View>
  );
}
