import type {Page} from '@playwright/test';
import {
  createPhotoFile,
  expect,
  getVisibleText,
  navigateTo,
  pickPhoto,
  pressButton,
  restartApp,
  test,
} from './support';
import {submitWithLostResponse} from './support/lostResponse';

const POST_BODY = 'ライトスタンドから応援しています';
const COMMENT_BODY = '私も現地にいます！';

function getPostCard(page: Page, body: string) {
  return page.getByTestId('post').filter({hasText: body, visible: true});
}

function getPostField(page: Page) {
  return page.getByRole('textbox', {name: '本文'});
}

function getCommentField(page: Page) {
  return page.getByRole('textbox', {name: 'コメントを書く'});
}

async function openComposer(page: Page) {
  await navigateTo(page, 'Timeline');
  await pressButton(page, '投稿を作成');
}

async function selectClub(page: Page, name: string) {
  await page.getByRole('radio', {name, exact: true}).click();
}

test('acceptance check 10: post, filter by club, comment and delete', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser({club_id: 4}));
  const card = getPostCard(page, POST_BODY);
  await openComposer(page);
  await getPostField(page).fill(POST_BODY);
  await pressButton(page, '投稿する');
  await expect(card).toBeVisible();

  await selectClub(page, '阪神');
  await expect(page.getByTestId('post').first()).toContainText('阪神');
  await expect(card).toBeHidden();
  await selectClub(page, '広島');
  await card.getByRole('button', {name: 'コメント 0件'}).click();

  await getCommentField(page).fill(COMMENT_BODY);
  await pressButton(page, '送信');
  await expect(page.getByTestId('comment')).toContainText(COMMENT_BODY);
  await expect(getCommentField(page)).toHaveValue('');
  await pressButton(page, '戻る');
  await expect(card.getByRole('button', {name: 'コメント 1件'})).toBeVisible();

  await card.getByRole('button', {name: '投稿を削除'}).click();
  await pressButton(page, '削除する');
  await expect(card).toBeHidden();
  await selectClub(page, '12球団');
  await expect(page.getByTestId('post').first()).toBeVisible();
  await expect(card).toBeHidden();
});

test('a draft with a photo survives a failure and a restart', async ({
  createUser,
  openApp,
  apiProxy,
}) => {
  const user = await createUser();
  const page = await openApp(user, {apiUrl: apiProxy.url});
  await openComposer(page);
  await getPostField(page).fill(POST_BODY);
  await pickPhoto(
    page.getByRole('button', {name: '写真を追加'}),
    await createPhotoFile(page),
  );
  await expect(page.getByRole('img', {name: '添付した写真'})).toBeVisible();
  await expect(page.getByRole('button', {name: '投稿する'})).toBeEnabled();
  apiProxy.disconnect();
  await pressButton(page, '投稿する');
  await expect(getVisibleText(page, /サーバーに接続できません/)).toBeVisible();

  apiProxy.reconnect();
  await restartApp(page);
  await openComposer(page);
  await expect(getPostField(page)).toHaveValue(POST_BODY);
  await pressButton(page, '投稿する');

  await expect(
    getPostCard(page, POST_BODY).getByRole('button', {
      name: '写真を大きく表示',
    }),
  ).toBeVisible();
  await pressButton(page, '投稿を作成');
  await expect(getPostField(page)).toHaveValue('');
  await expect(page.getByRole('button', {name: '写真を追加'})).toBeEnabled();
});

test('a post whose response was lost is stored once', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await openComposer(page);
  await getPostField(page).fill(POST_BODY);
  await submitWithLostResponse(page, '投稿する', '**/posts');

  await restartApp(page);
  await openComposer(page);
  await pressButton(page, '投稿する');

  await expect(getPostCard(page, POST_BODY)).toBeVisible();
  const {items} = await user.api.get('/posts');
  expect(items.filter(post => post.body === POST_BODY)).toHaveLength(1);
});

