/** Gives components the stored complaints and the objects that change them. */
import { isEmptyDraft } from '@lajur/core/complaints';
import type { Complaint } from '@lajur/core/complaints';
import { memoizeByObject } from '@lajur/core/network';
import { useStore } from 'zustand';
import { useRuntime } from '@/lib/runtime/context';
import type { Runtime } from '@/lib/runtime/createRuntime';
import { COMPLAINT_RECORDS } from './complaintStore';
import type { ComplaintStore } from './complaintStore';
import { createDraftEditor } from './draftEditor';
import type { DraftEditor } from './draftEditor';
import { createStatusRefresher } from './statusRefresher';
import type { StatusRefresher } from './statusRefresher';

interface ComplaintServices {
  store: ComplaintStore;
  draftEditor: DraftEditor;
  statusRefresher: StatusRefresher;
}

const getComplaintServices = memoizeByObject((runtime: Runtime): ComplaintServices => {
  const { contentApi, photoPicker, photoDirectory } = runtime.adapters;
  const store = runtime.getRecordStore(COMPLAINT_RECORDS);
  return {
    store,
    draftEditor: createDraftEditor(store, photoPicker, photoDirectory),
    statusRefresher: createStatusRefresher(store, contentApi),
  };
});

const listVisibleComplaints = memoizeByObject((records: readonly Complaint[]) =>
  records
    .filter((complaint) => !complaint.isDeleted && !isEmptyDraft(complaint))
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt)),
);

export function useComplaintServices(): ComplaintServices {
  return getComplaintServices(useRuntime());
}

export function useAreComplaintsLoaded(): boolean {
  return useStore(useComplaintServices().store.state, (state) => state.isLoaded);
}

/** Most recently changed first. */
export function useComplaints(): Complaint[] {
  return useStore(useComplaintServices().store.state, (state) => listVisibleComplaints(state.records));
}

export function useComplaint(localId: string): Complaint | undefined {
  return useStore(useComplaintServices().store.state, (state) =>
    state.records.find((complaint) => complaint.localId === localId && !complaint.isDeleted),
  );
}
