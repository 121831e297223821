import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {ProfileSetupScreen} from '../../src/screens/profile/ProfileSetupScreen';
import {useProfileDraftStore} from '../../src/store/profileDraft';
import {createMe, renderScreen} from '../support';

it('stays on the first step and marks each missing answer', async () => {
  renderScreen(ProfileSetupScreen, {me: createMe({profile: null})});

  fireEvent.press(screen.getByRole('button', {name: '次へ'}));

  expect(await screen.findAllByRole('alert')).toHaveLength(4);
  expect(screen.getByText('1 / 4')).toBeOnTheScreen();
});

it('returns to the previous step on Android back', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  useProfileDraftStore.setState({
    nickname: 'みお',
    gender: 'female',
    birth_year: 1999,
    prefecture_code: 28,
  });
  renderScreen(ProfileSetupScreen, {me: createMe({profile: null})});
  fireEvent.press(screen.getByRole('button', {name: '次へ'}));
  await screen.findByText('2 / 4');

  const [, handleBackPress] = addListener.mock.lastCall;
  expect(await act(async () => handleBackPress())).toBe(true);

  expect(screen.getByDisplayValue('みお')).toBeOnTheScreen();
});
