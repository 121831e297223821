import {addDays, getDateParts, type IsoDate} from './dates';

const DAYS_PER_WEEK = 7;

/** The first date of the month that is `monthOffset` months from `date`. */
export function getMonthStart(date: IsoDate, monthOffset: number = 0): IsoDate {
  const {year, month} = getDateParts(date);
  const monthStart = new Date(Date.UTC(year, month - 1 + monthOffset, 1));
  return monthStart.toISOString().slice(0, 10);
}

export function getMonthEnd(date: IsoDate): IsoDate {
  return addDays(getMonthStart(date, 1), -1);
}

/** The weeks of the month of `date`, from Sunday. A day of another month is null. */
export function listMonthWeeks(date: IsoDate): (IsoDate | null)[][] {
  const monthStart = getMonthStart(date);
  const monthEnd = getMonthEnd(date);
  const weeks: (IsoDate | null)[][] = [];
  let sunday = addDays(monthStart, -getDateParts(monthStart).weekdayIndex);
  for (; sunday <= monthEnd; sunday = addDays(sunday, DAYS_PER_WEEK)) {
    const weekStart = sunday;
    weeks.push(
      Array.from({length: DAYS_PER_WEEK}, (_, index) => {
        const day = addDays(weekStart, index);
        return day >= monthStart && day <= monthEnd ? day : null;
      }),
    );
  }
  return weeks;
}
