/** What every server action returns to `ActionForm`. All text is already in the user's language. */
export interface ActionSuccess<Data = undefined> {
  status: 'success';
  /** Shown as a toast. */
  message?: string;
  /** A path below the base path. Without it the current page is refreshed. */
  redirectTo?: string;
  data?: Data;
}

export interface ActionFailure {
  status: 'invalid' | 'conflict' | 'forbidden' | 'signed_out' | 'failed';
  message: string;
  /** Keyed by the `name` of a form control. */
  fieldErrors?: Record<string, string>;
  /** Listed under `message`. Links open in a new tab, so the form keeps its values. */
  details?: { label: string; href?: string }[];
  /** A button that submits the form again with the field `name` set to `value`. */
  override?: { label: string; name: string; value: string };
}

export type ActionResult<Data = undefined> = ActionSuccess<Data> | ActionFailure;
export type FormAction<Data = undefined> = (formData: FormData) => Promise<ActionResult<Data>>;
