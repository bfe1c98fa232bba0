import { createContext, use, useEffect, useState } from 'react';
import { watchNetwork } from '../services/network';

const Online = createContext(true);

export function OnlineProvider({ children }) {
  const [online, setOnline] = useState(true);
  useEffect(() => watchNetwork(setOnline), []);
  return <Online value={online}>{children}</Online>;
}

export const useOnline = () => use(Online);
