const TOKEN_KEY = 'fadeline.token';

/** Stands in for the keychain in a browser. */
export const browserTokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
