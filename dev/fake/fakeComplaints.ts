/** The complaint endpoints of the fake service, and the staff's side of them. */
import {
  COMPLAINT_LIMITS,
  complaintSubmissionSchema,
  findSubmissionErrors,
  listRemoteSteps,
} from '@lajur/core/complaints';
import type {
  ComplaintProgress,
  ComplaintReceipt,
  ComplaintSubmission,
  RemoteStatus,
} from '@lajur/core/complaints';
import type { Content } from '@lajur/core/schemas';
import { HttpStatusError } from '@/lib/api/contentApi';

const SAMPLE_REPLY = 'Terima kasih atas laporan Anda. Petugas kami sudah menanganinya di lokasi.';

interface FakeComplaint extends ComplaintProgress {
  submission: ComplaintSubmission;
  photos: Blob[];
}

export interface FakeComplaints {
  postComplaint(submission: ComplaintSubmission, photos: Blob[]): ComplaintReceipt;
  getComplaint(remoteId: string): ComplaintProgress;
  deleteComplaint(complaintId: string): void;
  /** In order of arrival. */
  listComplaints(): FakeComplaint[];
  /** Moves a complaint forward as staff do. `reply` applies from `answered` on. */
  moveComplaint(reference: string, status: RemoteStatus, reply?: string): void;
}

function throwHttpError(status: number, code: string, fields: Record<string, string> = {}): never {
  throw new HttpStatusError(status, { code, message: code, fields });
}

/** The real service decodes each photo. The fake trusts its media type. */
function validateRequest(submission: ComplaintSubmission, photos: Blob[]): void {
  const { maxPhotoCount, maxPhotoBytes } = COMPLAINT_LIMITS;
  if (photos.length > maxPhotoCount) throwHttpError(413, 'too_large', { photos: 'too_many' });
  if (photos.some(({ size }) => size > maxPhotoBytes))
    throwHttpError(413, 'too_large', { photos: 'too_large' });
  const fields = findSubmissionErrors(submission);
  if (Object.keys(fields).length > 0) throwHttpError(422, 'invalid_fields', fields);
  if (photos.some(({ type }) => !type.startsWith('image/')))
    throwHttpError(422, 'invalid_fields', { photos: 'invalid_image' });
}

function validateRoad({ roads, operators }: Content, roadId: string): void {
  const operatorId = roads.find((road) => road.id === roadId)?.operatorId;
  const operator = operators.find(({ id }) => id === operatorId);
  if (!operator) throwHttpError(422, 'invalid_fields', { roadId: 'unknown_road' });
  if (!operator.complaintsEnabled)
    throwHttpError(422, 'complaints_disabled', { roadId: 'complaints_disabled' });
}

function createComplaint(submission: ComplaintSubmission, photos: Blob[]): FakeComplaint {
  const remoteId = crypto.randomUUID();
  return {
    submission,
    photos,
    remoteId,
    reference: `${remoteId.slice(0, 4)}-${remoteId.slice(4, 8)}`.toUpperCase(),
    status: 'sent',
    history: [{ status: 'sent', at: new Date().toISOString() }],
    reply: null,
  };
}

function setStatus(
  complaint: FakeComplaint,
  status: RemoteStatus,
  atMs: number,
  reply = complaint.reply ?? SAMPLE_REPLY,
): void {
  for (const step of listRemoteSteps(complaint.status, status)) {
    complaint.history.push({ status: step, at: new Date(atMs).toISOString() });
    complaint.status = step;
  }
  if (status === 'answered' || status === 'closed') complaint.reply = reply;
}

/** Makes one move for each `stepMs` that has passed since the last move. */
function advanceWithTime(complaint: FakeComplaint, stepMs: number): void {
  const lastMoveMs = Math.max(...complaint.history.map(({ at }) => Date.parse(at)));
  for (const [index, status] of listRemoteSteps(complaint.status, 'closed').entries()) {
    const dueMs = lastMoveMs + (index + 1) * stepMs;
    if (dueMs <= Date.now()) setStatus(complaint, status, dueMs);
  }
}

/** With `autoAdvanceMs`, a complaint advances to its next status automatically at that interval. */
export function createFakeComplaints(getContent: () => Content, autoAdvanceMs?: number): FakeComplaints {
  const complaintsByLocalId = new Map<string, FakeComplaint>();
  const withdrawnIds = new Set<string>();

  function listComplaints(): FakeComplaint[] {
    return [...complaintsByLocalId.values()];
  }

  return {
    listComplaints,

    postComplaint(body, photos) {
      validateRequest(body, photos);
      const submission = complaintSubmissionSchema.parse(body);
      if (withdrawnIds.has(submission.localId)) throwHttpError(410, 'withdrawn');

      let complaint = complaintsByLocalId.get(submission.localId);
      if (!complaint || complaint.submission.revision < submission.revision) {
        validateRoad(getContent(), submission.roadId);
        complaint = complaint ? { ...complaint, submission, photos } : createComplaint(submission, photos);
        complaintsByLocalId.set(submission.localId, complaint);
      }
      return { remoteId: complaint.remoteId, reference: complaint.reference, status: complaint.status };
    },

    getComplaint(remoteId) {
      const complaint = listComplaints().find((stored) => stored.remoteId === remoteId);
      if (!complaint) throwHttpError(404, 'not_found');
      if (autoAdvanceMs !== undefined) advanceWithTime(complaint, autoAdvanceMs);
      const { reference, status, history, reply } = complaint;
      return { remoteId, reference, status, history: [...history], reply };
    },

    deleteComplaint(complaintId) {
      const localId =
        listComplaints().find(({ remoteId }) => remoteId === complaintId)?.submission.localId ?? complaintId;
      complaintsByLocalId.delete(localId);
      withdrawnIds.add(localId);
    },

    moveComplaint(reference, status, reply) {
      const complaint = listComplaints().find((stored) => stored.reference === reference);
      if (!complaint) throw new Error(`No complaint has the reference "${reference}"`);
      setStatus(complaint, status, Date.now(), reply);
    },
  };
}
