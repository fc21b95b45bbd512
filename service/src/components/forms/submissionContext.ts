/** The state of the surrounding `ActionForm`, for its fields and buttons. */
import { createContext } from 'react';

interface Submission {
  isPending: boolean;
  fieldErrors: Record<string, string>;
}

export const SubmissionContext = createContext<Submission>({ isPending: false, fieldErrors: {} });
