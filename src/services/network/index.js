import NetInfo from '@react-native-community/netinfo';

/** Tells the listener whether there is a network, now and at each change. Returns a function that stops it. */
export const watchNetwork = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
