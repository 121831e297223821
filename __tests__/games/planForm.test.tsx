import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import bundledFixtures from '../../server/data/fixtures.json';
import {savePlan} from '../../src/hooks/games/usePlans';
import {QUERY_ROOTS} from '../../src/hooks/queryKeys';
import {i18n} from '../../src/i18n';
import {PlanFormScreen} from '../../src/screens/games/PlanFormScreen';
import {queryClient} from '../../src/store/queryClient';
import {HOUR_MS} from '../../src/utils/dates';
import {mockApi, renderScreen} from '../support';

const OPENING_DATE = '2027-03-26';
const NOW_MS = Date.parse('2027-03-20T12:00:00+09:00');

function failConnection(): never {
  throw new TypeError('Network request failed');
}

function setNow(nowMs: number): void {
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

async function renderForm(date: string = OPENING_DATE): Promise<void> {
  renderScreen(PlanFormScreen, {params: {date}});
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

/** Opens the form at each time, and returns the `from` of each fixture request. */
async function listFixtureRequests(timesMs: number[]): Promise<unknown[]> {
  const requests = mockApi({'GET /fixtures': () => ({items: bundledFixtures})});
  for (const timeMs of timesMs) {
    setNow(timeMs);
    await renderForm();
    await screen.findByRole('radio', {name: '阪神 vs 広島'});
    screen.unmount();
  }
  return requests
    .filter(({route}) => route === 'GET /fixtures')
    .map(({query}) => query.get('from'));
}

beforeEach(async () => {
  setNow(NOW_MS);
  await i18n.changeLanguage('ja');
});
afterEach(() => jest.restoreAllMocks());

it('reuses the fixtures for 24 hours', async () => {
  const timesMs = [NOW_MS, NOW_MS + 23 * HOUR_MS, NOW_MS + 25 * HOUR_MS];

  expect(await listFixtureRequests(timesMs)).toEqual([
    '2027-03-01',
    '2027-03-01',
  ]);
});

it('revalidates the fixtures of tomorrow on every open', async () => {
  const dayBeforeMs = Date.parse('2027-03-25T12:00:00+09:00');

  expect(await listFixtureRequests([dayBeforeMs, dayBeforeMs])).toEqual([
    '2027-03-01',
    OPENING_DATE,
    OPENING_DATE,
  ]);
});

it('falls back to the bundled fixtures when the request fails', async () => {
  mockApi({'GET /fixtures': failConnection});

  await renderForm();

  expect(await screen.findByRole('radio', {name: '阪神 vs 広島'})).toBeTruthy();
});

it('falls back to a typed stadium with bundled suggestions', async () => {
  mockApi({'GET /fixtures': failConnection, 'GET /venues': failConnection});
  await renderForm('2027-03-21');

  fireEvent.changeText(await screen.findByLabelText('球場'), 'ﾊﾏｽﾀ');

  expect(
    screen.getByRole('radio', {name: '横浜スタジアム', checked: true}),
  ).toBeTruthy();
});

it('sends nothing until a game or a stadium is chosen', async () => {
  const requests = mockApi({'GET /fixtures': () => ({items: bundledFixtures})});
  await renderForm();

  fireEvent.press(screen.getByRole('button', {name: '保存する'}));

  await screen.findAllByText('試合を選ぶか、球場名を入力してください');
  expect(requests.map(({route}) => route)).not.toContain(
    'POST /attendance-plans',
  );
});

it('disables saving on a date that already has a plan', async () => {
  mockApi({
    'GET /attendance-plans': () => ({
      items: [{id: 'plan-1', game: {date: OPENING_DATE}}],
    }),
  });

  await renderForm();

  await screen.findByText(/この日はすでに予定があります/);
  expect(
    screen.getByRole('button', {name: '保存する', disabled: true}),
  ).toBeTruthy();
});

it('shows a preselected game alone until the user asks for the others', async () => {
  mockApi({'GET /fixtures': () => ({items: bundledFixtures})});
  renderScreen(PlanFormScreen, {
    params: {date: OPENING_DATE, fixtureId: '20270326-T-C'},
  });
  await screen.findByRole('radio', {name: '阪神 vs 広島', checked: true});
  expect(screen.getAllByRole('radio', {name: / vs /})).toHaveLength(1);

  fireEvent.press(screen.getByRole('button', {name: 'ほかの試合を選ぶ'}));

  expect(screen.getAllByRole('radio', {name: / vs /})).toHaveLength(6);
});

it('invalidates the likes, whose cards show a shared game, when a plan is saved', async () => {
  const game = {date: OPENING_DATE, fixture_id: '20270326-T-C'};
  mockApi({'POST /attendance-plans': () => ({id: 'plan-1', game})});
  await renderForm();
  queryClient.setQueryData(QUERY_ROOTS.likes, []);

  await act(() => savePlan(undefined, {...game, visibility: 'everyone'}));

  expect(queryClient.getQueryState(QUERY_ROOTS.likes)?.isInvalidated).toBe(
    true,
  );
});
