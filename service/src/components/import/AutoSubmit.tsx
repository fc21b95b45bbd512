'use client';
/** Submits the surrounding `ActionForm` shortly after each edit, once any running submission has ended. */
import { use, useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { SubmissionContext } from '@/components/forms/submissionContext';

const DEBOUNCE_MS = 400;

export function AutoSubmit({ editCount }: { editCount: number }): ReactNode {
  const { isPending } = use(SubmissionContext);
  const inputRef = useRef<HTMLInputElement>(null);
  const submittedEditCount = useRef(0);

  useEffect(() => {
    if (isPending || submittedEditCount.current === editCount) return undefined;
    const timer = setTimeout(() => {
      submittedEditCount.current = editCount;
      inputRef.current?.form?.requestSubmit();
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [editCount, isPending]);

  return <input ref={inputRef} type="hidden" />;
}
