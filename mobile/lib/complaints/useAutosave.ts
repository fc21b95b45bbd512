/** Writes the form to storage on every change, so that leaving it or a kill loses nothing. */
import { isSameInput } from '@lajur/core/complaints';
import type { ComplaintInput } from '@lajur/core/complaints';
import { useEffect, useState } from 'react';
import { useComplaint, useComplaintServices } from './useComplaints';

/** Returns true while the last write has failed and storage lacks `input`. */
export function useAutosave(localId: string, initialInput: ComplaintInput, input: ComplaintInput): boolean {
  const { draftEditor } = useComplaintServices();
  const complaint = useComplaint(localId);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [isEnabled, setIsEnabled] = useState(false);

  // A road alone creates no draft, because the user may only be looking up its number.
  const hasTyped = !isSameInput({ ...input, roadId: initialInput.roadId }, initialInput);
  if (!isEnabled && (hasTyped || complaint)) setIsEnabled(true);

  useEffect(() => {
    if (!isEnabled) return;
    draftEditor.saveInput(localId, input).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  }, [draftEditor, localId, input, isEnabled]);

  return hasWriteFailed && !(complaint && isSameInput(complaint, input));
}
