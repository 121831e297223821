import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TabBar} from '../components/TabBar';
import {useMe} from '../hooks/session/useMe';
import type {TabParamList} from '../utils/navigation';
import {ChatsTab} from './routes/chat';
import {HomeTab} from './routes/discovery';
import {GamesTab} from './routes/games';
import {LikesTab} from './routes/likes';
import {TimelineTab} from './routes/timeline';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Home: 'people',
  Games: 'ticket',
  Timeline: 'timeline',
  Likes: 'heart',
  Chats: 'mail',
} as const;

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} icons={TAB_ICONS} />;
}

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  const {data: me} = useMe();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="Home"
        component={HomeTab}
        options={{title: t('common.tabs.home')}}
      />
      <Tabs.Screen
        name="Games"
        component={GamesTab}
        options={{title: t('common.tabs.games')}}
      />
      <Tabs.Screen
        name="Timeline"
        component={TimelineTab}
        options={{title: t('common.tabs.timeline')}}
      />
      <Tabs.Screen
        name="Likes"
        component={LikesTab}
        options={{
          title: t('common.tabs.likes'),
          tabBarBadge: me?.pending_like_count || undefined,
        }}
      />
      <Tabs.Screen
        name="Chats"
        component={ChatsTab}
        options={{
          title: t('common.tabs.chats'),
          tabBarBadge: me?.unread_message_count || undefined,
        }}
      />
    </Tabs.Navigator>
  );
}
