import { useNetInfo } from '@react-native-community/netinfo';
import { createContext, use } from 'react';

const Online = createContext(true);

export function OnlineProvider({ children }) {
  return <Online value={useNetInfo().isConnected !== false}>{children}</Online>;
}

export const useOnline = () => use(Online);
