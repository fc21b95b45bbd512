'use client';
/** Submits a form to a server action. Unlike `<form action>`, it keeps what was typed when the action fails. */
import { useRouter } from 'next/navigation';
import { useEffect, useRef, useState, useTransition } from 'react';
import type { ComponentProps, ReactNode, SubmitEvent } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { useShowToast } from '@/components/ui/Toast';
import type { ActionFailure, ActionSuccess, FormAction } from '@/lib/actions/actionResult';
import { mergeClasses } from '@/lib/classNames';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { FailureAlert } from './FailureAlert';
import { SubmissionContext } from './submissionContext';
import { useLeaveWarning } from './useLeaveWarning';

interface ActionFormProps<Data> extends Omit<ComponentProps<'form'>, 'action' | 'onSubmit' | 'ref'> {
  action: FormAction<Data>;
  onSuccess?: (result: ActionSuccess<Data>) => void;
  resetOnSuccess?: boolean;
  /** Asks before the user leaves the page with unsaved changes. */
  warnsOnLeave?: boolean;
}

export function ActionForm<Data>({
  action,
  onSuccess,
  resetOnSuccess,
  warnsOnLeave = false,
  className,
  children,
  ...props
}: ActionFormProps<Data>): ReactNode {
  const router = useRouter();
  const showToast = useShowToast();
  const messages = useMessages(commonMessages);
  const formRef = useRef<HTMLFormElement>(null);
  const [failure, setFailure] = useState<ActionFailure | null>(null);
  const [isPending, startTransition] = useTransition();
  const [isEdited, setIsEdited] = useState(false);
  useLeaveWarning(warnsOnLeave && isEdited);

  useEffect(() => {
    const form = formRef.current;
    if (!failure || !form) return;
    const invalidControl = form.querySelector<HTMLElement>('[aria-invalid="true"]');
    (invalidControl ?? form.querySelector<HTMLElement>('[data-failure]'))?.focus();
  }, [failure]);

  async function submitForm(formData: FormData): Promise<void> {
    const result = await action(formData).catch((): ActionFailure => ({
      status: 'failed',
      message: messages.requestFailed,
    }));
    if (result.status !== 'success') return setFailure(result);

    setFailure(null);
    setIsEdited(false);
    if (result.message) showToast(result.message);
    if (resetOnSuccess) formRef.current?.reset();
    onSuccess?.(result);
    // The form stays pending until the next page is shown, so it cannot be submitted twice.
    startTransition(() => {
      if (result.redirectTo) router.push(result.redirectTo);
      router.refresh();
    });
  }

  function handleSubmit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    // React bubbles the event from a form in a dialog to the form around the dialog's trigger.
    event.stopPropagation();
    const formData = new FormData(event.currentTarget, event.nativeEvent.submitter);
    if (!isPending) startTransition(() => submitForm(formData));
  }

  return (
    <form
      ref={formRef}
      method="post"
      noValidate
      onSubmit={handleSubmit}
      onChangeCapture={() => setIsEdited(true)}
      className={mergeClasses('flex flex-col gap-4', className)}
      {...props}
    >
      <SubmissionContext value={{ isPending, fieldErrors: failure?.fieldErrors ?? {} }}>
        {children}
      </SubmissionContext>
      {/* Last, so that Enter never triggers its override button. */}
      {failure && <FailureAlert failure={failure} />}
    </form>
  );
}
