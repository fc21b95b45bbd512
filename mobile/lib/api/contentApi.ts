/** The phone's only interface to the content service. */
import type {
  ComplaintProgress,
  ComplaintReceipt,
  ComplaintSubmission,
  ErrorBody,
} from '@lajur/core/complaints';
import type { PackedReference } from '@lajur/core/network';
import type { Forecast, LiveItem, NewsItem, ReferenceKind } from '@lajur/core/schemas';

/** One consistent revision of the seven reference sets. */
export interface ReferenceSnapshot {
  reference: PackedReference;
  etags: Partial<Record<ReferenceKind, string>>;
}

/** Methods reject with `HttpStatusError` on a 4xx or 5xx, and with another error on a network or body failure. */
export interface ContentApi {
  /** Resolves to `saved` itself when nothing changed. */
  fetchReference(saved?: ReferenceSnapshot): Promise<ReferenceSnapshot>;
  fetchLive(): Promise<LiveItem[]>;
  fetchForecasts(roadId: string): Promise<Forecast[]>;
  fetchNews(): Promise<NewsItem[]>;
  postComplaint(submission: ComplaintSubmission, photos: Blob[]): Promise<ComplaintReceipt>;
  getComplaint(remoteId: string): Promise<ComplaintProgress>;
  /** `complaintId` is the `remoteId`, or the `localId` when no receipt arrived. */
  deleteComplaint(complaintId: string): Promise<void>;
}

export class HttpStatusError extends Error {
  readonly status: number;
  /** Null when the response is not the service's error body, as with a proxy's error page. */
  readonly body: ErrorBody | null;

  constructor(status: number, body: ErrorBody | null) {
    super(`Content service responded with HTTP ${status}${body ? `: ${body.code}` : ''}`);
    this.status = status;
    this.body = body;
  }
}