test('an edit after a lost response replaces the post', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await openComposer(page);
  await getPostField(page).fill('編集前の投稿');
  await submitWithLostResponse(page, '投稿する', '**/posts');

  await getPostField(page).fill(POST_BODY);
  await pressButton(page, '投稿する');
  await pressButton(page, '編集後の内容に置き換える');

  await expect(getPostCard(page, POST_BODY)).toBeVisible();
  await expect(getPostCard(page, '編集前の投稿')).toBeHidden();
  const {items} = await user.api.get('/posts');
  const ownPosts = items.filter(post => post.author.user_id === user.user_id);
  expect(ownPosts.map(post => post.body)).toEqual([POST_BODY]);
});

test('replacing a post with a photo keeps the earlier post until the photo is chosen again', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const listOwnPosts = async () =>
    (await user.api.get('/posts')).items.filter(
      post => post.author.user_id === user.user_id,
    );
  const page = await openApp(user);
  const attachPhoto = async () =>
    pickPhoto(
      page.getByRole('button', {name: '写真を追加'}),
      await createPhotoFile(page),
    );
  await openComposer(page);
  await getPostField(page).fill('編集前の投稿');
  await attachPhoto();
  await submitWithLostResponse(page, '投稿する', '**/posts');
  await getPostField(page).fill(POST_BODY);
  await pressButton(page, '投稿する');

  await pressButton(page, '編集後の内容に置き換える');
  await expect(getVisibleText(page, /もう一度選んでください/)).toBeVisible();
  expect(await listOwnPosts()).toMatchObject([{body: '編集前の投稿'}]);
  await pressButton(page, '写真を取り消す');
  await attachPhoto();
  await pressButton(page, '投稿する');

  await expect(getPostCard(page, POST_BODY)).toBeVisible();
  expect(await listOwnPosts()).toMatchObject([
    {body: POST_BODY, photo: {width: 900}},
  ]);
});

for (const [buttonName, expectedBodies, expectedText] of [
  ['編集後の内容に置き換える', [COMMENT_BODY], ''],
  ['そのまま残す', ['編集前のコメント'], COMMENT_BODY],
] as const) {
  test(`an edit after a lost response leaves one comment: ${buttonName}`, async ({
    createUser,
    openApp,
  }) => {
    const user = await createUser();
    const post = await user.api.post('/posts', {body: POST_BODY});
    const page = await openApp(user);
    await navigateTo(page, 'PostDetail', {postId: post.id});
    await getCommentField(page).fill('編集前のコメント');
    await submitWithLostResponse(page, '送信', '**/comments');

    await getCommentField(page).fill(COMMENT_BODY);
    await pressButton(page, '送信');
    await pressButton(page, buttonName);

    await expect(getCommentField(page)).toHaveValue(expectedText);
    await expect(page.getByTestId('comment')).toHaveText([
      new RegExp(expectedBodies[0]),
    ]);
    const {items} = await user.api.get(`/posts/${post.id}/comments`);
    expect(items.map(comment => comment.body)).toEqual(expectedBodies);
  });
}

test('a new post waits behind the pill, even when the feed reloads', async ({
  createUser,
  openApp,
}) => {
  const [reader, author] = [await createUser(), await createUser()];
  const ownPost = await reader.api.post('/posts', {body: '先頭の投稿'});
  const page = await openApp(reader);
  await navigateTo(page, 'Timeline');
  const ownCard = getPostCard(page, ownPost.body);
  await expect(ownCard).toBeVisible();
  const initialBox = await ownCard.boundingBox();

  await author.api.post('/posts', {body: POST_BODY});
  // The comment's live event makes the app reload its timeline queries.
  await author.api.post(`/posts/${ownPost.id}/comments`, {body: COMMENT_BODY});

  await expect(
    ownCard.getByRole('button', {name: 'コメント 1件'}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: '新しい投稿'})).toBeVisible();
  expect(await ownCard.boundingBox()).toEqual(initialBox);
  await pressButton(page, '新しい投稿');
  await expect(getPostCard(page, POST_BODY)).toBeInViewport();
  await expect(page.getByRole('button', {name: '新しい投稿'})).toBeHidden();
});

