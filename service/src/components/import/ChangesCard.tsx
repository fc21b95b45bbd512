/** The records and tariffs that an import adds or changes, old beside new. */
import { GitCompareArrows } from 'lucide-react';
import type { ReactNode } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { Badge } from '@/components/ui/Badge';
import { Card, CardHeader } from '@/components/ui/Card';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { importMessages } from './messages';
import { PreviousValue } from './PreviousValue';
import type { ReportedChanges, ReportedRecord } from './report';
import { TariffChangesTable } from './TariffChangesTable';

function RecordChange({ record }: { record: ReportedRecord }): ReactNode {
  const messages = useMessages(importMessages);
  return (
    <li className="space-y-1 px-4 py-3 text-sm wrap-anywhere">
      <p className="font-semibold">
        {record.title}{' '}
        <Badge tone={record.isAdded ? 'success' : 'info'}>
          {record.isAdded ? messages.added : messages.changed}
        </Badge>
      </p>
      <dl className="flex flex-wrap gap-x-6 gap-y-1">
        {record.fields.map(({ label, before, after }) => (
          <div key={label}>
            <dt className="text-xs text-muted-foreground">{label}</dt>
            <dd>
              {before && <PreviousValue value={before} />}
              {after || '–'}
            </dd>
          </div>
        ))}
      </dl>
    </li>
  );
}

export function ChangesCard({
  changes,
  children,
}: {
  changes: ReportedChanges;
  children: ReactNode;
}): ReactNode {
  const messages = useMessages(importMessages);
  const { andMore } = useMessages(commonMessages);
  const { counts, records, tariffs, omittedCount } = changes;
  return (
    <Card>
      <CardHeader icon={GitCompareArrows} title={messages.changes} description={counts.join(' · ')}>
        {children}
      </CardHeader>
      <div className="divide-y">
        {records.length > 0 && (
          <ul className="divide-y">
            {records.map((record, index) => (
              <RecordChange key={index} record={record} />
            ))}
          </ul>
        )}
        {tariffs.length > 0 && <TariffChangesTable tariffs={tariffs} />}
        {omittedCount > 0 && <p className="p-4 text-sm text-muted-foreground">{andMore(omittedCount)}</p>}
      </div>
    </Card>
  );
}
