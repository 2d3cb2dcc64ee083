import { createApi } from '../../api/createApi';
import { pickFields } from '../../utils/pickFields';

/**
 * The actions that begin or end a sign-in.
 * @param {import('../../adapters/createDeviceAdapters').Adapters} adapters
 * @param {import('../accountManager').AccountManager} accounts
 * @returns {Record<string, (input?: object) => Promise<void>>}
 */
export function createAuthActions({ apiUrl, httpAdapter }, accounts) {
  // It has no token and no handler for 401, which here only means wrong credentials.
  const anonymousApi = createApi({ apiUrl, httpAdapter });

  /** If the request fails, the user is signed in and asked to accept the disclaimer again. */
  function acceptDisclaimer({ token, user }) {
    return createApi({ apiUrl, httpAdapter, token })
      .acceptDisclaimer()
      .catch(() => user);
  }

  function createSignInAction(sendCredentials, fields, isNewAccount = false) {
    return async (input) => {
      const signIn = await sendCredentials(pickFields(input, fields));
      const isAcceptanceNew = input.isDisclaimerAccepted && !signIn.user.disclaimerAcceptedAt;
      const user = isAcceptanceNew ? await acceptDisclaimer(signIn) : signIn.user;
      await accounts.completeSignIn({ token: signIn.token, user, isNewAccount });
    };
  }

  async function deleteAccount() {
    const account = accounts.getAccount();
    const api = createApi({ apiUrl, httpAdapter, token: account.token });
    try {
      await api.deleteUser();
    } catch (error) {
      if (error.status === 401) await accounts.expireSignIn(account);
      // A deletion whose response was lost, or replaced by a proxy's 5xx, has revoked the token.
      const isOutcomeUnknown = error.status === null || error.status >= 500;
      const userError = isOutcomeUnknown && (await api.getUser().catch((cause) => cause));
      if (userError?.status !== 401) throw error;
    }
    await accounts.wipeAccount(account);
  }

  return {
    register: createSignInAction(anonymousApi.register, ['email', 'password'], true),
    signIn: createSignInAction(anonymousApi.signIn, ['email', 'password']),
    signInWithPlatform: createSignInAction(anonymousApi.signInWithPlatform, [
      'provider',
      'idToken',
    ]),
    recoverAccount: createSignInAction(anonymousApi.recoverAccount, [
      'email',
      'recoveryCode',
      'newPassword',
    ]),
    signOut: async () => accounts.signOut(accounts.getAccount()),
    deleteAccount,
  };
}
