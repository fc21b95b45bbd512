/** The complaint form's values, errors and two ways to finish: Send and Save draft. */
import { findInputErrors, isValidInput } from '@lajur/core/complaints';
import type { ComplaintInput } from '@lajur/core/complaints';
import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { router } from 'expo-router';
import type { Href } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { recordEvent } from './complaintStore';
import { describeFieldError } from './errorMessages';
import { useAutosave } from './useAutosave';
import { useComplaintServices } from './useComplaints';

export interface ComplaintFormOptions {
  localId: string;
  initialInput: ComplaintInput;
  /** The route to open after Save draft. */
  draftHref: Href;
}

interface ComplaintFormState {
  input: ComplaintInput;
  /** A message for each invalid submission field. Empty until Send is first pressed. */
  errors: Record<string, string>;
  isSending: boolean;
  hasUnsavedInput: boolean;
  setValue<Name extends keyof ComplaintInput>(name: Name, value: ComplaintInput[Name]): void;
  sendComplaint(): Promise<void>;
  saveDraft(): Promise<void>;
}

export function useComplaintForm(
  { localId, initialInput, draftHref }: ComplaintFormOptions,
  onInvalid: (firstInvalidField: string) => void,
): ComplaintFormState {
  const { t } = useTranslation();
  const { store, draftEditor } = useComplaintServices();
  const [exitHref, setExitHref] = useState<Href | null>(null);

  function describeErrors(input: ComplaintInput): Record<string, string> {
    return Object.fromEntries(
      Object.entries(findInputErrors(input)).map(([field, code]) => [
        field,
        describeFieldError(t, field, code),
      ]),
    );
  }

  function reportFirstError(input: ComplaintInput): void {
    const [firstError] = Object.entries(describeErrors(input));
    if (!firstError) return;
    const [field, message] = firstError;
    playHaptic('warning');
    AccessibilityInfo.announceForAccessibility(message);
    onInvalid(field);
  }

  async function queueComplaint(input: ComplaintInput): Promise<void> {
    try {
      await draftEditor.saveInput(localId, input);
      await recordEvent(store, localId, { type: 'send_requested' });
      setExitHref(`/complaints/${localId}`);
    } catch {
      showToast(t('common.saveFailed'), 'warning');
    }
  }

  const form = useForm({
    defaultValues: initialInput,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => (isValidInput(value) ? undefined : describeErrors(value)) },
    onSubmit: ({ value }) => queueComplaint(value),
    onSubmitInvalid: ({ value }) => reportFirstError(value),
  });
  const input = useSelector(form.store, (state) => state.values);

  async function saveDraft(): Promise<void> {
    try {
      await draftEditor.saveInput(localId, input);
      showToast(t('complaintForm.draftSaved'), 'success');
      setExitHref(draftHref);
    } catch {
      showToast(t('common.saveFailed'), 'warning');
    }
  }

  // Navigating after the render lets a successful write unmount `UnsavedInputGuard` first.
  useEffect(() => {
    if (exitHref) router.dismissTo(exitHref);
  }, [exitHref]);

  return {
    input,
    errors: useSelector(form.store, (state) => state.errorMap.onDynamic) ?? {},
    isSending: useSelector(form.store, (state) => state.isSubmitting),
    hasUnsavedInput: useAutosave(localId, initialInput, input),
    setValue: (name, value) => form.setFieldValue<keyof ComplaintInput>(name, value),
    sendComplaint: () => form.handleSubmit(),
    saveDraft,
  };
}
