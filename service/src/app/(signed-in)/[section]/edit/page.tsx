/** The form for a stored record of any editor kind. The key is a query parameter because it may hold any text. */
import { Trash2 } from 'lucide-react';
import { notFound } from 'next/navigation';
import type { ReactNode } from 'react';
import { removeRecord } from '@/components/editor/actions';
import { getDisplayContext } from '@/components/editor/displayContext';
import { editorMessages } from '@/components/editor/messages';
import { generateSectionMetadata, loadSection } from '@/components/editor/loadSection';
import type { SectionPageProps } from '@/components/editor/loadSection';
import { RecordEditor } from '@/components/editor/RecordEditor';
import { IncomingLinks, RoadRecordLinks } from '@/components/editor/RelatedRecords';
import { summarizeRecord } from '@/components/editor/summarizeRecord';
import { ConfirmAction } from '@/components/forms/ConfirmAction';
import { PageHeader } from '@/components/ui/PageHeader';
import { canAddAndRemove } from '@/lib/auth/scope';
import { getRecordVersion } from '@/lib/db/records';
import { getRoadTimeZone, toFormValues } from '@/lib/editor/formValues';
import { findRecord } from '@/lib/editor/planSave';
import { getListHref } from '@/lib/editor/sections';

export const generateMetadata = generateSectionMetadata;

export default async function EditRecordPage(props: SectionPageProps): Promise<ReactNode> {
  const { staff, kind, content, query } = await loadSection(props);
  const { key: recordKey = '', road: listRoad = '' } = query;
  const record = findRecord(content, kind, recordKey) ?? notFound();
  const context = await getDisplayContext();
  const messages = editorMessages[context.language];

  const { title } = summarizeRecord(kind, record, context);
  const formValues = toFormValues(
    kind,
    record,
    getRoadTimeZone(content, 'roadId' in record ? record.roadId : undefined),
  );
  const hiddenValues = { recordKind: kind, recordKey, version: getRecordVersion(kind, record), listRoad };

  return (
    <>
      <PageHeader title={title} back={{ href: getListHref(kind, listRoad), label: messages.subjects[kind] }}>
        {'segment' in record && (
          <ConfirmAction
            action={removeRecord}
            values={{ ...hiddenValues, wholeSegment: 'true' }}
            title={messages.removeQuestion(record.segment)}
            description={messages.removeHelp}
          >
            {messages.removeSegment}
          </ConfirmAction>
        )}
        {canAddAndRemove(staff, kind) && (
          <ConfirmAction
            action={removeRecord}
            values={hiddenValues}
            title={messages.removeQuestion(title)}
            description={messages.removeHelp}
          >
            <Trash2 />
            {messages.remove}
          </ConfirmAction>
        )}
      </PageHeader>
      {kind === 'roads' && <RoadRecordLinks roadId={recordKey} content={content} />}
      {kind === 'gates' && <IncomingLinks gateId={recordKey} content={content} />}
      <RecordEditor record={{ formValues, hiddenValues }} content={content} />
    </>
  );
}
