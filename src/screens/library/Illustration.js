import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../components/Picture';
import { colors } from '../../theme';

/** A scene's layers, which are placed by their feet in hundredths of the square. */
export const Illustration = memo(function Illustration({ layers, side, style }) {
  const unit = side / 100;
  return (
    <View testID="illustration" style={[styles.scene, { width: side, height: side }, style]}>
      {layers.map(([name, x, y, size, flipped, degrees = 0], index) => (
        <Picture
          key={index}
          name={name}
          size={size * unit}
          style={{
            position: 'absolute',
            left: (x - size / 2) * unit,
            top: (y - size) * unit,
            transform: [{ rotate: `${degrees}deg` }, { scaleX: flipped ? -1 : 1 }],
          }}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ scene: { overflow: 'hidden', backgroundColor: colors.mist } });
