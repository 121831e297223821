import {PendingScreen} from '../PendingScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      SafetyMenu: {
        targetType: 'user' | 'post' | 'comment' | 'message' | 'recruitment';
        targetId: string;
        userId: string;
        nickname: string;
      };
      Suspended: undefined;
      DeleteAccount: undefined;
    }
  }
}

export const safetyScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={PendingScreen} />
    <Stack.Screen
      name="SafetyMenu"
      component={PendingScreen}
      options={{presentation: 'transparentModal', animation: 'none'}}
    />
  </Stack.Group>
);

/** The first screen of a suspended user. */
export const suspendedScreen = (
  <Stack.Screen name="Suspended" component={PendingScreen} />
);

/** Reachable with a suspended account and without a profile too. */
export const deleteAccountScreen = (
  <Stack.Screen name="DeleteAccount" component={PendingScreen} />
);
