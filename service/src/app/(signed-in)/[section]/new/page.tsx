/** The form for a new record of any editor kind. */
import { notFound } from 'next/navigation';
import type { ReactNode } from 'react';
import { getDisplayContext } from '@/components/editor/displayContext';
import { editorMessages } from '@/components/editor/messages';
import { generateSectionMetadata, loadSection } from '@/components/editor/loadSection';
import type { SectionPageProps } from '@/components/editor/loadSection';
import { RecordEditor } from '@/components/editor/RecordEditor';
import { PageHeader } from '@/components/ui/PageHeader';
import { canAddAndRemove } from '@/lib/auth/scope';
import { getNewFormValues } from '@/lib/editor/formValues';
import { getListHref } from '@/lib/editor/sections';

export const generateMetadata = generateSectionMetadata;

export default async function NewRecordPage(props: SectionPageProps): Promise<ReactNode> {
  const { staff, kind, content, query } = await loadSection(props);
  if (!canAddAndRemove(staff, kind)) notFound();
  const { language, nowMs } = await getDisplayContext();
  const messages = editorMessages[language];
  const formValues = getNewFormValues(kind, content, query.road, nowMs);
  const hiddenValues = { recordKind: kind, recordKey: '', version: '', listRoad: query.road ?? '' };

  return (
    <>
      <PageHeader
        title={messages.sections[kind].add}
        back={{ href: getListHref(kind, query.road), label: messages.subjects[kind] }}
      />
      <RecordEditor record={{ formValues, hiddenValues }} content={content} />
    </>
  );
}
