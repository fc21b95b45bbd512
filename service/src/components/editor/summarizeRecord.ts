/** How each content kind appears as a row of a list. */
import { isExpired } from '@lajur/core/live';
import { formatDecimal } from '@lajur/core/formats';
import { getDestination } from '@lajur/core/network';
import type { ContentRecord, Direction, LiveItem, RestArea } from '@lajur/core/schemas';
import type { Tone } from '@/components/ui/tones';
import type { EditorKind } from '@/lib/editor/sections';
import { describeValue } from './describeValue';
import type { DisplayContext } from './displayContext';
import { editorMessages } from './messages';

interface RecordSummary {
  title: string;
  /** Empty items are not shown. */
  details: (string | undefined)[];
  plate?: { kmMarker: number; direction?: Direction; isRestArea?: boolean };
  badge?: { label: string; tone: Tone };
}

interface SummaryHelpers {
  describeField: (fieldName: string) => string;
  messages: (typeof editorMessages)['id'];
  context: DisplayContext;
}

type Summarizers = {
  [Kind in EditorKind]: (record: ContentRecord<Kind>, helpers: SummaryHelpers) => RecordSummary;
};

const STATUS_TONES = { operating: 'success', partial: 'warning', construction: 'neutral' } as const;
const SEVERITY_TONES = { info: 'info', warning: 'warning', closure: 'danger' } as const;

function describeDestination(
  { roadId, direction }: LiveItem | RestArea,
  { network, language }: DisplayContext,
): string | undefined {
  const road = network.roadsById.get(roadId);
  const destination = road && getDestination(road, direction);
  return destination && editorMessages[language].towards(destination);
}

const SUMMARIZERS: Summarizers = {
  operators: (operator, { messages }) => ({
    title: operator.name,
    details: [operator.callCentre || messages.noNumber],
    badge: operator.complaintsEnabled ? undefined : { label: messages.complaintsOff, tone: 'warning' },
  }),
  roads: (road, { describeField, context }) => ({
    title: road.name,
    details: [
      describeField('operatorId'),
      `${formatDecimal(road.lengthKm, context.language)} km`,
      road.network,
    ],
    badge: { label: describeField('status'), tone: STATUS_TONES[road.status] },
  }),
  gates: (gate, { describeField, messages }) => ({
    title: gate.name,
    details: [
      ...['roadId', 'system', 'placement'].map(describeField),
      gate.links && messages.linkCount(gate.links.length),
    ],
    plate: { kmMarker: gate.kmMarker },
    badge: gate.lat === null ? { label: messages.noPosition, tone: 'warning' } : undefined,
  }),
  restAreas: (restArea, { describeField, context }) => ({
    title: restArea.name,
    details: [describeField('roadId'), describeDestination(restArea, context), describeField('facilities')],
    plate: { kmMarker: restArea.kmMarker, direction: restArea.direction, isRestArea: true },
  }),
  callCentres: (callCentre, { describeField, messages }) => ({
    title: callCentre.label,
    details: [describeField('operatorId'), describeField('roadIds') || messages.allRoads],
    badge: { label: callCentre.number, tone: 'neutral' },
  }),
  relatedApps: (app, { describeField }) => ({
    title: app.name,
    details: [describeField('operatorId'), app.description],
  }),
  liveItems: (item, { describeField, messages, context }) => ({
    title: `${describeField('kind')} · ${describeField('roadId')}`,
    details: [
      describeDestination(item, context),
      item.expiresAt ? messages.until(describeField('expiresAt')) : messages.noExpiry,
    ],
    plate: { kmMarker: item.kmFrom, direction: item.direction },
    badge: isExpired(item, context.nowMs)
      ? { label: messages.ended, tone: 'neutral' }
      : { label: describeField('severity'), tone: SEVERITY_TONES[item.severity] },
  }),
  news: (article, { describeField }) => ({
    title: article.title,
    details: [describeField('publishedAt'), new URL(article.url).hostname],
  }),
  forecasts: (forecast, { describeField }) => ({
    title: `${forecast.segment} · ${describeField('time')}`,
    details: [describeField('roadId'), forecast.source],
    badge: { label: `${describeField('condition')}, ${describeField('tempC')} °C`, tone: 'neutral' },
  }),
};

export function summarizeRecord<Kind extends EditorKind>(
  kind: Kind,
  record: ContentRecord<Kind>,
  context: DisplayContext,
): RecordSummary {
  return SUMMARIZERS[kind](record, {
    describeField: (fieldName) => describeValue(record, fieldName, context),
    messages: editorMessages[context.language],
    context,
  });
}

export function joinDetails({ details }: RecordSummary): string {
  return details.filter(Boolean).join(' · ');
}
