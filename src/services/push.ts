export type PushStatus = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

/** The device side of push notifications. The server sends them. */
export interface PushService {
  getStatus(): Promise<PushStatus>;
  /** Requests permission if needed. Returns null unless it is granted. */
  register(): Promise<PushRegistration | null>;
  unregister(): Promise<void>;
}

/** For builds without a push adapter. */
export const unavailablePushService: PushService = {
  getStatus: async () => 'unavailable',
  register: async () => null,
  unregister: async () => {},
};
