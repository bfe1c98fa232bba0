import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { mediaStore } from '../../services/media';
import { useLoaded } from '../useLoaded';
import { POSTER } from './view';

/** The unturned island as a picture, exactly where the 3D one is drawn. */
export function FlatIsland({ posterKey, frame: { x, y, unit } }) {
  const { value: uri } = useLoaded(() => mediaStore.getUrl(posterKey), posterKey);
  const size = { width: POSTER.width * unit, height: POSTER.height * unit };
  return (
    <View aria-hidden style={[styles.poster, { left: x + POSTER.left * unit, top: y - POSTER.top * unit }]}>
      {uri && <Image source={{ uri }} alt="" accessibilityLabel="" style={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ poster: { position: 'absolute', pointerEvents: 'none' } });
