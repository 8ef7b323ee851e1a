import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { commonText } from '@/constants/text/common';

import { CreateAccountScreen } from '../account/createAccount';
import { DeleteAccountScreen } from '../account/deleteAccount';
import { MergeChoiceScreen } from '../account/mergeChoice';
import { ResetPasswordScreen } from '../account/resetPassword';
import { SignInScreen } from '../account/signIn';
import { createNavigationTheme, useAppTheme } from '../config/theme';
import { DisclaimerScreen } from '../disclaimer';
import { HelpScreen } from '../help';
import { IntroScreen } from '../intro';
import { PlaceEditorScreen } from '../placeEditor';
import { PrivacyScreen } from '../privacy';
import { RecordLogScreen } from '../recordLog';
import { ReviewDaysScreen } from '../reviewDays';
import { ShareScreen } from '../share';
import { useSettings } from '../store/selectors';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator() {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { hasCompletedIntro } = useSettings();

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ formatter: () => commonText.appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCompletedIntro ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
            <Stack.Screen name="ReviewDays" component={ReviewDaysScreen} />
            <Stack.Screen name="RecordLog" component={RecordLogScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="Share" component={ShareScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
            <Stack.Screen name="MergeChoice" component={MergeChoiceScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </>
        ) : (
          <Stack.Screen name="Intro" component={IntroScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
