/** An in-memory content service for tests and the database-free preview. */
import { packReference } from '@lajur/core/network';
import { REFERENCE_KINDS } from '@lajur/core/schemas';
import type { Content } from '@lajur/core/schemas';
import { READ_TIMEOUT_MS } from '@/constants/timing';
import { HttpStatusError } from '@/lib/api/contentApi';
import type { ContentApi } from '@/lib/api/contentApi';

export interface Fault {
  delayMs?: number;
  isUnreachable?: boolean;
  status?: number;
}

export interface FakeContentService {
  api: ContentApi;
  /** The name of each `api` method called so far, in order. */
  calls: (keyof ContentApi)[];
  /** Replaces the given kinds. */
  publish(changes: Partial<Content>): void;
  /** Applies to every later call, until it is replaced. `{}` clears it. */
  setFault(fault: Fault): void;
}

export function createFakeContentService(initialContent: Content): FakeContentService {
  const calls: FakeContentService['calls'] = [];
  let content = initialContent;
  let etag = String(Math.random());
  let fault: Fault = {};

  async function respond<Result>(method: keyof ContentApi, handle: () => Result): Promise<Result> {
    calls.push(method);
    const { delayMs = 0, isUnreachable, status } = fault;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, READ_TIMEOUT_MS)));
    if (delayMs >= READ_TIMEOUT_MS) throw new Error(`Request timed out after ${READ_TIMEOUT_MS} ms`);
    if (isUnreachable) throw new TypeError('Network request failed');
    if (status !== undefined) throw new HttpStatusError(status, null);
    return handle();
  }

  function rejectAsNotFound(): never {
    throw new HttpStatusError(404, null);
  }

  return {
    calls,
    api: {
      fetchReference: (saved) =>
        respond('fetchReference', () =>
          saved?.etags.roads === etag ? saved : { reference: packReference(content), etags: { roads: etag } },
        ),
      fetchLive: () => respond('fetchLive', () => content.liveItems),
      fetchNews: () => respond('fetchNews', () => content.news),
      fetchForecasts: (roadId) =>
        respond('fetchForecasts', () => content.forecasts.filter((forecast) => forecast.roadId === roadId)),
      postComplaint: () => respond('postComplaint', rejectAsNotFound),
      getComplaint: () => respond('getComplaint', rejectAsNotFound),
      deleteComplaint: () => respond('deleteComplaint', rejectAsNotFound),
    },
    publish(changes) {
      content = { ...content, ...changes };
      if (REFERENCE_KINDS.some((kind) => kind in changes)) etag = String(Math.random());
    },
    setFault(nextFault) {
      fault = nextFault;
    },
  };
}
