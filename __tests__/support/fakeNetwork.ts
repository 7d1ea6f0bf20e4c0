import type { Reach } from '../../src/services/connection';

const listeners = new Set<(state: object) => void>();

export const network = {
  reach: 'online' as Reach,
  /** Changes the connection and tells the app, as the system would. */
  change(reach: Reach) {
    network.reach = reach;
    listeners.forEach((listener) => listener(netInfoState()));
  },
};

const netInfoState = () => ({
  isConnected: network.reach !== 'offline',
  isInternetReachable: network.reach === 'online',
});

export const netInfo = {
  configure: jest.fn(),
  refresh: async () => network.change(network.reach),
  addEventListener(listener: (state: object) => void) {
    listeners.add(listener);
    listener(netInfoState());
    return () => listeners.delete(listener);
  },
};
