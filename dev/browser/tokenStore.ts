import type { TokenStore } from '../../src/services/device';

const KEY = 'token';

export const tokenStore: TokenStore = {
  read: () => Promise.resolve(sessionStorage.getItem(KEY)),
  write: (token) => Promise.resolve(sessionStorage.setItem(KEY, token)),
  clear: () => Promise.resolve(sessionStorage.removeItem(KEY)),
};
