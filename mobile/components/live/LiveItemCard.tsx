/** One live item in full, readable without a tap. */
import type { LiveItem } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { KmPlate } from '@/components/ui/KmPlate';
import { Text } from '@/components/ui/Text';
import { LIVE_KIND_ICONS, SEVERITY_TONES } from '@/constants/live';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { openIncidentMap } from '@/lib/live/openIncidentMap';
import { useLiveItemLabels } from '@/lib/live/useLiveItemLabels';
import { SeverityBadge } from './SeverityBadge';

interface LiveItemCardProps {
  item: LiveItem;
  showsRoad?: boolean;
  /** When true, the default, the card is a button that shows the item on the map. */
  opensMap?: boolean;
}

export function LiveItemCard({ item, showsRoad = true, opensMap = true }: LiveItemCardProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLiveItemLabels(item);

  const content = (
    <View className="gap-1 px-4 py-3">
      <View className="mb-1 flex-row items-center gap-3">
        <KmPlate kmMarker={item.kmFrom} direction={item.direction} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="shrink flex-row items-center gap-1.5">
              <Icon name={LIVE_KIND_ICONS[item.kind]} tone={SEVERITY_TONES[item.severity]} size={18} />
              <Text variant="strong" className="shrink">
                {labels.kind}
              </Text>
            </View>
            <SeverityBadge severity={item.severity} />
          </View>
          <Text variant="caption" tone="muted">
            {showsRoad ? `${labels.road} · ${labels.direction}` : labels.direction}
          </Text>
        </View>
      </View>
      <Text>{item.text}</Text>
      <View className="flex-row items-end gap-2">
        <Text variant="caption" tone="muted" className="flex-1">
          {labels.details}
        </Text>
        {opensMap && <Icon name="map-marker-radius-outline" tone="accent" />}
      </View>
    </View>
  );

  return (
    <Card testID="live-item">
      {opensMap ? (
        <Pressable
          role="button"
          accessibilityHint={t('live.showOnMap')}
          onPress={() => openIncidentMap(item)}
          className="active:bg-raised"
        >
          {content}
        </Pressable>
      ) : (
        content
      )}
    </Card>
  );
}
