/** An in-memory content service for tests and the database-free preview. */
import { packReference } from '@lajur/core/network';
import { REFERENCE_KINDS } from '@lajur/core/schemas';
import type { Content } from '@lajur/core/schemas';
import { READ_TIMEOUT_MS } from '@/constants/timing';
import { HttpStatusError } from '@/lib/api/contentApi';
import type { ContentApi } from '@/lib/api/contentApi';
import { createFakeComplaints } from './fakeComplaints';
import type { FakeComplaints } from './fakeComplaints';

interface Fault {
  delayMs?: number;
  isUnreachable?: boolean;
  status?: number;
  /** The service handles the request, and the caller gets a network error. */
  isResponseLost?: boolean;
}

interface FakeContentService extends Pick<FakeComplaints, 'listComplaints' | 'moveComplaint'> {
  api: ContentApi;
  /** The name of each `api` method called so far, in order. */
  calls: (keyof ContentApi)[];
  /** Replaces the given kinds. */
  publish(changes: Partial<Content>): void;
  /** Applies to every later call, until it is replaced. `{}` clears it. */
  setFault(fault: Fault): void;
}

/** With `autoAdvanceMs`, complaints move through in_review, answered and closed automatically. */
export function createFakeContentService(
  initialContent: Content,
  { autoAdvanceMs }: { autoAdvanceMs?: number } = {},
): FakeContentService {
  const calls: FakeContentService['calls'] = [];
  let content = initialContent;
  let etag = String(Math.random());
  let fault: Fault = {};
  const complaints = createFakeComplaints(() => content, autoAdvanceMs);

  async function simulateRequest<Result>(
    method: keyof ContentApi,
    handleRequest: () => Result,
  ): Promise<Result> {
    calls.push(method);
    const { delayMs = 0, isUnreachable, status, isResponseLost } = fault;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, READ_TIMEOUT_MS)));
    if (delayMs >= READ_TIMEOUT_MS) throw new Error(`Request timed out after ${READ_TIMEOUT_MS} ms`);
    if (isUnreachable) throw new TypeError('Network request failed');
    if (status !== undefined) throw new HttpStatusError(status, null);
    if (!isResponseLost) return handleRequest();
    await Promise.allSettled([Promise.resolve().then(handleRequest)]);
    throw new TypeError('Network connection was lost');
  }

  return {
    calls,
    listComplaints: complaints.listComplaints,
    moveComplaint: complaints.moveComplaint,
    api: {
      fetchReference: (saved) =>
        simulateRequest('fetchReference', () =>
          saved?.etags.roads === etag ? saved : { reference: packReference(content), etags: { roads: etag } },
        ),
      fetchLive: () => simulateRequest('fetchLive', () => content.liveItems),
      fetchNews: () => simulateRequest('fetchNews', () => content.news),
      fetchForecasts: (roadId) =>
        simulateRequest('fetchForecasts', () =>
          content.forecasts.filter((forecast) => forecast.roadId === roadId),
        ),
      postComplaint: (submission, photos) =>
        simulateRequest('postComplaint', () => complaints.postComplaint(submission, photos)),
      getComplaint: (remoteId) => simulateRequest('getComplaint', () => complaints.getComplaint(remoteId)),
      deleteComplaint: (complaintId) =>
        simulateRequest('deleteComplaint', () => complaints.deleteComplaint(complaintId)),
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
