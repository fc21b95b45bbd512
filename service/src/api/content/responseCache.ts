/** The prepared responses of all reads, in four groups that are rebuilt independently. */
import { withStarterLines } from '@lajur/core/geo';
import { groupBy } from '@lajur/core/network';
import { REFERENCE_KINDS } from '@lajur/core/schemas';
import type { Content, ContentKind, ReferenceData } from '@lajur/core/schemas';
import type { Pool } from 'pg';
import { CoalescedTask } from '../../lib/coalescedTask';
import { loadSnapshot } from '../../lib/db/content';
import type { ContentRevisions } from '../../lib/db/content';
import { hashBodies, prepareResponse, serializeRecords } from './preparedResponse';
import type { PreparedResponse } from './preparedResponse';
import { getSelectionTimeMs, selectForecasts, selectLiveItems, selectNews, selectTariffs } from './selection';

interface KindResponses {
  all: PreparedResponse;
  /** Only forecasts can be filtered by road. `empty` answers for a road that has none. */
  byRoad?: { responses: Map<string, PreparedResponse>; empty: PreparedResponse };
}

type ResponsesByKind = Partial<Record<ContentKind, KindResponses>>;

interface ResponseGroup {
  isCurrent: (revisions: ContentRevisions) => boolean;
  rebuildTask: CoalescedTask;
}

async function prepareRecords(records: readonly object[]): Promise<PreparedResponse> {
  return prepareResponse(await serializeRecords(records));
}

async function buildReference(stored: ReferenceData, timeMs: number): Promise<ResponsesByKind> {
  const reference = { ...withStarterLines(stored), tariffs: await selectTariffs(stored.tariffs, timeMs) };
  const bodies = new Map<ContentKind, Buffer>();
  for (const kind of REFERENCE_KINDS) bodies.set(kind, await serializeRecords(reference[kind]));

  const revision = hashBodies(bodies.values());
  const responses: ResponsesByKind = {};
  for (const [kind, body] of bodies) responses[kind] = { all: await prepareResponse(body, revision) };
  return responses;
}

async function buildLive(stored: Pick<Content, 'liveItems'>, timeMs: number): Promise<ResponsesByKind> {
  return { liveItems: { all: await prepareRecords(selectLiveItems(stored.liveItems, timeMs)) } };
}

async function buildNews(stored: Pick<Content, 'news'>): Promise<ResponsesByKind> {
  return { news: { all: await prepareRecords(selectNews(stored.news)) } };
}

async function buildForecasts(stored: Pick<Content, 'forecasts'>, timeMs: number): Promise<ResponsesByKind> {
  const forecasts = selectForecasts(stored.forecasts, timeMs);
  const responses = new Map<string, PreparedResponse>();
  for (const [roadId, roadForecasts] of groupBy(forecasts, (forecast) => forecast.roadId)) {
    responses.set(roadId, await prepareRecords(roadForecasts));
  }
  const byRoad = { responses, empty: await prepareRecords([]) };
  return { forecasts: { all: await prepareRecords(forecasts), byRoad } };
}

export class ResponseCache {
  private readonly responses: ResponsesByKind = {};
  private readonly groups = [
    this.createGroup(REFERENCE_KINDS, buildReference),
    this.createGroup(['liveItems'], buildLive),
    this.createGroup(['news'], buildNews),
    this.createGroup(['forecasts'], buildForecasts),
  ];

  constructor(private readonly pool: Pool) {}

  getResponse(kind: ContentKind, roadId?: string): PreparedResponse {
    const kindResponses = this.responses[kind];
    if (!kindResponses) throw new Error(`The ${kind} response was requested before the first refresh`);
    const { all, byRoad } = kindResponses;
    return roadId && byRoad ? (byRoad.responses.get(roadId) ?? byRoad.empty) : all;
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
    build: (stored: Pick<Content, Kind>, timeMs: number) => Promise<ResponsesByKind>,
  ): ResponseGroup {
    let built: { revisions: ContentRevisions; timeMs: number } | undefined;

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
      // A group's responses are replaced in one step, so this instance never serves a torn set.
      Object.assign(this.responses, await build(content, timeMs));
      built = { revisions, timeMs };
    });
    return { isCurrent, rebuildTask };
  }
}
