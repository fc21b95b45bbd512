/** Everything that the user entered in a complaint, and its reference number. */
import type { Complaint } from '@lajur/core/complaints';
import { formatKmMarker } from '@lajur/core/formats';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { ComplaintHeading } from './ComplaintHeading';
import { PhotoStrip } from './PhotoStrip';

export function SubmissionCard({ complaint }: { complaint: Complaint }): ReactElement {
  const { t, language } = useTranslation();
  const { reference, kmMarker, contactPhone, photos } = complaint;
  const description = complaint.description.trim();

  const details: { icon: IconName; text: string }[] = [];
  if (reference)
    details.push({ icon: 'ticket-confirmation-outline', text: t('complaints.reference', { reference }) });
  // The plate in the heading shows only whole kilometres.
  if (kmMarker !== null && !Number.isInteger(kmMarker))
    details.push({ icon: 'map-marker-outline', text: formatKmMarker(kmMarker, language) });
  if (contactPhone) details.push({ icon: 'cellphone', text: contactPhone });

  return (
    <Card>
      <ComplaintHeading complaint={complaint} />
      <View className="gap-3 px-4 pb-4">
        {description ? <Text selectable>{description}</Text> : null}
        <PhotoStrip photoNames={photos} />
        {details.length > 0 && (
          <View className="flex-row flex-wrap gap-x-4 gap-y-1">
            {details.map(({ icon, text }) => (
              <View key={icon} className="max-w-full flex-row items-center gap-1.5">
                <Icon name={icon} tone="muted" size={16} />
                <Text variant="caption" tone="muted" selectable className="shrink">
                  {text}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}
