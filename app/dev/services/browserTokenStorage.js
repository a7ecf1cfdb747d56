const TOKEN_KEY = 'sessionToken';

/** Browsers have no keychain, so the preview keeps the token in localStorage. */
export const browserTokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
