/** Gives the record form the choices that this user has. */
import type { Content } from '@lajur/core/schemas';
import type { ReactNode } from 'react';
import { getDisplayContext } from './displayContext';
import { RecordForm } from './RecordForm';
import type { OpenedRecord } from './RecordForm';
import { listGateOptions, toNameOptions } from './referenceOptions';

export async function RecordEditor({
  record,
  content,
}: {
  record: OpenedRecord;
  content: Content;
}): Promise<ReactNode> {
  const { network } = await getDisplayContext();
  const { recordKind, recordKey } = record.hiddenValues;
  const roadOptions = toNameOptions(content.roads);
  return (
    <RecordForm
      key={recordKey}
      record={record}
      roads={content.roads.map(({ id, timeZone, kmStart, kmEnd, towardsA, towardsB }) => ({
        id,
        timeZone,
        kmStart,
        kmEnd,
        towardsA,
        towardsB,
      }))}
      referenceOptions={{
        operatorId: toNameOptions(content.operators),
        roadId: roadOptions,
        roadIds: roadOptions,
        links: recordKind === 'gates' ? listGateOptions(network) : [],
      }}
    />
  );
}
