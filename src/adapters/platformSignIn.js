import {
  GoogleSignin,
  GoogleSigninButton,
  isSuccessResponse,
} from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { radius } from '../theme';

/**
 * @typedef {object} PlatformSignIn
 * @property {'apple' | 'google'} provider
 * @property {import('react').ComponentType<{scheme: 'dark' | 'light', onPress: () => void,
 *   style: import('react-native').ViewStyle}>} Button The vendor's own button.
 * @property {() => Promise<string | null>} requestIdToken Null when the user cancels.
 */

function AppleButton({ scheme, onPress, style }) {
  const { BLACK, WHITE } = AppleAuthentication.AppleAuthenticationButtonStyle;
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={radius.control}
      onPress={onPress}
      style={style}
    />
  );
}

async function requestAppleIdToken() {
  try {
    const requestedScopes = [AppleAuthentication.AppleAuthenticationScope.EMAIL];
    const { identityToken } = await AppleAuthentication.signInAsync({ requestedScopes });
    return identityToken;
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

function GoogleButton({ onPress, style }) {
  const { Color, Size } = GoogleSigninButton;
  return (
    <GoogleSigninButton size={Size.Wide} color={Color.Light} onPress={onPress} style={style} />
  );
}

async function requestGoogleIdToken() {
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Otherwise Google reuses the previous account without showing its account picker.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  return isSuccessResponse(response) ? response.data.idToken : null;
}

/** @returns {PlatformSignIn | null} Null when this build does not configure the platform's provider. */
export function createPlatformSignIn() {
  const { isAppleSignInEnabled, googleWebClientId } = Constants.expoConfig.extra;
  if (Platform.OS === 'ios' && isAppleSignInEnabled) {
    return { provider: 'apple', Button: AppleButton, requestIdToken: requestAppleIdToken };
  }
  if (Platform.OS === 'android' && googleWebClientId) {
    GoogleSignin.configure({ webClientId: googleWebClientId });
    return { provider: 'google', Button: GoogleButton, requestIdToken: requestGoogleIdToken };
  }
  return null;
}
