/** A complaint's statuses, newest first. */
import type { Complaint } from '@lajur/core/complaints';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { STATUS_STYLES } from '@/constants/complaints';
import { useTimestampFormat } from '@/lib/complaints/useTimestampFormat';
import { useTranslation } from '@/lib/i18n/useTranslation';

const COMPLETED_STYLE = { icon: 'check-circle', tone: 'success' } as const;

export function HistorySection({ history }: Pick<Complaint, 'history'>): ReactElement {
  const { t } = useTranslation();
  const formatInstant = useTimestampFormat();
  return (
    <>
      <GroupLabel label={t('complaints.history')} />
      <Card testID="complaint-history">
        {[...history].reverse().map(({ status, at }, index) => {
          const { icon, tone } = index === 0 || status === 'failed' ? STATUS_STYLES[status] : COMPLETED_STYLE;
          return (
            <ListRow
              key={history.length - index}
              leading={<Icon name={icon} tone={tone} size={22} />}
              title={t(`complaints.statuses.${status}`)}
              trailing={
                <Text variant="caption" tone="muted" tabular>
                  {formatInstant(at)}
                </Text>
              }
              hasDivider={index > 0}
            />
          );
        })}
      </Card>
    </>
  );
}
