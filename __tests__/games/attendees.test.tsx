import {screen} from '@testing-library/react-native';
import bundledFixtures from '../../server/data/fixtures.json';
import {i18n} from '../../src/i18n';
import {AttendeesScreen} from '../../src/screens/games/AttendeesScreen';
import {mockApi, renderScreen} from '../support';

const [fixture] = bundledFixtures;

function createAttendeePage(attendeeCount: number) {
  return {items: [], next_cursor: null, attendee_count: attendeeCount};
}

beforeEach(() => i18n.changeLanguage('ja'));

it('names the game of a plan', async () => {
  const game = {date: fixture.date, fixture_id: null, venue: '鳴尾浜球場'};
  mockApi({
    'GET /attendance-plans': () => ({items: [{id: 'plan-1', game}]}),
    'GET /attendance-plans/plan-1/attendees': () => createAttendeePage(3),
  });

  renderScreen(AttendeesScreen, {params: {planId: 'plan-1'}});

  expect(await screen.findByText(game.venue)).toBeTruthy();
  expect(await screen.findByText('3人が行く予定')).toBeTruthy();
});

it('names a fixture, and marks a count at the limit as a lower bound', async () => {
  mockApi({
    [`GET /fixtures/${fixture.id}`]: () => fixture,
    [`GET /fixtures/${fixture.id}/attendees`]: () => createAttendeePage(1000),
  });

  renderScreen(AttendeesScreen, {params: {fixtureId: fixture.id}});

  expect(await screen.findByText('1000+人が行く予定')).toBeTruthy();
  expect(screen.getByText(fixture.venue)).toBeTruthy();
});
