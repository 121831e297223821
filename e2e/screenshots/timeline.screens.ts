import path from 'node:path';
import {
  captureScreen,
  executeSql,
  expect,
  navigateTo,
  pickPhoto,
  pressButton,
  test,
} from '../support';
import {submitWithLostResponse} from '../support/lostResponse';

const SCENE_PATH = path.resolve(
  __dirname,
  '../../server/dev/assets/scenes/scene-1.jpg',
);

test('timeline', async ({demoUser, createUser, openApp, server}) => {
  const {items: posts} = await demoUser.api.get('/posts');
  const page = await openApp(demoUser);
  await navigateTo(page, 'Timeline');
  await captureScreen(page, 'timeline');

  await page.getByRole('button', {name: '写真を大きく表示'}).first().click();
  await captureScreen(page, 'photo-viewer');
  const author = await createUser({nickname: 'あ'.repeat(20), club_id: 11});
  const longPost = await author.api.post('/posts', {
    body: '長い投稿です。'.repeat(40),
    club_id: 7,
  });
  await pressButton(page, '閉じる');
  await expect(page.getByRole('button', {name: '新しい投稿'})).toBeVisible();
  await captureScreen(page, 'timeline-new-posts');

  await navigateTo(page, 'PostDetail', {postId: posts[4].id});
  await captureScreen(page, 'post-comments');
  await captureScreen(page, 'post-comments-end', {isScrolledToEnd: true});
  await pressButton(page, '投稿を削除');
  await captureScreen(page, 'post-delete');
  await pressButton(page, 'キャンセル');
  await navigateTo(page, 'PostDetail', {postId: longPost.id});
  await captureScreen(page, 'post-longest');
  await captureScreen(page, 'post-no-comments', {isScrolledToEnd: true});
  await navigateTo(page, 'PostDetail', {postId: author.user_id});
  await captureScreen(page, 'post-unavailable');

  await executeSql(
    server.databaseUrl,
    'UPDATE posts SET hidden = true WHERE club_id = 2',
  );
  await navigateTo(page, 'Timeline');
  await page.getByRole('radio', {name: '阪神'}).click();
  await captureScreen(page, 'timeline-empty');

  await pressButton(page, '投稿する');
  await captureScreen(page, 'composer');
  await page
    .getByRole('textbox', {name: '本文'})
    .fill('今日は甲子園！ライトスタンドから声を届けます');
  await page.route('**/photos', route => route.abort());
  await pickPhoto(page.getByRole('button', {name: '写真を追加'}), SCENE_PATH);
  await page.getByTestId('toast').click();
  await captureScreen(page, 'composer-upload-failed');
  await page.unrouteAll();
  await pressButton(page, 'もう一度試す');
  await expect(page.getByRole('button', {name: '投稿する'})).toBeEnabled();
  await captureScreen(page, 'composer-photo');

  await pressButton(page, '写真を取り消す');
  await submitWithLostResponse(page, '投稿する', '**/posts');
  await captureScreen(page, 'composer-failed');
  await page.getByRole('textbox', {name: '本文'}).fill('今日は甲子園！');
  await pressButton(page, '投稿する');
  await captureScreen(page, 'composer-conflict');
});
