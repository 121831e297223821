import type {ColorToken} from '../../constants/colors';

/** By weekday index. Japanese calendars print Sundays in red and Saturdays in blue. */
export const WEEKEND_COLORS: Partial<Record<number, ColorToken>> = {
  0: 'danger',
  6: 'secondary',
};
