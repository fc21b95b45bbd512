/** A selected road with its call centre and the number of live reports on it. */
import { listRoadContacts } from '@lajur/core/network';
import type { Road } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { ContactRow } from '@/components/roads/ContactRow';
import { RoadRow } from '@/components/roads/RoadRow';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useLiveItems } from '@/lib/live/useLiveFeed';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

export function RoadSummary({ road }: { road: Road }): ReactElement {
  const { t } = useTranslation();
  const [contact] = listRoadContacts(useTollNetwork(), road);
  const count = useLiveItems().filter((item) => item.roadId === road.id).length;
  return (
    <>
      <RoadRow road={road}>
        {count > 0 && (
          <Text variant="label" tone="warning">
            {t('live.reportCount', { count })}
          </Text>
        )}
      </RoadRow>
      {contact && <ContactRow contact={contact} />}
    </>
  );
}