test('scrolling loads the next page', async ({demoUser, openApp}) => {
  const {next_cursor: cursor} = await demoUser.api.get('/posts');
  const {items} = await demoUser.api.get(`/posts?cursor=${cursor}`);
  const page = await openApp(demoUser);
  await navigateTo(page, 'Timeline');
  await page.getByTestId('post').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getPostCard(page, items.at(-1).body).count()).toBe(1);
  }).toPass();
});

for (const commentCount of [12, 45]) {
  test(`a sent comment is in view after ${commentCount} others`, async ({
    createUser,
    openApp,
  }) => {
    const users = await Promise.all([1, 2, 3].map(() => createUser()));
    const post = await users[0].api.post('/posts', {body: POST_BODY});
    for (let index = 0; index < commentCount; index++) {
      await users[index % 3].api.post(`/posts/${post.id}/comments`, {
        body: `返信 ${index}`,
      });
    }
    const page = await openApp(await createUser());
    await navigateTo(page, 'PostDetail', {postId: post.id});
    await expect(getVisibleText(page, '返信 0')).toBeVisible();

    await getCommentField(page).fill(COMMENT_BODY);
    await pressButton(page, '送信');

    await expect(
      page.getByTestId('comment').filter({hasText: COMMENT_BODY}),
    ).toBeInViewport({ratio: 1});
  });
}

test('deleting an own comment lowers the count', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const post = await user.api.post('/posts', {body: POST_BODY});
  await user.api.post(`/posts/${post.id}/comments`, {body: COMMENT_BODY});
  const page = await openApp(user);
  await navigateTo(page, 'PostDetail', {postId: post.id});

  await pressButton(page, 'コメントを削除');
  await pressButton(page, '削除する');

  await expect(getVisibleText(page, 'コメントはまだありません')).toBeVisible();
  await expect(getVisibleText(page, 'コメント 0件')).toBeVisible();
});

test('deleting a post from its comments returns to the feed', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await user.api.post('/posts', {body: POST_BODY});
  const page = await openApp(user);
  await navigateTo(page, 'Timeline');
  await getVisibleText(page, POST_BODY).click();
  await expect(getCommentField(page)).toBeVisible();

  await pressButton(page, '投稿を削除');
  await pressButton(page, '削除する');

  await expect(page.getByTestId('feed')).toBeVisible();
  await expect(getPostCard(page, POST_BODY)).toBeHidden();
});

test('a post that its author deleted says so and leaves the feed', async ({
  createUser,
  openApp,
}) => {
  const author = await createUser();
  const post = await author.api.post('/posts', {body: POST_BODY});
  const page = await openApp(await createUser());
  await navigateTo(page, 'Timeline');
  await expect(getPostCard(page, POST_BODY)).toBeVisible();
  await author.api.delete(`/posts/${post.id}`);

  await getVisibleText(page, POST_BODY).click();

  await expect(getVisibleText(page, 'この投稿は表示できません')).toBeVisible();
  await pressButton(page, 'タイムラインへ戻る');
  await expect(page.getByTestId('feed')).toBeVisible();
  await expect(getPostCard(page, POST_BODY)).toBeHidden();
});

test('the photo viewer zooms on a double tap and closes on a swipe', async ({
  demoUser,
  openApp,
}) => {
  const page = await openApp(demoUser);
  await navigateTo(page, 'Timeline');
  await page.getByRole('button', {name: '写真を大きく表示'}).first().click();
  const photo = page.getByRole('img', {name: '写真', exact: true});
  const getWidth = async () => (await photo.boundingBox())?.width;

  await expect(photo).toBeVisible();
  await page.mouse.dblclick(195, 400);
  await expect.poll(getWidth).toBeGreaterThan(900);
  await pressButton(page, '拡大・縮小');
  await expect.poll(getWidth).toBe(390);

  await page.mouse.move(195, 400);
  await page.mouse.down();
  await page.mouse.move(195, 650, {steps: 10});
  await page.mouse.up();
  await expect(photo).toBeHidden();
});
