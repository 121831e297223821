import {create} from 'zustand';

interface SentCode {
  email: string;
  /** When the server accepts the next request for `email`. */
  resendAtMs: number;
}

/** The last one-time code that this device requested and has not used. */
export const useSentCodeStore = create<{sentCode: SentCode | null}>(() => ({
  sentCode: null,
}));
