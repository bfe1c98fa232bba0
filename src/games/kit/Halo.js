import { StyleSheet } from 'react-native';
import { kitTints } from '../../theme/games.js';
import { useBoard } from './boardContext.js';
import { Loop } from './motion.js';
import { At, Box } from './scenery.js';

export function Halo({ w, h, x = w / 2, y = h / 2, radius = 18, strong }) {
  const { unit } = useBoard();
  const ring = { borderRadius: radius * unit, borderWidth: (strong ? 5 : 3) * unit };
  return (
    <At x={x} y={y} w={w} h={h}>
      <Loop from={{ scale: strong ? 1.04 : 0.94 }} to={{ scale: strong ? 1.16 : 1, opacity: 0.6 }} ms={520}>
        <Box w={w} h={h} style={[styles.halo, ring]} />
      </Loop>
    </At>
  );
}

const styles = StyleSheet.create({ halo: { borderColor: kitTints.halo, backgroundColor: kitTints.haloFill } });
