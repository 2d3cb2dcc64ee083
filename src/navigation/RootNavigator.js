import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAccount } from '../hooks/useAccount';
import { BeforeAfterScreen } from '../screens/BeforeAfter/BeforeAfterScreen';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePasswordScreen';
import { DisclaimerScreen } from '../screens/Disclaimer/DisclaimerScreen';
import { LedgerScreen } from '../screens/Ledger/LedgerScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { RecoverAccountScreen } from '../screens/RecoverAccount/RecoverAccountScreen';
import { RecoveryCodeScreen } from '../screens/RecoveryCode/RecoveryCodeScreen';
import { SessionScreen } from '../screens/Session/SessionScreen';
import { SessionEditScreen } from '../screens/SessionEdit/SessionEditScreen';
import { TattooDetailScreen } from '../screens/TattooDetail/TattooDetailScreen';
import { TattooFormScreen } from '../screens/TattooForm/TattooFormScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { useTheme } from '../theme';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

const SLIDE_UP = { animation: 'slide_from_bottom', gestureEnabled: false };

const signedOutScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="RecoverAccount" component={RecoverAccountScreen} />
  </>
);

const disclaimerScreen = <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />;

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={MainTabs} />
    <Stack.Screen name="TattooForm" component={TattooFormScreen} />
    <Stack.Screen name="TattooDetail" component={TattooDetailScreen} />
    <Stack.Screen name="Capture" component={CaptureScreen} options={SLIDE_UP} />
    <Stack.Screen name="Session" component={SessionScreen} />
    <Stack.Screen name="SessionEdit" component={SessionEditScreen} />
    <Stack.Screen
      name="BeforeAfter"
      component={BeforeAfterScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="Ledger" component={LedgerScreen} />
    <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
  </>
);

function getScreens({ status, user }) {
  if (status !== 'signedIn') return signedOutScreens;
  return user.disclaimerAcceptedAt ? signedInScreens : disclaimerScreen;
}

function getNavigationTheme({ scheme, colors }) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.page,
      card: colors.card,
      border: colors.cardBorder,
    },
  };
}

/**
 * Switches between the signed-out, disclaimer and signed-in screens.
 * @param {{navigationRef?: import('@react-navigation/native').NavigationContainerRef}} props
 */
export function RootNavigator({ navigationRef }) {
  const account = useAccount();
  const theme = useTheme();
  return (
    <NavigationContainer ref={navigationRef} theme={getNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {getScreens(account)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
