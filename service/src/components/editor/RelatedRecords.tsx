/** Links from a road to its gates, tariffs and so on, and from a gate to the gates that link to it. */
import { CONTENT_PATHS } from '@lajur/core/schemas';
import type { Content } from '@lajur/core/schemas';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { Alert } from '@/components/ui/Alert';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { getEditHref } from '@/lib/editor/sections';
import { getMessages } from '@/lib/i18n/server';
import { buildHref } from '@/lib/searchParams';
import { getDisplayContext } from './displayContext';
import { editorMessages } from './messages';
import { listGateOptions } from './referenceOptions';

const ROAD_KINDS = ['gates', 'restAreas', 'liveItems', 'forecasts'] as const;

export async function RoadRecordLinks({
  roadId,
  content,
}: {
  roadId: string;
  content: Content;
}): Promise<ReactNode> {
  const { subjects } = await getMessages(editorMessages);
  return (
    <div className="flex flex-wrap gap-2">
      <Button asChild variant="outline">
        <Link href={`/tariffs/${roadId}`}>{subjects.tariffs}</Link>
      </Button>
      {ROAD_KINDS.map((kind) => (
        <Button key={kind} asChild variant="outline">
          <Link href={buildHref(CONTENT_PATHS[kind], { road: roadId })}>
            {subjects[kind]}{' '}
            <Badge>{content[kind].filter((record) => record.roadId === roadId).length}</Badge>
          </Link>
        </Button>
      ))}
    </div>
  );
}

/** A link is stored on only one of its two gates, and is changed there. */
export async function IncomingLinks({
  gateId,
  content,
}: {
  gateId: string;
  content: Content;
}): Promise<ReactNode> {
  const { network, language } = await getDisplayContext();
  const gates = network.gates.filter(({ links }) => links?.includes(gateId));
  if (gates.length === 0) return null;
  return (
    <Alert tone="neutral" title={editorMessages[language].linkedFrom}>
      {listGateOptions({ ...network, gates }).map(({ value, label }) => (
        <p key={value}>
          {content.gates.some(({ id }) => id === value) ? (
            <Link href={getEditHref('gates', value)} className="underline">
              {label}
            </Link>
          ) : (
            label
          )}
        </p>
      ))}
    </Alert>
  );
}
