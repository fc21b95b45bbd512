/** Every change to a stored complaint, as a pure function of the complaint and an event. */
import { MINUTE_MS, parseKmMarker } from '../formats';
import { getComplaintInput, isSameInput, isValidInput } from './complaint';
import type { Complaint, ComplaintFailure, ComplaintInput } from './complaint';
import type { ComplaintProgress, ComplaintReceipt } from './schemas';
import { isEditableStatus, isRemoteStatus, listRemoteSteps } from './statuses';
import type { ComplaintStatus } from './statuses';
import { COMPLAINT_LIMITS } from './validation';

/** The delays before the second and third POST. */
const RETRY_DELAYS_MS = [10_000, 2 * MINUTE_MS];
export const MAX_POST_COUNT = RETRY_DELAYS_MS.length + 1;

export type ComplaintEvent =
  | { type: 'input_edited'; input: ComplaintInput }
  | { type: 'picker_opened' }
  | { type: 'photo_added'; photoName: string }
  | { type: 'photo_removed'; photoName: string }
  | { type: 'send_requested' }
  | { type: 'post_started' }
  | { type: 'post_accepted'; receipt: ComplaintReceipt }
  | { type: 'post_failed' }
  | { type: 'post_rejected'; failure: ComplaintFailure }
  | { type: 'progress_received'; progress: ComplaintProgress }
  | { type: 'reply_read' }
  | { type: 'delete_requested' };

function changeStatus(complaint: Complaint, status: ComplaintStatus, at: string): Complaint {
  return { ...complaint, status, history: [...complaint.history, { status, at }], updatedAt: at };
}

/** Increments the revision past the last one posted, which the service may hold even though the POST failed. */
function changeContent(complaint: Complaint, changes: Partial<Complaint>, at: string): Complaint {
  const revision = complaint.postedRevision === null ? 0 : complaint.postedRevision + 1;
  return { ...complaint, ...changes, revision, updatedAt: at };
}

function applyToEditable(complaint: Complaint, event: ComplaintEvent, at: string): Complaint {
  const { photos } = complaint;
  switch (event.type) {
    case 'input_edited': {
      if (isSameInput(complaint, event.input)) return complaint;
      const kmMarker = parseKmMarker(event.input.kmText);
      return changeContent(complaint, { ...getComplaintInput(event.input), kmMarker }, at);
    }
    case 'picker_opened':
      return { ...complaint, pickerOpenedAt: at };
    case 'photo_added':
      if (photos.length >= COMPLAINT_LIMITS.maxPhotoCount) return complaint;
      return changeContent(complaint, { photos: [...photos, event.photoName] }, at);
    case 'photo_removed':
      return changeContent(complaint, { photos: photos.filter((name) => name !== event.photoName) }, at);
    case 'send_requested':
      if (!isValidInput(complaint)) return complaint;
      return changeStatus({ ...complaint, failedPostTimes: [], failure: null }, 'queued', at);
    default:
      return complaint;
  }
}

function applyToQueued(complaint: Complaint, event: ComplaintEvent, at: string): Complaint {
  switch (event.type) {
    case 'post_started':
      if (complaint.postedRevision === complaint.revision) return complaint;
      return { ...complaint, postedRevision: complaint.revision };
    case 'post_accepted': {
      const { remoteId, reference } = event.receipt;
      return changeStatus({ ...complaint, remoteId, reference, confirmedAt: at }, 'sent', at);
    }
    case 'post_failed': {
      const updatedComplaint = { ...complaint, failedPostTimes: [...complaint.failedPostTimes, at] };
      if (updatedComplaint.failedPostTimes.length < MAX_POST_COUNT) return updatedComplaint;
      return changeStatus(
        { ...updatedComplaint, failure: { code: 'unreachable', fields: {} } },
        'failed',
        at,
      );
    }
    case 'post_rejected':
      return changeStatus({ ...complaint, failure: event.failure }, 'failed', at);
    default:
      return complaint;
  }
}

function mergeProgress(complaint: Complaint, progress: ComplaintProgress, at: string): Complaint {
  const { status, reply } = progress;
  const isStale = isRemoteStatus(complaint.status) && listRemoteSteps(status, complaint.status).length > 0;
  if (isStale) return complaint;

  const hasNewReply = reply !== null && reply !== complaint.reply;
  const localHistory = complaint.history.filter((entry) => !isRemoteStatus(entry.status));
  return {
    ...complaint,
    status,
    history: [...localHistory, ...progress.history],
    reply: reply ?? complaint.reply,
    hasUnreadReply: complaint.hasUnreadReply || hasNewReply,
    confirmedAt: at,
    updatedAt: hasNewReply || status !== complaint.status ? at : complaint.updatedAt,
  };
}

function applyToDelivered(complaint: Complaint, event: ComplaintEvent, at: string): Complaint {
  switch (event.type) {
    case 'progress_received':
      return mergeProgress(complaint, event.progress, at);
    case 'reply_read':
      return { ...complaint, hasUnreadReply: false };
    default:
      return complaint;
  }
}

/** Returns `complaint` itself when its state does not allow `event`. */
export function applyComplaintEvent(complaint: Complaint, event: ComplaintEvent, nowMs: number): Complaint {
  if (complaint.isDeleted) return complaint;
  if (event.type === 'delete_requested') return { ...complaint, isDeleted: true };

  const at = new Date(nowMs).toISOString();
  if (isEditableStatus(complaint.status)) return applyToEditable(complaint, event, at);
  if (complaint.status === 'queued') return applyToQueued(complaint, event, at);
  return applyToDelivered(complaint, event, at);
}

/** Returns the time left until a queued `complaint` may be posted; 0 if the clock was set back since its last POST. */
export function getPostDelayMs({ failedPostTimes }: Complaint, nowMs: number): number {
  const lastFailedAt = failedPostTimes.at(-1);
  if (lastFailedAt === undefined) return 0;
  const elapsedMs = nowMs - Date.parse(lastFailedAt);
  const delayMs = RETRY_DELAYS_MS[failedPostTimes.length - 1] ?? 0;
  return elapsedMs < 0 ? 0 : Math.max(0, delayMs - elapsedMs);
}
