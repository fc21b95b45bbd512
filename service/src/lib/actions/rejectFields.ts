/** The result of an action whose form has invalid fields. */
import { commonMessages } from '../i18n/commonMessages';
import { getMessages } from '../i18n/server';
import type { ActionFailure } from './actionResult';

export async function rejectFields(fieldErrors: Record<string, string>): Promise<ActionFailure> {
  return { status: 'invalid', message: (await getMessages(commonMessages)).checkFields, fieldErrors };
}
