/** The prepared responses of all reads, in four groups that are rebuilt independently. */
import { addStarterLines } from '@lajur/core/geo';
import { groupBy } from '@lajur/core/network';
import { CONTENT_PATHS, REFERENCE_KINDS } from '@lajur/core/schemas';
import type { Content, ContentKind, ReferenceData } from '@lajur/core/schemas';
import type { Pool } from 'pg';
import { CoalescedTask } from '../../lib/coalescedTask';
import { loadSnapshot } from '../../lib/db/content';
import type { ContentRevisions } from '../../lib/db/content';
import { hashBodies, prepareResponse, serializeRecords } from './preparedResponse';
import type { PreparedResponse } from './preparedResponse';
import { getSelectionTimeMs, selectForecasts, selectLiveItems, selectNews, selectTariffs } from './selection';

type ResponsesByUrl = Map<string, PreparedResponse>;

interface ResponseGroup {
  findResponse: (url: string) => PreparedResponse | undefined;
  isCurrent: (revisions: ContentRevisions) => boolean;
  rebuildTask: CoalescedTask;
}

export function getRoadForecastUrl(roadId: string): string {
  return `${CONTENT_PATHS.forecasts}?roadId=${roadId}`;
}

async function prepareRecords(records: readonly object[]): Promise<PreparedResponse> {
  return prepareResponse(await serializeRecords(records));
}

async function buildReference(stored: ReferenceData, timeMs: number): Promise<ResponsesByUrl> {
  const reference = { ...addStarterLines(stored), tariffs: selectTariffs(stored.tariffs, timeMs) };
  const bodies = new Map<string, Buffer>();
  for (const kind of REFERENCE_KINDS)
    bodies.set(CONTENT_PATHS[kind], await serializeRecords(reference[kind]));

  const revision = hashBodies(bodies.values());
  const entries = [...bodies].map(
    async ([path, body]) => [path, await prepareResponse(body, revision)] as const,
  );
  return new Map(await Promise.all(entries));
}

async function buildLive(stored: Pick<Content, 'liveItems'>, timeMs: number): Promise<ResponsesByUrl> {
  return new Map([
    [CONTENT_PATHS.liveItems, await prepareRecords(selectLiveItems(stored.liveItems, timeMs))],
  ]);
}

async function buildNews(stored: Pick<Content, 'news'>): Promise<ResponsesByUrl> {
  return new Map([[CONTENT_PATHS.news, await prepareRecords(selectNews(stored.news))]]);
}

async function buildForecasts(stored: Pick<Content, 'forecasts'>, timeMs: number): Promise<ResponsesByUrl> {
  const forecasts = selectForecasts(stored.forecasts, timeMs);
  const responses = new Map([[CONTENT_PATHS.forecasts, await prepareRecords(forecasts)]]);
  for (const [roadId, roadForecasts] of groupBy(forecasts, (forecast) => forecast.roadId)) {
    responses.set(getRoadForecastUrl(roadId), await prepareRecords(roadForecasts));
  }
  return responses;
}

export class ResponseCache {
  private readonly groups = [
    this.createGroup(REFERENCE_KINDS, buildReference),
    this.createGroup(['liveItems'], buildLive),
    this.createGroup(['news'], buildNews),
    this.createGroup(['forecasts'], buildForecasts),
  ];

  constructor(private readonly pool: Pool) {}

  findResponse(url: string): PreparedResponse | undefined {
    for (const group of this.groups) {
      const response = group.findResponse(url);
      if (response) return response;
    }
    return undefined;
  }

  /** Rebuilds the groups that were built from other revisions, or in an earlier hour. */
  async refresh(revisions: ContentRevisions): Promise<void> {
    const staleGroups = this.groups.filter((group) => !group.isCurrent(revisions));
    await Promise.all(staleGroups.map((group) => group.rebuildTask.run()));
  }

  async stop(): Promise<void> {
    await Promise.all(this.groups.map((group) => group.rebuildTask.stop()));
  }

  private createGroup<Kind extends ContentKind>(
    kinds: readonly Kind[],
    buildResponses: (stored: Pick<Content, Kind>, timeMs: number) => Promise<ResponsesByUrl>,
  ): ResponseGroup {
    let built: { revisions: ContentRevisions; timeMs: number; responses: ResponsesByUrl } | undefined;

    function isCurrent(revisions: ContentRevisions): boolean {
      return (
        built?.timeMs === getSelectionTimeMs(Date.now()) &&
        kinds.every((kind) => built?.revisions[kind] === revisions[kind])
      );
    }

    const rebuildTask = new CoalescedTask(async () => {
      const { content, revisions } = await loadSnapshot(this.pool, kinds);
      if (isCurrent(revisions)) return;
      const timeMs = getSelectionTimeMs(Date.now());
      // A group's responses are replaced in one step, so this instance never serves a mix of revisions.
      built = { revisions, timeMs, responses: await buildResponses(content, timeMs) };
    });
    return { findResponse: (url) => built?.responses.get(url), isCurrent, rebuildTask };
  }
}
