/** The `ContentApi` implementation that calls the content service. */
import { parseComplaintProgress, parseComplaintReceipt } from '@lajur/core/complaints';
import type { ComplaintSubmission } from '@lajur/core/complaints';
import { CONTENT_PATHS, parseContentResponse } from '@lajur/core/schemas';
import type { Content, ContentKind } from '@lajur/core/schemas';
import { READ_TIMEOUT_MS } from '@/constants/timing';
import type { ContentApi } from './contentApi';
import { fetchReferenceSnapshot } from './fetchReferenceSnapshot';
import { requestJson } from './requestJson';

/** About 64 kbit/s, the uplink of a congested cell. */
const MIN_UPLOAD_BYTES_PER_MS = 8;

function encodeComplaint(submission: ComplaintSubmission, photos: Blob[]): RequestInit {
  const json = JSON.stringify(submission);
  if (photos.length === 0) return { headers: { 'Content-Type': 'application/json' }, body: json };
  const form = new FormData();
  form.append('complaint', json);
  for (const photo of photos) form.append('photos', photo);
  return { body: form };
}

export function createHttpContentApi(serviceUrl: string): ContentApi {
  const baseUrl = serviceUrl.replace(/\/+$/, '');
  const lastFeedResponses = new Map<string, { etag: string; body: unknown }>();

  async function fetchFeed<Kind extends ContentKind>(kind: Kind, query = ''): Promise<Content[Kind]> {
    const url = baseUrl + CONTENT_PATHS[kind] + query;
    const lastResponse = lastFeedResponses.get(url);
    const response = await requestJson(
      url,
      { headers: lastResponse ? { 'If-None-Match': lastResponse.etag } : {} },
      READ_TIMEOUT_MS,
    );
    const body = response.status === 304 ? lastResponse?.body : response.body;
    const records = parseContentResponse(kind, body);
    const etag = response.headers.get('etag');
    if (etag) lastFeedResponses.set(url, { etag, body });
    return records;
  }

  function getComplaintUrl(complaintId: string): string {
    return `${baseUrl}/complaints/${encodeURIComponent(complaintId)}`;
  }

  return {
    fetchReference: (saved) => fetchReferenceSnapshot(baseUrl, saved),
    fetchLive: () => fetchFeed('liveItems'),
    fetchForecasts: (roadId) => fetchFeed('forecasts', `?roadId=${encodeURIComponent(roadId)}`),
    fetchNews: () => fetchFeed('news'),

    async postComplaint(submission, photos) {
      const photoBytes = photos.reduce((total, photo) => total + photo.size, 0);
      const timeoutMs = READ_TIMEOUT_MS + Math.ceil(photoBytes / MIN_UPLOAD_BYTES_PER_MS);
      const init = { method: 'POST', ...encodeComplaint(submission, photos) };
      const response = await requestJson(`${baseUrl}/complaints`, init, timeoutMs);
      return parseComplaintReceipt(response.body);
    },

    async getComplaint(remoteId) {
      const response = await requestJson(getComplaintUrl(remoteId), {}, READ_TIMEOUT_MS);
      return parseComplaintProgress(response.body);
    },

    async deleteComplaint(complaintId) {
      await requestJson(getComplaintUrl(complaintId), { method: 'DELETE' }, READ_TIMEOUT_MS);
    },
  };
}
