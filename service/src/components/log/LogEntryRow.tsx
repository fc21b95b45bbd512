/** One entry of the change log. It opens to show each record's old and new values. */
import { ChevronDown } from 'lucide-react';
import type { ReactNode } from 'react';
import { complaintMessages } from '@/components/complaints/messages';
import { describeValue, listDifferingFields } from '@/components/editor/describeValue';
import type { DisplayContext } from '@/components/editor/displayContext';
import { fieldMessages } from '@/components/editor/fieldMessages';
import { editorMessages } from '@/components/editor/messages';
import { summarizeRecord } from '@/components/editor/summarizeRecord';
import { Badge } from '@/components/ui/Badge';
import type { ChangeLogEntry } from '@/lib/db/changeLog';
import type { EditorRecord } from '@/lib/editor/sections';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { formatTimestamp } from '@/lib/i18n/dates';
import { logMessages } from './messages';

const MAX_SHOWN_CHANGE_COUNT = 10;
const ACTION_TONES = { added: 'success', changed: 'info', removed: 'danger' } as const;

interface ChangeProps {
  subject: ChangeLogEntry['subject'];
  change: ChangeLogEntry['changes'][number];
  context: DisplayContext;
}

function getChangeTitle({ subject, change, context }: ChangeProps): string {
  const record = change.after ?? change.before;
  if (!record || subject === 'staff' || subject === 'complaints') return change.key;
  if (subject !== 'tariffs') return summarizeRecord(subject, record as EditorRecord, context).title;
  const [entry, exit, vehicleClass] = ['fromGateId', 'toGateId', 'class'].map((name) =>
    describeValue(record, name, context),
  );
  return `${entry} → ${exit} · ${logMessages[context.language].labels.class} ${vehicleClass}`;
}

function ChangedFields({ subject, change: { before, after }, context }: ChangeProps): ReactNode {
  const messages = logMessages[context.language];
  const labels: Record<string, string> = { ...fieldMessages[context.language].labels, ...messages.labels };

  function describeField(record: object, name: string): string {
    const value = describeValue(record, name, context) || '–';
    const codeLabels: Record<string, string> = {
      ...messages.roles,
      ...complaintMessages[context.language].views,
    };
    return subject === 'complaints' || name === 'role' ? (codeLabels[value] ?? value) : value;
  }

  return (
    <dl className="mt-1 grid gap-x-4 sm:grid-cols-[minmax(0,1fr)_minmax(0,3fr)]">
      {listDifferingFields(before ?? {}, after ?? {}).map((name) => (
        <div key={name} className="contents">
          <dt className="text-muted-foreground">{labels[name] ?? name}</dt>
          <dd className="mb-1 min-w-0">
            {before && <del className="text-muted-foreground">{describeField(before, name)}</del>}
            {before && after && ' → '}
            {after && <ins className="no-underline">{describeField(after, name)}</ins>}
          </dd>
        </div>
      ))}
    </dl>
  );
}

export function LogEntryRow({
  entry,
  context,
}: {
  entry: ChangeLogEntry;
  context: DisplayContext;
}): ReactNode {
  const { language } = context;
  const { subject, action, recordCount } = entry;
  const messages = editorMessages[language];
  const changes = entry.changes
    .slice(0, MAX_SHOWN_CHANGE_COUNT)
    .map((change) => ({ subject, change, context }));
  const hiddenCount = recordCount - changes.length;

  return (
    <details className="group">
      <summary className="flex list-none items-center gap-2 px-4 py-3 -outline-offset-2 hover:bg-muted/40 [&::-webkit-details-marker]:hidden">
        <span className="flex min-w-0 flex-1 flex-wrap items-center gap-x-3 gap-y-1">
          <span className="min-w-0 flex-1 basis-56">
            <span className="block font-semibold">
              {messages.subjects[subject]}:{' '}
              {recordCount === 1 ? changes.map(getChangeTitle) : messages.recordCount(recordCount)}
            </span>
            <span className="text-sm text-muted-foreground">
              {entry.actor} · {formatTimestamp(entry.at, language)}
            </span>
          </span>
          <Badge tone={ACTION_TONES[action]}>{logMessages[language].actions[action]}</Badge>
        </span>
        <ChevronDown className="size-4 shrink-0 text-muted-foreground transition group-open:rotate-180" />
      </summary>
      <div className="space-y-3 border-t bg-background/50 px-4 py-3 text-sm">
        {changes.map((props) => (
          <div key={props.change.key}>
            {recordCount > 1 && <p className="font-semibold">{getChangeTitle(props)}</p>}
            <ChangedFields {...props} />
          </div>
        ))}
        {hiddenCount > 0 && (
          <p className="text-muted-foreground">{commonMessages[language].andMore(hiddenCount)}</p>
        )}
      </div>
    </details>
  );
}
