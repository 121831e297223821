import {AccountScreen} from '../../screens/account/AccountScreen';
import {ChangePasswordScreen} from '../../screens/auth/ChangePasswordScreen';
import {EditProfileScreen} from '../../screens/profile/EditProfileScreen';
import {ProfileSetupScreen} from '../../screens/profile/ProfileSetupScreen';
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
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
  </Stack.Group>
);

export const profileSetupScreen = (
  <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
);
