import {screen} from '@testing-library/react-native';
import {i18n} from '../../src/i18n';
import {SearchResultsScreen} from '../../src/screens/search/SearchResultsScreen';
import {toggleIds, updateSearchFilters} from '../../src/store/searchFilters';
import {createMe, mockApi, renderScreen} from '../support';
import {createErrorResponse} from '../support/mockApi';

const member = createMe({
  membership: {
    ...createMe().membership,
    state: 'active',
    has_paid_entitlement: true,
  },
});

beforeEach(() => i18n.changeLanguage('en'));

it('sends only the filters that are set, and shows the empty state', async () => {
  const requests = mockApi({
    'GET /users/search': () => ({items: [], next_cursor: null}),
  });
  updateSearchFilters({lastLoginHours: 24, clubIds: [2, 4]});

  renderScreen(SearchResultsScreen, {me: member});

  expect(await screen.findByText('No one matches these filters')).toBeTruthy();
  expect(Object.fromEntries(requests[0].query)).toEqual({
    last_login_within_hours: '24',
    club_ids: '2,4',
  });
});

it('locks when the server reports that the membership has ended', async () => {
  mockApi({
    'GET /users/search': () =>
      createErrorResponse(402, {code: 'membership_required'}),
    'GET /me': () => createMe(),
  });

  renderScreen(SearchResultsScreen, {me: member});

  expect(
    await screen.findByText('Detailed search is for members'),
  ).toBeTruthy();
});

it.each([
  ['completes a partly selected section', [13, 2], [2, 12, 13]],
  ['clears a fully selected section', [2, 12, 13], [2]],
])('toggleIds %s', (_description, selectedIds, expectedIds) => {
  expect(toggleIds(selectedIds, [12, 13])).toEqual(expectedIds);
});
