/** One record in a list. A live item that is still shown to drivers can be ended from here. */
import { isExpired } from '@lajur/core/live';
import type { ReactNode } from 'react';
import { ActionForm } from '@/components/forms/ActionForm';
import { HiddenFields } from '@/components/forms/HiddenFields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Badge } from '@/components/ui/Badge';
import { KmPlate } from '@/components/ui/KmPlate';
import { LinkRow } from '@/components/ui/LinkRow';
import { getRecordKey } from '@/lib/db/records';
import { getEditHref } from '@/lib/editor/sections';
import type { EditorKind, EditorRecord } from '@/lib/editor/sections';
import { endLiveItem } from './actions';
import type { DisplayContext } from './displayContext';
import { editorMessages } from './messages';
import { joinDetails, summarizeRecord } from './summarizeRecord';

interface RecordRowProps {
  kind: EditorKind;
  record: EditorRecord;
  listRoad: string | undefined;
  context: DisplayContext;
}

export function RecordRow({ kind, record, listRoad, context }: RecordRowProps): ReactNode {
  const summary = summarizeRecord(kind, record, context);
  const recordKey = getRecordKey(kind, record);
  const liveItem = 'expiresAt' in record ? record : undefined;
  return (
    <LinkRow
      href={getEditHref(kind, recordKey, listRoad)}
      title={summary.title}
      leading={summary.plate && <KmPlate {...summary.plate} language={context.language} />}
      description={
        <>
          {liveItem && <p className="line-clamp-2 text-foreground">{liveItem.text}</p>}
          <p className="line-clamp-3">{joinDetails(summary)}</p>
        </>
      }
    >
      {summary.badge && <Badge tone={summary.badge.tone}>{summary.badge.label}</Badge>}
      {liveItem && !isExpired(liveItem, context.nowMs) && (
        <ActionForm action={endLiveItem} className="max-w-xs">
          <HiddenFields values={{ recordKey }} />
          <SubmitButton variant="outline">{editorMessages[context.language].endNow}</SubmitButton>
        </ActionForm>
      )}
    </LinkRow>
  );
}
