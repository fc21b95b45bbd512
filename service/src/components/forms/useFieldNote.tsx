/** A field's error or hint, and the attributes that tie it to the control. */
import { use, useId } from 'react';
import type { ReactNode } from 'react';
import { SubmissionContext } from './submissionContext';

interface FieldNote {
  controlProps: { id: string; 'aria-invalid': boolean; 'aria-describedby': string };
  note: ReactNode;
}

export function useFieldNote(name: string, hint: string | undefined): FieldNote {
  const id = useId();
  const error = use(SubmissionContext).fieldErrors[name];
  return {
    controlProps: { id, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-note` },
    note: (
      <div id={`${id}-note`} className="empty:hidden">
        {error && <p className="text-sm font-medium text-danger">{error}</p>}
        {hint && <p className="text-xs text-muted-foreground">{hint}</p>}
      </div>
    ),
  };
}
