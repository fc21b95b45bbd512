/** Shows the location `status`, and the action that enables location. */
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { UnlocatedStatus } from '@/lib/location/watchLocation';

export function LocationNotice({
  status,
  onEnable,
}: {
  status: UnlocatedStatus;
  onEnable: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const message = t(`location.status.${status}`);
  if (status === 'searching' || status === 'noFix')
    return <Notice icon="crosshairs-question" message={message} />;

  const isFirstRequest = status === 'undetermined';
  return (
    <Notice icon={isFirstRequest ? 'crosshairs-gps' : 'crosshairs-off'} message={message}>
      <Button
        label={t(`location.action.${status}`)}
        variant={isFirstRequest ? 'primary' : 'secondary'}
        size="compact"
        onPress={onEnable}
      />
    </Notice>
  );
}
