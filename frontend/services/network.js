import NetInfo from '@react-native-community/netinfo';

// The default reachability check requests a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls listener when the phone gains a connection. Returns the unsubscribe function. */
  onConnect: (listener) => NetInfo.addEventListener(({ isConnected }) => isConnected && listener()),
};
