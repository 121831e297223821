import {createUserStore} from '../createUserStore';

/** Unsent composer text by conversation id. */
export const useDraftStore = createUserStore<{
  drafts: Partial<Record<string, string>>;
}>('chat-drafts', () => ({drafts: {}}));

export function getDraft(conversationId: string): string {
  return useDraftStore.getState().drafts[conversationId] ?? '';
}

export function useDraft(conversationId: string): string {
  return useDraftStore(state => state.drafts[conversationId] ?? '');
}

export function setDraft(conversationId: string, text: string): void {
  useDraftStore.setState(({drafts}) => ({
    // JSON omits an undefined value, so an empty draft takes no storage.
    drafts: {...drafts, [conversationId]: text || undefined},
  }));
}
