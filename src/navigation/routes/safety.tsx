import type {
  ReportSubject,
  ReportTarget,
} from '../../hooks/safety/submitReport';
import {BlockedUsersScreen} from '../../screens/safety/BlockedUsersScreen';
import {EndedChatsScreen} from '../../screens/safety/EndedChatsScreen';
import {ReportScreen} from '../../screens/safety/ReportScreen';
import {SafetyMenuScreen} from '../../screens/safety/SafetyMenuScreen';
import {SuspendedScreen} from '../../screens/safety/SuspendedScreen';
import {DeleteAccountScreen} from '../../screens/settings/DeleteAccountScreen';
import {NotificationSettingsScreen} from '../../screens/settings/NotificationSettingsScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      NotificationSettings: undefined;
      BlockedUsers: undefined;
      EndedChats: undefined;
      SafetyMenu: ReportTarget;
      Report: {subject: ReportSubject; isBlocked?: boolean};
      Suspended: undefined;
      DeleteAccount: undefined;
    }
  }
}

export const safetyScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="EndedChats" component={EndedChatsScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen
      name="SafetyMenu"
      component={SafetyMenuScreen}
      options={{
        presentation: 'transparentModal',
        animation: 'none',
        contentStyle: {backgroundColor: 'transparent'},
      }}
    />
  </Stack.Group>
);

/** The first screen of a suspended user. */
export const suspendedScreen = (
  <Stack.Screen name="Suspended" component={SuspendedScreen} />
);

/** Reachable with a suspended account and without a profile too. */
export const deleteAccountScreen = (
  <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
);
