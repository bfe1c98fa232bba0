import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, outline } from '../theme';
import { Meadow } from './Meadow';
import { useAppWidth } from './useAppWidth';
import { noteTouch } from './useStillness';

/** In a wide window the app stands in the middle of a meadow. */
export function AppFrame({ children }) {
  const width = useAppWidth();
  const framed = width < useWindowDimensions().width;
  return (
    <View style={styles.desk} onTouchStart={noteTouch} onPointerDown={noteTouch}>
      {framed && <Meadow />}
      <View style={[styles.app, framed && [styles.framed, { width }]]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', backgroundColor: colors.mist },
  app: { flex: 1, width: '100%', overflow: 'hidden', backgroundColor: colors.paper },
  framed: { ...outline, borderTopWidth: 0, borderBottomWidth: 0 },
});
