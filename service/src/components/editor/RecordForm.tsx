'use client';
/** The form of any editor kind, rendered from its list of fields. */
import Link from 'next/link';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ActionForm } from '@/components/forms/ActionForm';
import { HiddenFields } from '@/components/forms/HiddenFields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useMessages } from '@/components/layout/LanguageProvider';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { SelectOption } from '@/components/ui/Input';
import { readText } from '@/lib/actions/formData';
import { EDITOR_FIELDS } from '@/lib/editor/fields';
import type { FieldName } from '@/lib/editor/fields';
import type { FormValues } from '@/lib/editor/formValues';
import { getListHref } from '@/lib/editor/sections';
import type { EditorKind } from '@/lib/editor/sections';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { saveRecord } from './actions';
import { editorMessages } from './messages';
import { RecordField } from './RecordField';
import type { RoadSummary } from './RecordField';

export interface OpenedRecord {
  formValues: FormValues;
  /** `recordKey` and `version` are empty for a new record. `listRoad` is the list's road filter. */
  hiddenValues: { recordKind: EditorKind; recordKey: string; version: string; listRoad: string };
}

interface RecordFormProps {
  record: OpenedRecord;
  referenceOptions: Partial<Record<FieldName, SelectOption[]>>;
  roads: RoadSummary[];
}

export function RecordForm({ record, referenceOptions, roads }: RecordFormProps): ReactNode {
  const messages = useMessages(editorMessages);
  const { cancel } = useMessages(commonMessages);
  // A refresh must not pair a newer version with the older values on screen, so the first ones are kept.
  const [{ formValues, hiddenValues }] = useState(record);
  const [roadId, setRoadId] = useState(formValues.roadId?.[0]);
  const road = roads.find(({ id }) => id === roadId);
  const { recordKind, listRoad } = hiddenValues;

  return (
    <ActionForm
      action={saveRecord}
      warnsOnLeave
      autoComplete="off"
      onChange={(event) => setRoadId(readText(new FormData(event.currentTarget), 'roadId'))}
      className="gap-0"
    >
      <HiddenFields values={hiddenValues} />
      <Card className="grid grid-cols-1 gap-x-4 gap-y-5 p-4 sm:grid-cols-2 sm:p-5">
        {EDITOR_FIELDS[recordKind].map((field) => (
          <RecordField
            key={field.name}
            field={field}
            defaultValues={formValues[field.name] ?? []}
            referenceOptions={referenceOptions[field.name]}
            road={road}
          />
        ))}
      </Card>
      <div className="bottom-0 flex flex-wrap gap-2 bg-background py-3 [@media(min-height:35rem)]:sticky">
        <SubmitButton className="min-w-32 max-sm:flex-1">{messages.publish}</SubmitButton>
        <Button asChild variant="outline">
          <Link href={getListHref(recordKind, listRoad)}>{cancel}</Link>
        </Button>
      </div>
    </ActionForm>
  );
}
