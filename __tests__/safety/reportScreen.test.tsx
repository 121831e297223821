import {screen, userEvent} from '@testing-library/react-native';
import {ReportScreen} from '../../src/screens/safety/ReportScreen';
import {createErrorResponse, mockApi, renderScreen} from '../support';

const SUBJECT = {
  targetType: 'post',
  targetId: 'post-1',
  userId: 'user-2',
  nickname: 'なつき',
};

function pressSubmit() {
  return userEvent.press(screen.getByRole('button', {name: '通報する'}));
}

it('sends nothing until a reason is chosen', async () => {
  const requests = mockApi({});
  renderScreen(ReportScreen, {params: {subject: SUBJECT}});

  await pressSubmit();

  expect(
    await screen.findByText('通報の理由を選んでください'),
  ).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it('keeps the note and names the next step when the target is gone', async () => {
  const requests = mockApi({
    'POST /reports': () => createErrorResponse(404, {code: 'not_found'}),
  });
  renderScreen(ReportScreen, {params: {subject: SUBJECT}});
  await userEvent.press(screen.getByRole('radio', {name: '嫌がらせ'}));
  await userEvent.paste(
    screen.getByLabelText('くわしい状況（任意）'),
    '悪口です',
  );

  await pressSubmit();

  expect(await screen.findByText(/終了したトークの通報/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('悪口です')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({
    target_type: 'post',
    target_id: 'post-1',
    reason: 'harassment',
    note: '悪口です',
    should_block: false,
  });
});

it('does not offer to block a user who is already blocked', () => {
  mockApi({});
  renderScreen(ReportScreen, {params: {subject: SUBJECT, isBlocked: true}});

  expect(screen.queryByRole('checkbox')).toBeNull();
});
