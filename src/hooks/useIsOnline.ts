import { useConnection } from '../services/connection';

/** False with no network, and while the server cannot be reached. */
export const useIsOnline = (): boolean => useConnection(({ reach }) => reach === 'online');
