/** The pending request to call a number. Every call goes through its confirmation sheet. */
import type { RoadContact } from '@lajur/core/network';
import { create } from 'zustand';

export interface CallRequest extends RoadContact {
  /** Shown under the number, such as the position to read out. */
  hint?: string;
}

export const useCallPromptStore = create<{ request: CallRequest | null }>(() => ({ request: null }));

export function promptCall(request: CallRequest): void {
  useCallPromptStore.setState({ request });
}

export function dismissCallPrompt(): void {
  useCallPromptStore.setState({ request: null });
}
