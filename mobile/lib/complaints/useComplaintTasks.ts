/** The complaint tasks that run on every screen. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/lib/feedback/toast';
import { useIsConnected, useIsInForeground } from '@/lib/hooks/useDeviceState';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useAdapters } from '@/lib/runtime/context';
import type { DraftEditor } from './draftEditor';
import { startOutbox } from './outbox';
import type { OutboxResult } from './outbox';
import { useAreComplaintsLoaded, useComplaintServices } from './useComplaints';

function useOutbox(): void {
  const { t } = useTranslation();
  const { contentApi, photoDirectory } = useAdapters();
  const { store, statusRefresher } = useComplaintServices();

  const reportResult = useEffectEvent((result: OutboxResult) => {
    showToast(t(`complaints.results.${result}`), result === 'sent' ? 'success' : 'warning');
    // Staff may already have answered a complaint whose first receipt was lost.
    if (result === 'sent') void statusRefresher.refreshStatuses();
  });

  useEffect(() => {
    const outbox = startOutbox({
      store,
      contentApi,
      photoDirectory,
      isConnected: () => onlineManager.isOnline(),
      onResult: (result) => reportResult(result),
    });
    const unsubscribeFromNetwork = onlineManager.subscribe(outbox.flush);
    const unsubscribeFromFocus = focusManager.subscribe(outbox.flush);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      outbox.stop();
    };
  }, [store, contentApi, photoDirectory]);
}

async function recoverDrafts(draftEditor: DraftEditor): Promise<void> {
  const localId = await draftEditor.recoverPendingPhotos();
  if (localId !== null) router.push(`/complaints/${localId}/edit`);
  await draftEditor.removeOrphans();
}

export function useComplaintTasks(): void {
  const { draftEditor, statusRefresher } = useComplaintServices();
  const isLoaded = useAreComplaintsLoaded();
  const isConnected = useIsConnected();
  const isInForeground = useIsInForeground();
  useOutbox();

  useEffect(() => {
    if (isLoaded && isConnected && isInForeground) void statusRefresher.refreshStatuses();
  }, [statusRefresher, isLoaded, isConnected, isInForeground]);

  useEffect(() => {
    // The next launch repeats a clean-up that fails.
    if (isLoaded) recoverDrafts(draftEditor).catch(() => undefined);
  }, [draftEditor, isLoaded]);
}
