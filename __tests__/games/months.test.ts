import {
  getMonthEnd,
  getMonthStart,
  listMonthWeeks,
} from '../../src/utils/months';

it('moves across a year boundary from the 31st', () => {
  expect(getMonthStart('2027-12-31', 2)).toBe('2028-02-01');
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthEnd('2028-02-10')).toBe('2028-02-29');
});

it('pads the first and last week of a month', () => {
  const weeks = listMonthWeeks('2027-04-17');

  expect(weeks[0].indexOf('2027-04-01')).toBe(4);
  expect(weeks[4].slice(-2)).toEqual(['2027-04-30', null]);
  expect(weeks).toHaveLength(5);
});
