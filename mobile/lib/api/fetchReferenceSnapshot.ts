/** Downloads the seven reference sets as one revision, reusing the saved sets that did not change. */
import { packTariffs } from '@lajur/core/network';
import type { PackedReference } from '@lajur/core/network';
import { CONTENT_PATHS, parseContentResponse, REFERENCE_KINDS, REVISION_HEADER } from '@lajur/core/schemas';
import type { ReferenceKind } from '@lajur/core/schemas';
import { READ_TIMEOUT_MS } from '@/constants/timing';
import type { ReferenceSnapshot } from './contentApi';
import { requestJson } from './requestJson';
import type { JsonResponse } from './requestJson';

const MAX_ATTEMPT_COUNT = 3;

type ReferenceResponse = JsonResponse & { kind: ReferenceKind };

async function requestSet(
  serviceUrl: string,
  kind: ReferenceKind,
  etag?: string,
): Promise<ReferenceResponse> {
  const headers: Record<string, string> = etag ? { 'If-None-Match': etag } : {};
  return { kind, ...(await requestJson(serviceUrl + CONTENT_PATHS[kind], { headers }, READ_TIMEOUT_MS)) };
}

/** Retries when a publish between the requests gives them different revisions. */
async function requestOneRevision(
  serviceUrl: string,
  etags: ReferenceSnapshot['etags'],
): Promise<ReferenceResponse[]> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    const responses = await Promise.all(
      REFERENCE_KINDS.map((kind) => requestSet(serviceUrl, kind, etags[kind])),
    );
    const revisions = new Set(responses.map((response) => response.headers.get(REVISION_HEADER)));
    if (revisions.size === 1) return responses;
  }
  throw new Error(`${REVISION_HEADER} differed between responses in ${MAX_ATTEMPT_COUNT} attempts`);
}

function parseSet({ kind, body }: ReferenceResponse): Partial<PackedReference> {
  if (kind === 'tariffs') return { tariffRows: packTariffs(parseContentResponse(kind, body)) };
  return { [kind]: parseContentResponse(kind, body) };
}

export async function fetchReferenceSnapshot(
  serviceUrl: string,
  saved?: ReferenceSnapshot,
): Promise<ReferenceSnapshot> {
  const responses = await requestOneRevision(serviceUrl, saved?.etags ?? {});
  // Without `saved`, a 304 is parsed too, and its missing body rejects the refresh.
  const changedResponses = responses.filter((response) => !saved || response.status !== 304);
  if (saved && changedResponses.length === 0) return saved;

  const etags = { ...saved?.etags };
  for (const { kind, headers } of changedResponses) etags[kind] = headers.get('etag') ?? undefined;
  return { etags, reference: Object.assign({}, saved?.reference, ...changedResponses.map(parseSet)) };
}
