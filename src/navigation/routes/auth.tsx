import {CodeRequestScreen} from '../../screens/auth/CodeRequestScreen';
import {CodeSignInScreen} from '../../screens/auth/CodeSignInScreen';
import {PasswordResetScreen} from '../../screens/auth/PasswordResetScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {SignUpScreen} from '../../screens/auth/SignUpScreen';
import {WelcomeScreen} from '../../screens/auth/WelcomeScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Welcome: undefined;
      SignIn: {email: string} | undefined;
      CodeRequest: {
        nextRoute: 'SignUp' | 'CodeSignIn' | 'PasswordReset';
        email?: string;
      };
      SignUp: {email: string};
      CodeSignIn: {email: string};
      PasswordReset: {email: string};
    }
  }
}

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CodeRequest" component={CodeRequestScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
    <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
  </Stack.Group>
);
