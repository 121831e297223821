import {showToast} from '../../src/components/showToast';
import {presentFrame} from '../../src/navigation/inAppNotifications';
import {navigationRef} from '../../src/navigation/navigationRef';

jest.mock('../../src/components/showToast');
jest.mock('../../src/navigation/navigationRef', () => ({
  navigationRef: {
    navigate: jest.fn(),
    getCurrentRoute: () => ({name: 'EditProfile'}),
    getRootState: () => ({routes: [{name: 'Tabs'}, {name: 'EditProfile'}]}),
  },
}));

function presentNotification(type: string) {
  presentFrame({
    type: 'notification',
    notification_type: type,
    actor_id: null,
    target_id: 'target-1',
  });
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['like', 'UserDetail', 'userId'],
  ['new_friend', 'NewFriend', 'userId'],
  ['application', 'RecruitmentDetail', 'recruitmentId'],
  ['acceptance', 'RecruitmentDetail', 'recruitmentId'],
  ['comment', 'PostDetail', 'postId'],
  ['postponed_game', 'Game', 'fixtureId'],
])(
  'shows %s over a form as a toast that opens %s',
  (type, route, parameter) => {
    presentNotification(type);
    expect(navigationRef.navigate).not.toHaveBeenCalled();

    showToast.mock.calls[0][0].onPress();

    expect(navigationRef.navigate).toHaveBeenCalledWith(route, {
      [parameter]: 'target-1',
    });
  },
);

it('ignores a notification type that this build does not have', () => {
  presentNotification('ticket_scanned');

  expect(showToast).not.toHaveBeenCalled();
});
