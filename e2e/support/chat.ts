import {randomUUID} from 'node:crypto';
import {expect, type Locator, type Page} from '@playwright/test';
import {addDays, toJstDate} from '../../src/utils/dates';
import type {TestUser} from './fixtures';
import {pressButton} from './interactions';

type CreateUser = (fields?: Record<string, unknown>) => Promise<TestUser>;

export const OFFLINE_NOTICE = 'オフラインです。接続後に送信します';
export const MEETING_NOTE = '12時半に駅の東改札。黄色いタオルが目印です';
/** Longer than the socket's largest backoff. */
export const RECONNECT_TIMEOUT = {timeout: 45_000};

/** Creates みお and なつき with an empty conversation that みお has opened. */
export async function createChat(createUser: CreateUser) {
  const mio = await createUser({nickname: 'みお', like_balance: 5});
  const natsuki = await createUser({nickname: 'なつき', like_balance: 5});
  await mio.api.post('/likes', {user_id: natsuki.user_id});
  await natsuki.api.post('/likes', {user_id: mio.user_id});
  const {id} = await mio.api.post('/conversations', {
    user_id: natsuki.user_id,
    expected_cost: 0,
  });
  return {mio, natsuki, conversationId: id as string, path: `/chat/${id}`};
}

/** Creates a recruitment, with `MEETING_NOTE`, for the next game on the schedule. */
export async function createRecruitment(owner: TestUser, fields: object = {}) {
  const {now} = await owner.api.get('/dev/clock');
  const from = addDays(toJstDate(now), 1);
  const {items} = await owner.api.get(
    `/fixtures?from=${from}&to=${addDays(from, 7)}`,
  );
  return owner.api.post('/recruitments', {
    date: items[0].date,
    fixture_id: items[0].id,
    capacity: 1,
    conditions: [],
    note: '外野で応援しましょう',
    meeting_note: MEETING_NOTE,
    ...fields,
  });
}

/** Creates the conversation in which なつき has accepted みお's application. */
export async function createCompanionChat(
  createUser: CreateUser,
  recruitmentFields: object = {},
) {
  const mio = await createUser({nickname: 'みお'});
  const natsuki = await createUser({nickname: 'なつき'});
  const recruitment = await createRecruitment(natsuki, recruitmentFields);
  const application = await mio.api.post(
    `/recruitments/${recruitment.id}/applications`,
  );
  const {conversation_id: id} = await natsuki.api.post(
    `/applications/${application.id}/accept`,
  );
  return {mio, natsuki, conversationId: id as string, path: `/chat/${id}`};
}

export async function postMessages(
  sender: TestUser,
  conversationId: string,
  bodies: string[],
) {
  for (const body of bodies) {
    await sender.api.post(`/conversations/${conversationId}/messages`, {
      client_id: randomUUID(),
      body,
    });
  }
}

export async function fetchStoredBodies(
  user: TestUser,
  conversationId: string,
): Promise<string[]> {
  const {items} = await user.api.get(
    `/conversations/${conversationId}/messages?after_sequence_number=0`,
  );
  return items.map(message => message.body);
}

export function createNumberedBodies(count: number): string[] {
  return Array.from({length: count}, (_, index) => `第${index + 1}球`);
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', {name: 'メッセージを入力'});
}

export async function sendMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await pressButton(page, '送信');
}

export function getBubble(page: Page, text: string): Locator {
  return page.getByTestId('message-list').getByText(text, {exact: true});
}

export async function openMessageMenu(page: Page, text: string) {
  await getBubble(page, text).hover();
  await page.mouse.down();
  await page.getByRole('button', {name: 'コピー', exact: true}).waitFor();
  await page.mouse.up();
}

/** Dismisses the safety advice of the open room. */
export async function dismissAdvice(page: Page) {
  await pressButton(page, /^(安心してトークするために|はじめて会う前に)$/);
  await pressButton(page, 'わかりました');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** The messages on screen, from top to bottom. A recycling list's DOM order differs from that. */
export function readVisibleBodies(page: Page): Promise<string[]> {
  return page.getByTestId('message-body').evaluateAll(elements =>
    elements
      .map(element => ({
        body: element.textContent,
        top: element.getBoundingClientRect().top,
      }))
      .filter(({top}) => top >= 0 && top < window.innerHeight)
      .sort((first, second) => first.top - second.top)
      .map(({body}) => body),
  );
}

export async function expectBodies(page: Page, expectedBodies: string[]) {
  await expect
    .poll(() => readVisibleBodies(page), RECONNECT_TIMEOUT)
    .toEqual(expectedBodies);
}

/** Scrolls up to `firstBody` and returns every message passed, from top to bottom. */
export async function readBodiesFrom(page: Page, firstBody: string) {
  let bodies: string[] = [];
  await expect
    .poll(
      async () => {
        bodies = [...new Set([...(await readVisibleBodies(page)), ...bodies])];
        await page.getByTestId('message-list').evaluate(async list => {
          list.scrollTop -= list.clientHeight / 3;
          await new Promise(requestAnimationFrame);
          await new Promise(requestAnimationFrame);
        });
        return bodies[0];
      },
      {timeout: 60_000, intervals: [100]},
    )
    .toBe(firstBody);
  return bodies;
}

/** The query cache is written at most once a second. */
export async function waitUntilCached(page: Page, text: string) {
  await page.waitForFunction(
    expectedText => localStorage.getItem('query-cache')?.includes(expectedText),
    text,
  );
}

/** Resolves when the page's next socket has subscribed. Call it before the socket opens. */
async function waitForSocketReady(page: Page) {
  await new Promise<void>(resolve =>
    page.on('websocket', socket =>
      socket.on('framereceived', ({payload}) => {
        if (JSON.parse(String(payload)).type === 'ready') {
          resolve();
        }
      }),
    ),
  );
}

/** Reloads `page` and waits for its socket, so that the next event arrives as a frame. */
export async function connectLive(page: Page): Promise<Page> {
  // Listening before the commit could match a socket of the previous document.
  await page.reload({waitUntil: 'commit'});
  await waitForSocketReady(page);
  return page;
}

/** Fails each attempt by closing the socket on `message.send`, until the returned function is called. */
export async function interruptSends(page: Page) {
  let isInterrupting = true;
  await page.routeWebSocket(/\/ws$/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(data => {
      if (isInterrupting && JSON.parse(String(data)).type === 'message.send') {
        socket.close();
        server.close();
      } else {
        server.send(data);
      }
    });
  });
  await page.reload();
  return () => (isInterrupting = false);
}
