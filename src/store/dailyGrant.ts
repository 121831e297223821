import {createUserStore} from './createUserStore';

interface DailyGrantState {
  /** The JST date of the last grant that the banner announced. */
  announcedDate: string;
  isBannerVisible: boolean;
  announceGrant: (grantDate: string) => void;
  dismissBanner: () => void;
}

/** `isBannerVisible` is not persisted, so a restart does not repeat the banner. */
export const useDailyGrantStore = createUserStore<DailyGrantState>(
  'daily-grant',
  (set, get) => ({
    announcedDate: '',
    isBannerVisible: false,
    announceGrant: (grantDate): void => {
      if (grantDate > get().announcedDate) {
        set({announcedDate: grantDate, isBannerVisible: true});
      }
    },
    dismissBanner: (): void => {
      set({isBannerVisible: false});
    },
  }),
  {partialize: ({announcedDate}) => ({announcedDate})},
);
