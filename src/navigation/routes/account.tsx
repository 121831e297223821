import {PendingScreen} from '../PendingScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Account: undefined;
      EditProfile: undefined;
      ChangePassword: undefined;
      ProfileSetup: undefined;
    }
  }
}

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Account" component={PendingScreen} />
    <Stack.Screen name="EditProfile" component={PendingScreen} />
    <Stack.Screen name="ChangePassword" component={PendingScreen} />
  </Stack.Group>
);

export const profileSetupScreen = (
  <Stack.Screen name="ProfileSetup" component={PendingScreen} />
);
