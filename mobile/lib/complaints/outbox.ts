/** Posts queued complaints and withdraws deleted ones. It works from the store, so a restart resumes it. */
import { getPostDelayMs } from '@lajur/core/complaints';
import type { Complaint } from '@lajur/core/complaints';
import type { ContentApi } from '@/lib/api/contentApi';
import { recordEvent } from './complaintStore';
import type { ComplaintStore } from './complaintStore';
import { eraseComplaint, withdrawComplaint } from './deletion';
import type { DeletionOutcome } from './deletion';
import type { PhotoDirectory } from './photoAdapters';
import { attemptPost, MISSING_PHOTO_OUTCOME } from './postOutcome';
import type { PostOutcome } from './postOutcome';

const STORAGE_RETRY_DELAY_MS = 10_000;

export type OutboxResult = 'sent' | 'failed' | DeletionOutcome;

interface OutboxOptions {
  store: ComplaintStore;
  contentApi: ContentApi;
  photoDirectory: PhotoDirectory;
  isConnected: () => boolean;
  onResult: (result: OutboxResult, localId: string) => void;
}

interface Outbox {
  /** Starts the work that is due. Changes to the store and retry timers already call it. */
  flush(): void;
  stop(): void;
}

function isAwaitingPost(complaint: Complaint): boolean {
  return complaint.status === 'queued' && !complaint.isDeleted;
}

export function startOutbox(options: OutboxOptions): Outbox {
  const { store, contentApi, photoDirectory, isConnected, onResult } = options;
  /** Outcomes that are not stored yet. When the write fails, the write is repeated and not the POST. */
  const unsavedOutcomes = new Map<string, PostOutcome>();
  const startedDeletionIds = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isDraining = false;
  let isStopped = false;

  function canPost(): boolean {
    return !isStopped && isConnected();
  }

  /** Resolves to null if the complaint was deleted or the network was lost before the POST could start. */
  async function postComplaint({ localId, photos: photoNames }: Complaint): Promise<PostOutcome | null> {
    const photos = await Promise.all(photoNames.map((photoName) => photoDirectory.readPhoto(photoName)));
    if (!photos.every((photo) => photo !== null)) return MISSING_PHOTO_OUTCOME;
    const complaint = await recordEvent(store, localId, { type: 'post_started' });
    if (!complaint || !isAwaitingPost(complaint) || !canPost()) return null;
    return attemptPost(contentApi, complaint, photos);
  }

  async function deliverComplaint(queuedComplaint: Complaint): Promise<void> {
    const { localId } = queuedComplaint;
    const outcome = unsavedOutcomes.get(localId) ?? (await postComplaint(queuedComplaint));
    if (!outcome || isStopped) return;

    unsavedOutcomes.set(localId, outcome);
    const complaint = await recordEvent(store, localId, outcome);
    unsavedOutcomes.delete(localId);

    if (!complaint || complaint.isDeleted) {
      // It was deleted during the POST, and that withdrawal may have failed during the upload.
      if (outcome.type === 'post_accepted') await contentApi.deleteComplaint(localId).catch(() => undefined);
    } else if (complaint.status === 'sent' || complaint.status === 'failed') {
      onResult(complaint.status, localId);
    }
  }

  /** Returns the complaint with the shortest delay, and the oldest of those that are due. */
  function findNextPost(): { complaint: Complaint; delayMs: number } | undefined {
    if (!canPost()) return undefined;
    return store.state
      .getState()
      .records.filter(isAwaitingPost)
      .map((complaint) => ({ complaint, delayMs: getPostDelayMs(complaint, Date.now()) }))
      .sort(
        (left, right) =>
          left.delayMs - right.delayMs ||
          Date.parse(left.complaint.createdAt) - Date.parse(right.complaint.createdAt),
      )[0];
  }

  /** Posts one complaint at a time, so that uploads do not share a slow uplink and time out together. */
  async function drainQueue(): Promise<void> {
    isDraining = true;
    clearTimeout(retryTimer);
    try {
      let nextPost = findNextPost();
      while (nextPost?.delayMs === 0) {
        await deliverComplaint(nextPost.complaint);
        nextPost = findNextPost();
      }
      if (nextPost) retryTimer = setTimeout(flush, nextPost.delayMs);
    } catch {
      retryTimer = setTimeout(flush, STORAGE_RETRY_DELAY_MS);
    } finally {
      isDraining = false;
    }
  }

  async function finishDeletion(complaint: Complaint): Promise<void> {
    startedDeletionIds.add(complaint.localId);
    onResult(await withdrawComplaint(contentApi, complaint), complaint.localId);
    await eraseComplaint(store, photoDirectory, complaint);
  }

  function flush(): void {
    if (isStopped) return;
    for (const complaint of store.state.getState().records) {
      if (complaint.isDeleted && !startedDeletionIds.has(complaint.localId)) void finishDeletion(complaint);
    }
    if (!isDraining) void drainQueue();
  }

  const unsubscribe = store.state.subscribe(flush);
  flush();

  return {
    flush,
    stop() {
      isStopped = true;
      unsubscribe();
      clearTimeout(retryTimer);
    },
  };
}
