import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { pictureKey } from '../course/keys';
import { mediaStore } from '../services/media';
import { useLoaded } from './useLoaded';

/** Decorative by itself: the control that holds a picture carries the label. */
export const Picture = memo(function Picture({ name, size = 48, style }) {
  const { value: uri } = useLoaded(() => mediaStore.getUrl(pictureKey(name)), name);
  const square = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.untouchable, square, style]}>
      {uri && <Image source={{ uri }} alt="" accessibilityLabel="" contentFit="contain" style={square} />}
    </View>
  );
});

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
