import type {Page} from '@playwright/test';
import {executeSql, expect, navigateTo, test} from '../support';
import {
  createChat,
  getBubble,
  getComposer,
  postMessages,
} from '../support/chat';

const CPU_THROTTLING_RATE = 4;
const MESSAGE_COUNT = 5000;
const MESSAGE_PAGE_SIZE = 50;
const HOME_PAGE_COUNT = 50;
const HOME_PAGE_SIZE = 20;
const SAMPLE_COUNT = 10;
const START_UP_DELAY_MS = 2000;

/** Returns a function that runs an action `count` times and prints its main-thread CPU time. */
async function startMeasuring(page: Page) {
  // The start-up requests and Home's first render must not count towards the first action.
  await page.getByTestId('user-card').first().waitFor();
  await page.waitForTimeout(START_UP_DELAY_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {
    rate: CPU_THROTTLING_RATE,
  });
  // Thread time excludes the network and other processes on the machine.
  await session.send('Performance.enable', {timeDomain: 'threadTicks'});

  async function readTaskMs(): Promise<number> {
    const {metrics} = await session.send('Performance.getMetrics');
    return metrics.find(({name}) => name === 'TaskDuration').value * 1000;
  }

  return async (
    label: string,
    count: number,
    action: (index: number) => Promise<unknown>,
  ) => {
    const durations: number[] = [];
    for (let index = 0; index < count; index += 1) {
      const startMs = await readTaskMs();
      await action(index);
      await waitForPaint(page);
      durations.push(Math.round((await readTaskMs()) - startMs));
    }
    durations.sort((first, second) => first - second);
    const medianMs = durations[Math.floor(count / 2)];
    const elementCount = await page.locator('*').count();
    console.log(
      `${label}: median ${medianMs} ms, max ${durations.at(-1)} ms, ` +
        `${count} samples, ${elementCount} DOM elements`,
    );
  };
}

function waitForPaint(page: Page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Scrolls the on-screen list to `edge` until it requests a URL that matches `urlPattern`. */
async function loadPageAt(page: Page, edge: 'top' | 'end', urlPattern: RegExp) {
  let hasLoaded = false;
  const response = page.waitForResponse(urlPattern).finally(() => {
    hasLoaded = true;
  });
  while (!hasLoaded) {
    await page.evaluate(isTop => {
      let list = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
      while (getComputedStyle(list).overflowY !== 'auto') {
        list = list.parentElement;
      }
      list.scrollTop = isTop ? 1 : list.scrollHeight;
    }, edge === 'top');
    await Promise.race([response, page.waitForTimeout(1000)]);
  }
  await page.waitForTimeout(200);
}

test(`a room of ${MESSAGE_COUNT} messages`, async ({
  createUser,
  openApp,
  server,
}) => {
  const {mio, natsuki, conversationId} = await createChat(createUser);
  await executeSql(
    server.databaseUrl,
    `WITH conversation AS (
       UPDATE conversations SET last_sequence_number = $2,
         user_a_read_sequence_number = $2, user_b_read_sequence_number = $2
       WHERE id = $1 RETURNING *
     )
     INSERT INTO messages (id, conversation_id, sequence_number, sender_id, client_id, body, created_at)
     SELECT gen_random_uuid(), id, number, CASE number % 2 WHEN 0 THEN user_a ELSE user_b END,
            gen_random_uuid(), '第' || number || '球', now() - ($2 - number) * interval '10 minutes'
     FROM conversation, generate_series(1, $2::bigint) number`,
    [conversationId, MESSAGE_COUNT],
  );
  const page = await openApp(mio);
  const measure = await startMeasuring(page);

  async function measureLiveUse(loadedCount: number) {
    await getComposer(page).focus();
    await measure(`Keystroke, ${loadedCount} loaded`, SAMPLE_COUNT, () =>
      page.keyboard.insertText('あ'),
    );
    await measure(`New message, ${loadedCount} loaded`, SAMPLE_COUNT, index => {
      const body = `${loadedCount}-${index}`;
      return Promise.all([
        page.waitForResponse(/\/read$/),
        postMessages(natsuki, conversationId, [body]),
      ]);
    });
  }

  await measure('Open the room', 1, async () => {
    await navigateTo(page, 'ChatRoom', {conversationId});
    await getBubble(page, `第${MESSAGE_COUNT}球`).waitFor();
  });
  await measureLiveUse(MESSAGE_PAGE_SIZE);
  await measure('Older page', MESSAGE_COUNT / MESSAGE_PAGE_SIZE - 1, () =>
    loadPageAt(page, 'top', /before_sequence_number/),
  );
  await page.getByRole('button', {name: '最新のメッセージへ'}).click();
  await expect(getBubble(page, `${MESSAGE_PAGE_SIZE}-9`)).toBeInViewport();
  await measureLiveUse(MESSAGE_COUNT);
});

test(`${HOME_PAGE_COUNT} pages of Home`, async ({createUser, openApp}) => {
  for (let index = 0; index < HOME_PAGE_COUNT; index += 1) {
    await Promise.all(Array.from({length: HOME_PAGE_SIZE}, () => createUser()));
  }
  const page = await openApp(await createUser());
  const measure = await startMeasuring(page);

  await measure('Next page of Home', HOME_PAGE_COUNT - 1, () =>
    loadPageAt(page, 'end', /\/users\?.*cursor=/),
  );
});
