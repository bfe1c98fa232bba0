import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, outline, sizes } from '../theme';
import { noteTouch } from './useStillness';

const NARROWEST = 360;
const UPRIGHT_RATIO = 0.6;

/** The app is upright: in a wide window it stands in the middle. */
export function AppFrame({ children }) {
  const { width, height } = useWindowDimensions();
  const framed = width > height && width > sizes.column;
  return (
    <View style={styles.desk} onTouchStart={noteTouch} onPointerDown={noteTouch}>
      <View style={[styles.app, framed && [styles.framed, { width: Math.max(NARROWEST, height * UPRIGHT_RATIO) }]]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', backgroundColor: colors.meadow },
  app: { flex: 1, width: '100%', overflow: 'hidden', backgroundColor: colors.paper },
  framed: { ...outline, borderTopWidth: 0, borderBottomWidth: 0 },
});
