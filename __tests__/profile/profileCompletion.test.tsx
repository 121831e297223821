import {screen} from '@testing-library/react-native';
import {AccountScreen} from '../../src/screens/account/AccountScreen';
import {createMe, renderScreen} from '../support';

const PHOTO = {id: 'photo-1', url: '/photos/1', thumbnail_url: '/photos/1s'};

function renderAccount(profileFields: object): void {
  const me = createMe();
  renderScreen(AccountScreen, {
    me: {...me, profile: {...me.profile!, ...profileFields}},
  });
}

it('lists only the missing parts of the profile', () => {
  renderAccount({photos: [PHOTO], bio: '', favourite_player: ''});

  expect(screen.getByText('60%')).toBeOnTheScreen();
  expect(screen.getByText('自己紹介を書く')).toBeOnTheScreen();
  expect(screen.queryByText('写真を追加')).toBeNull();
});

it('is absent for a complete profile', () => {
  renderAccount({
    photos: [PHOTO],
    bio: 'よろしく',
    favourite_player: '背番号5',
  });

  expect(screen.queryByText('プロフィール充実度')).toBeNull();
});
