import type {ReactElement} from 'react';
import {useLanguageSync} from '../hooks/session/useLanguageSync';
import {useMe} from '../hooks/session/useMe';
import {SessionLoadingScreen} from '../screens/common/SessionLoadingScreen';
import {useSessionStore} from '../store/session';
import {getUserArea, type Area} from './area';
import {useDeferredLink} from './linking';
import {LiveConnection} from './LiveConnection';
import {accountScreens, profileSetupScreen} from './routes/account';
import {authScreens} from './routes/auth';
import {chatScreens} from './routes/chat';
import {discoveryScreens} from './routes/discovery';
import {gamesScreens} from './routes/games';
import {legalScreen} from './routes/legal';
import {likesScreens} from './routes/likes';
import {membershipScreens} from './routes/membership';
import {recruitmentsScreens} from './routes/recruitments';
import {
  deleteAccountScreen,
  safetyScreens,
  suspendedScreen,
} from './routes/safety';
import {timelineScreens} from './routes/timeline';
import {walletScreens} from './routes/wallet';
import {Stack} from './Stack';
import {TabNavigator} from './TabNavigator';

const SCREENS_BY_AREA: Record<Area, ReactElement> = {
  auth: authScreens,
  profileSetup: (
    <>
      {profileSetupScreen}
      {deleteAccountScreen}
    </>
  ),
  suspended: (
    <>
      {suspendedScreen}
      {deleteAccountScreen}
    </>
  ),
  signedIn: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {accountScreens}
      {chatScreens}
      {discoveryScreens}
      {gamesScreens}
      {likesScreens}
      {membershipScreens}
      {recruitmentsScreens}
      {safetyScreens}
      {timelineScreens}
      {walletScreens}
      {deleteAccountScreen}
    </>
  ),
};

export function RootNavigator(): ReactElement {
  const hasSession = useSessionStore(state => state.session !== null);
  const {data: userArea} = useMe(getUserArea);
  const area = hasSession ? userArea : 'auth';
  useLanguageSync(area === 'signedIn');
  useDeferredLink(area === 'signedIn');

  if (area === undefined) {
    return <SessionLoadingScreen />;
  }
  return (
    <>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {/* The key removes a route that two areas share when the area changes. */}
        <Stack.Group navigationKey={area}>
          {SCREENS_BY_AREA[area]}
          {legalScreen}
        </Stack.Group>
      </Stack.Navigator>
      {area === 'signedIn' && <LiveConnection />}
    </>
  );
}
