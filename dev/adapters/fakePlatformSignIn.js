import { create as createAxios } from 'axios';
import { Platform } from 'react-native';

import { Button } from '../../src/components/Button';

const [PROVIDER, PROVIDER_NAME] =
  Platform.OS === 'android' ? ['google', 'Google'] : ['apple', 'Apple'];

function ProviderButton({ onPress }) {
  return <Button variant="secondary" label={`Continue with ${PROVIDER_NAME}`} onPress={onPress} />;
}

/**
 * Signs in with an ID token from the dev server's identity provider.
 * @param {string} apiUrl
 * @returns {import('../../src/adapters/platformSignIn').PlatformSignIn}
 */
export function createFakePlatformSignIn(apiUrl) {
  const axios = createAxios({ baseURL: apiUrl });
  return {
    provider: PROVIDER,
    Button: ProviderButton,
    async requestIdToken() {
      const identity = { provider: PROVIDER, email: `${PROVIDER}-user@example.com` };
      const { data } = await axios.post('/dev/id-token', identity);
      return data.idToken;
    },
  };
}
