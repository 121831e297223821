import {i18n} from '../src/i18n';
import {
  addDays,
  formatDate,
  formatJstTime,
  formatRelativeDate,
  formatRelativeTime,
  toJstDate,
} from '../src/utils/dates';

const translateJapanese = i18n.getFixedT('ja');

it('changes the JST date at 15:00:00Z', () => {
  expect(toJstDate('2027-04-16T14:59:59Z')).toBe('2027-04-16');
  expect(toJstDate('2027-04-16T15:00:00Z')).toBe('2027-04-17');
});

it('formats a time in JST', () => {
  expect(formatJstTime('2027-04-16T15:30:00Z')).toBe('0:30');
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('formats a date with its weekday in both languages', () => {
  expect(formatDate('2027-04-17', translateJapanese)).toBe('4月17日(土)');
  expect(formatDate('2027-04-17', i18n.getFixedT('en'))).toBe('Sat, Apr 17');
});

it('includes the year of a date in another year', () => {
  expect(
    formatRelativeDate('2026-10-03', translateJapanese, '2027-04-17'),
  ).toBe('2026年10月3日(土)');
});

it.each([
  ['2027-04-17T03:05:00Z', 'たった今'],
  ['2027-04-17T02:59:01Z', 'たった今'],
  ['2027-04-17T02:01:00Z', '59分前'],
  ['2027-04-17T02:00:00Z', '1時間前'],
  ['2027-04-15T03:00:00Z', '2日前'],
  ['2027-04-10T03:00:00Z', '4月10日(土)'],
])('formats %s as %s', (instant, expectedText) => {
  const nowMs = Date.parse('2027-04-17T03:00:00Z');
  expect(formatRelativeTime(instant, translateJapanese, nowMs)).toBe(
    expectedText,
  );
});
