/** The inbox's CSV export. */
import { formatDecimal, toZonedDateTime } from '@lajur/core/formats';
import type { Language } from '@lajur/core/formats';
import type { InboxComplaint } from '../../lib/db/complaintInbox';
import { formatCsv } from '../../lib/import/tables/csv';
import type { CsvValue } from '../../lib/import/tables/csv';
import { complaintMessages } from './messages';

/** Excel splits a CSV file at its locale's list separator. */
const DELIMITERS: Record<Language, string> = { id: ';', en: ',' };

/**
 * `formatCsv` guards the start of a cell. A spreadsheet that expects another delimiter ignores the
 * quotes and starts new cells inside the text, so those positions are guarded too.
 */
function escapeInnerFormulas(text: string): string {
  return text.replace(/(^[ "]+|[,;\t\r\n][ "]*)(?=[=+\-@])/g, "$1'");
}

function formatWibTime(instant: string | null | undefined): string {
  return instant ? toZonedDateTime(Date.parse(instant)).replace('T', ' ') : '';
}

export function formatComplaintCsv(complaints: readonly InboxComplaint[], language: Language): string {
  const { fields, views, categories } = complaintMessages[language];
  const columns: [heading: string, getValue: (complaint: InboxComplaint) => CsvValue][] = [
    [fields.reference, ({ reference }) => reference],
    [`${fields.createdAt} (WIB)`, ({ createdAt }) => formatWibTime(createdAt)],
    [fields.status, ({ status }) => views[status]],
    [fields.operator, ({ operatorName }) => escapeInnerFormulas(operatorName)],
    [fields.road, ({ roadName }) => escapeInnerFormulas(roadName)],
    [fields.kmMarker, ({ kmMarker }) => (kmMarker === null ? '' : formatDecimal(kmMarker, language))],
    [fields.category, ({ category }) => categories[category]],
    [fields.description, ({ description }) => escapeInnerFormulas(description)],
    // The apostrophe keeps a spreadsheet from reading the number as an integer and dropping its leading 0.
    [fields.contactPhone, ({ contactPhone }) => contactPhone?.replace(/^0/, "'0")],
    [fields.photoCount, ({ photoCount }) => photoCount],
    [`${fields.amendedAt} (WIB)`, ({ amendedAt }) => formatWibTime(amendedAt)],
    [
      `${fields.answeredAt} (WIB)`,
      ({ history }) => formatWibTime(history.find(({ status }) => status === 'answered')?.at),
    ],
    [fields.reply, ({ reply }) => escapeInnerFormulas(reply ?? '')],
  ];
  return formatCsv(
    columns.map(([heading]) => heading),
    complaints.map((complaint) => columns.map(([, getValue]) => getValue(complaint))),
    DELIMITERS[language],
  );
}
