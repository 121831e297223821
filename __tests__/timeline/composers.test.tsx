import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {i18n} from '../../src/i18n';
import * as authorRow from '../../src/screens/timeline/components/AuthorRow';
import {PostComposerScreen} from '../../src/screens/timeline/PostComposerScreen';
import {PostDetailScreen} from '../../src/screens/timeline/PostDetailScreen';
import {TimelineScreen} from '../../src/screens/timeline/TimelineScreen';
import {usePostDraftStore} from '../../src/store/timeline';
import {createErrorResponse, mockApi, renderScreen} from '../support';

const author = {
  user_id: 'user-2',
  nickname: 'あかり',
  club_id: 4,
  thumbnail_url: null,
};
const post = {
  id: 'post-1',
  author,
  club_id: 4,
  body: '今季初現地',
  photo: null,
  comment_count: 1,
  created_at: '2027-01-10T09:00:00Z',
};
const comment = {
  id: 'comment-1',
  post_id: post.id,
  author,
  body: 'いいですね',
  created_at: post.created_at,
};
const THREAD_ROUTES = {
  'GET /posts/post-1': () => post,
  'GET /posts/post-1/comments': () => ({items: [comment], next_cursor: null}),
};

async function renderThread() {
  renderScreen(PostDetailScreen, {params: {postId: post.id}});
  await screen.findByText(comment.body);
  return screen.getByLabelText('コメントを書く');
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
}

beforeAll(() => i18n.changeLanguage('ja'));

describe('render counts', () => {
  // Every post and comment row renders one AuthorRow.
  const renderRow = jest.spyOn(authorRow, 'AuthorRow');

  function expectTypingToRenderNoRow(label: string) {
    expect(renderRow).toHaveBeenCalled();
    renderRow.mockClear();

    for (const text of ['あ', 'あり', 'ありがとう']) {
      fireEvent.changeText(screen.getByLabelText(label), text);
    }

    expect(screen.getByDisplayValue('ありがとう')).toBeTruthy();
    expect(renderRow).not.toHaveBeenCalled();
  }

  it('typing a comment renders no comment row', async () => {
    mockApi(THREAD_ROUTES);
    await renderThread();

    expectTypingToRenderNoRow('コメントを書く');
  });

  it('typing a post renders no row of the feed beneath it', async () => {
    mockApi({'GET /posts': () => ({items: [post], next_cursor: null})});
    renderScreen(props => (
      <>
        <TimelineScreen />
        <PostComposerScreen {...props} />
      </>
    ));
    await screen.findByText(post.body);

    expectTypingToRenderNoRow('本文');
  });
});

describe('comment composer', () => {
  it('keeps the text and says when to retry after a rate limit', async () => {
    mockApi({
      ...THREAD_ROUTES,
      'POST /posts/post-1/comments': () =>
        createErrorResponse(429, {
          code: 'rate_limited',
          retry_after_seconds: 3,
        }),
    });
    fireEvent.changeText(await renderThread(), 'ありがとう');

    pressButton('送信');

    await screen.findByText(/3秒後にもう一度/);
    expect(screen.getByDisplayValue('ありがとう')).toBeTruthy();
  });

  it('reuses client_id until a response arrives, even after an edit', async () => {
    const requests = mockApi({
      ...THREAD_ROUTES,
      'POST /posts/post-1/comments': () =>
        createErrorResponse(503, {code: 'service_unavailable'}),
    });
    const getClientIds = () =>
      requests
        .filter(({route}) => route.startsWith('POST'))
        .map(({body}) => body.client_id);
    const field = await renderThread();

    for (const [index, text] of ['はい', 'はい', 'いいえ'].entries()) {
      fireEvent.changeText(field, text);
      pressButton('送信');
      await waitFor(() => expect(getClientIds()).toHaveLength(index + 1));
      await screen.findByRole('button', {name: '送信', disabled: false});
    }

    const [originalId, retryId, editedId] = getClientIds();
    expect(retryId).toBe(originalId);
    expect(editedId).toBe(originalId);
  });
});

describe('post composer', () => {
  const EDITED_BODY = '今季初現地です';
  const CONFLICT_TITLE = '編集前の内容がすでに公開されています';

  /** Renders a stored draft whose earlier attempt, `client-1`, got no response. */
  function renderRetriedDraft(getEarlierResponse: () => unknown) {
    const requests = mockApi({
      'POST /posts': ({body}) =>
        body.client_id === 'client-1'
          ? getEarlierResponse()
          : {...post, id: 'post-2', body: body.body},
      'DELETE /posts/post-1': () => new Response(null, {status: 204}),
    });
    usePostDraftStore.setState({
      body: EDITED_BODY,
      clubId: post.club_id,
      submissionKey: {clientId: 'client-1'},
    });
    renderScreen(PostComposerScreen);
    pressButton('投稿する');
    return () => requests.map(({route}) => route);
  }

  it('keeps the edit and the earlier post until the user decides', async () => {
    const listRoutes = renderRetriedDraft(() => post);

    await screen.findByText(CONFLICT_TITLE);

    expect(usePostDraftStore.getState()).toMatchObject({
      body: EDITED_BODY,
      submissionKey: {clientId: 'client-1'},
    });
    expect(listRoutes()).toEqual(['POST /posts']);
  });

  it('deletes the earlier post after its replacement is stored', async () => {
    const listRoutes = renderRetriedDraft(() => post);
    await screen.findByText(CONFLICT_TITLE);

    pressButton('編集後の内容に置き換える');

    await waitFor(() => expect(usePostDraftStore.getState().body).toBe(''));
    expect(listRoutes()).toEqual([
      'POST /posts',
      'POST /posts',
      'DELETE /posts/post-1',
    ]);
  });

  it('posts with a new client_id when the earlier post was deleted', async () => {
    const listRoutes = renderRetriedDraft(() =>
      createErrorResponse(404, {code: 'not_found'}),
    );

    await waitFor(() => expect(usePostDraftStore.getState().body).toBe(''));
    expect(listRoutes()).toEqual(['POST /posts', 'POST /posts']);
  });

  it.each([
    [
      '281 characters',
      'あ'.repeat(281),
      i18n.t('errors.field.too_long', {lng: 'ja'}),
    ],
    ['blank text', ' \n', i18n.t('errors.field.required', {lng: 'ja'})],
  ])(
    'shows a field error for %s and sends nothing',
    async (_, text, expectedMessage) => {
      const requests = mockApi({});
      renderScreen(PostComposerScreen);
      fireEvent.changeText(screen.getByLabelText('本文'), text);

      pressButton('投稿する');

      await screen.findByText(expectedMessage);
      expect(screen.getByLabelText('本文').props.value).toBe(text);
      expect(requests).toEqual([]);
    },
  );
});
