import type {IsoDate} from '../utils/dates';
import {createUserStore} from './createUserStore';

interface ScheduleState {
  /** The calendar's selected date; null until the user selects one or saves a plan. */
  selectedDate: IsoDate | null;
  selectDate: (date: IsoDate) => void;
}

export const useScheduleStore = createUserStore<ScheduleState>(
  'schedule',
  set => ({
    selectedDate: null,
    selectDate: (selectedDate): void => {
      set({selectedDate});
    },
  }),
  {partialize: () => ({})},
);
