import type {Schemas} from '../../src/services/api/types';
import {addDays, getJstToday} from '../../src/utils/dates';
import {getRecruitmentStatus} from '../../src/hooks/recruitments/recruitmentStatus';
import {
  listConditions,
  toggleCondition,
} from '../../src/validation/recruitment';

function getStatus(
  state: string,
  applicationState: string,
  game: object = {},
): string {
  return getRecruitmentStatus({
    state,
    my_application: {state: applicationState},
    game: {date: getJstToday(), status: 'scheduled', ...game},
  } as Schemas['Recruitment']);
}

it.each([
  ['open', 'pending', 'pending'],
  ['open', 'withdrawn', 'open'],
  ['full', 'pending', 'full'],
  ['closed', 'accepted', 'accepted'],
])(
  'shows a %s recruitment with a %s application as %s',
  (state, applicationState, expectedStatus) => {
    expect(getStatus(state, applicationState)).toBe(expectedStatus);
  },
);

it('shows a postponement to an accepted companion', () => {
  expect(getStatus('closed', 'accepted', {status: 'postponed'})).toBe(
    'postponed',
  );
});

it('shows a cached open recruitment as expired after its date', () => {
  expect(getStatus('open', 'pending', {date: addDays(getJstToday(), -1)})).toBe(
    'expired',
  );
});

it('replaces one side of the stadium with the other', () => {
  expect(toggleCondition(['home_side', 'women_only'], 'visitor_side')).toEqual([
    'women_only',
    'visitor_side',
  ]);
});

it('offers women_only to a female profile only', () => {
  expect(listConditions('female')).toContain('women_only');
  expect(listConditions('not_stated')).not.toContain('women_only');
});
