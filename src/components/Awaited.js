import { useEffect, useState } from 'react';
import { View } from 'react-native';

const LEAST_WAIT_MS = 500;

/** For a button that each page has in the same place: it stays away until any hammering there has stopped. */
export function Awaited({ wait = LEAST_WAIT_MS, style, children }) {
  const [offered, setOffered] = useState(false);
  const [knocks, setKnocks] = useState(0);
  const knock = () => setKnocks(knocks + 1);
  useEffect(() => {
    const timer = setTimeout(setOffered, wait, true);
    return () => clearTimeout(timer);
  }, [knocks, wait]);

  return (
    <View testID="awaited-button" onStartShouldSetResponder={() => !offered} onResponderGrant={knock} style={style}>
      {offered && children}
    </View>
  );
}
