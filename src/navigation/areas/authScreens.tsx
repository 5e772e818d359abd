import { ConfirmCodeScreen } from '@/screens/Auth/ConfirmCodeScreen';
import { NewCredentialsScreen } from '@/screens/Auth/NewCredentialsScreen';
import { SignInScreen } from '@/screens/Auth/SignInScreen';
import { WelcomeScreen } from '@/screens/Auth/WelcomeScreen';
import type { CodePurpose, Credentials } from '@/store/api/generated';

import { Stack } from '../Stack';

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  NewCredentials: { purpose: CodePurpose; email: string };
  ConfirmCode: { purpose: CodePurpose; credentials: Credentials };
};

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="NewCredentials" component={NewCredentialsScreen} />
    <Stack.Screen name="ConfirmCode" component={ConfirmCodeScreen} />
  </Stack.Group>
);
