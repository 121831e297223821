import type {LinkingOptions} from '@react-navigation/native';
import type {StackParamList} from '../utils/navigation';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['tonaseki://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: '',
      ChatRoom: 'chat/:conversationId',
      UserDetail: 'user/:userId',
      PostDetail: 'post/:postId',
      Game: 'game/:fixtureId',
      RecruitmentDetail: 'recruitment/:recruitmentId',
    },
  },
};
