/** The skeleton shown during a first load. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { Card } from './Card';

export function PlaceholderRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 px-4 py-3">
          <View className="h-11 w-14 rounded-lg bg-raised" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/4 rounded-full bg-raised" />
            <View className="h-3 w-1/2 rounded-full bg-raised" />
          </View>
        </Card>
      ))}
    </View>
  );
}
