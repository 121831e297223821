import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Games: {section?: 'schedule' | 'recruitments'} | undefined;
  Timeline: undefined;
  Likes: {section?: 'received' | 'sent'} | undefined;
  Chats: undefined;
};

declare global {
  namespace ReactNavigation {
    // Each file in src/navigation/routes adds its routes to this interface, so
    // screens get typed navigation without importing the navigators.
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabParamList> | undefined;
    }
  }
}

export type StackParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

/** The `route` and `navigation` props of the stack screen `Name`. */
export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;
