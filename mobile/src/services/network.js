import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a Google address, and the server may be on an intranet.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  // isConnected is null until the first reading.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
