import {screen} from '@testing-library/react-native';
import {CompactTicket} from '../../src/screens/chat/components/CompactTicket';
import {renderScreen} from '../support';

const GAME = {
  date: '2027-04-17',
  start_time: '14:00:00',
  home_club_id: 2,
  away_club_id: 1,
  venue: '阪神甲子園球場',
};

it.each([
  ['the venue and the start time', 'scheduled', '', '阪神甲子園球場 14:00'],
  ['the meeting note', 'scheduled', '12時半\n駅の改札', '12時半 駅の改札'],
  ['a postponement instead of the note', 'postponed', '駅の改札', '中止・延期'],
])('shows %s', (_, status, meetingNote, expectedText) => {
  renderScreen(() => (
    <CompactTicket
      game={{...GAME, status}}
      meetingNote={meetingNote}
      onPress={jest.fn()}
    />
  ));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
