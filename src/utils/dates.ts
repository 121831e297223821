import type {TFunction} from 'i18next';

/** A calendar date in Japan, as `YYYY-MM-DD`. */
export type IsoDate = string;
/** An RFC 3339 string, a `Date` or milliseconds since the epoch. */
export type Instant = string | number | Date;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  /** 0 (Sunday) to 6. */
  weekdayIndex: number;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Japan has no daylight saving time, and Hermes has no reliable time-zone data.
const JST_OFFSET_MS = 9 * HOUR_MS;
const RELATIVE_TIME_LIMIT_MS = 7 * DAY_MS;

function toJstIsoString(instant: Instant): string {
  return new Date(new Date(instant).getTime() + JST_OFFSET_MS).toISOString();
}

export function toJstDate(instant: Instant): IsoDate {
  return toJstIsoString(instant).slice(0, 10);
}

export function getJstToday(): IsoDate {
  return toJstDate(Date.now());
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function getDateParts(date: IsoDate): DateParts {
  const utcMidnight = new Date(date);
  return {
    year: utcMidnight.getUTCFullYear(),
    month: utcMidnight.getUTCMonth() + 1,
    day: utcMidnight.getUTCDate(),
    weekdayIndex: utcMidnight.getUTCDay(),
  };
}

/** `土`, `Sat`. */
export function formatWeekday(date: IsoDate, t: TFunction): string {
  const weekdays = t('common.date.weekdays', {returnObjects: true});
  return weekdays[getDateParts(date).weekdayIndex];
}

function getTemplateValues(
  date: IsoDate,
  t: TFunction,
): Record<'year' | 'month' | 'day' | 'weekday', string | number> {
  const {year, month, day} = getDateParts(date);
  const months = t('common.date.months', {returnObjects: true});
  return {year, month: months[month - 1], day, weekday: formatWeekday(date, t)};
}

/** `4/17`. */
export function formatShortDate(date: IsoDate): string {
  const {month, day} = getDateParts(date);
  return `${month}/${day}`;
}

/** `4月17日(土)`, `Sat, Apr 17`. */
export function formatDate(date: IsoDate, t: TFunction): string {
  return t('common.date.monthDay', getTemplateValues(date, t));
}

/** `2027年4月17日(土)`, `Sat, Apr 17, 2027`. */
export function formatFullDate(date: IsoDate, t: TFunction): string {
  return t('common.date.full', getTemplateValues(date, t));
}

/** `2027年4月`, `Apr 2027`. */
export function formatYearMonth(date: IsoDate, t: TFunction): string {
  return t('common.date.yearMonth', getTemplateValues(date, t));
}

/** `今日`, `昨日`, `明日`, else the date, with its year when that differs from now. */
export function formatRelativeDate(
  date: IsoDate,
  t: TFunction,
  today: IsoDate = getJstToday(),
): string {
  switch (date) {
    case today:
      return t('common.date.today');
    case addDays(today, -1):
      return t('common.date.yesterday');
    case addDays(today, 1):
      return t('common.date.tomorrow');
    default:
      return getDateParts(date).year === getDateParts(today).year
        ? formatDate(date, t)
        : formatFullDate(date, t);
  }
}

/** `9:05`, `18:05`, in JST. */
export function formatJstTime(instant: Instant): string {
  return toJstIsoString(instant).slice(11, 16).replace(/^0/, '');
}

/** `たった今`, `5分前`, `3時間前`, `2日前`; after a week, the date. */
export function formatRelativeTime(
  instant: Instant,
  t: TFunction,
  nowMs: number = Date.now(),
): string {
  const elapsedMs = nowMs - new Date(instant).getTime();
  if (elapsedMs < MINUTE_MS) {
    return t('common.time.justNow');
  }
  if (elapsedMs < HOUR_MS) {
    return t('common.time.minutesAgo', {
      value: Math.floor(elapsedMs / MINUTE_MS),
    });
  }
  if (elapsedMs < DAY_MS) {
    return t('common.time.hoursAgo', {value: Math.floor(elapsedMs / HOUR_MS)});
  }
  if (elapsedMs < RELATIVE_TIME_LIMIT_MS) {
    return t('common.time.daysAgo', {value: Math.floor(elapsedMs / DAY_MS)});
  }
  return formatRelativeDate(toJstDate(instant), t, toJstDate(nowMs));
}
