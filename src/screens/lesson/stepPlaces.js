import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Hills } from '../../components/Hills';
import { Scatter } from '../../components/Scatter';
import { colors, outline } from '../../theme';

const GRAIN = 'M0 14H100M0 36H100M0 58H100M0 80H100M22 0V14M71 14V36M12 36V58M86 58V80M34 80V100';

function Boards({ top, color, grain }) {
  return (
    <View style={[styles.boards, { top, backgroundColor: color }]}>
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d={GRAIN} stroke={grain} strokeOpacity={0.35} strokeWidth={0.5} />
      </Svg>
    </View>
  );
}

const TREES = [
  { name: 'evergreen-tree', size: 60, top: '56%', left: '-2%' },
  { name: 'evergreen-tree', size: 52, top: '72%', right: '-1%' },
];

/** Each step happens somewhere, so a child who cannot read the header still knows which it is. Games bring their own. */
export const STEP_PLACES = {
  recognise: { color: colors.mist, backdrop: <Hills top="52%" color={colors.meadow} /> },
  read: { color: colors.lilac, backdrop: <Boards top="40%" color={colors.sand} grain={colors.wood} /> },
  write: { color: colors.cream, backdrop: <Boards top="20%" color={colors.wood} grain={colors.soil} /> },
  test: {
    color: colors.apricot,
    backdrop: (
      <>
        <Hills top="52%" color={colors.grass} />
        <Scatter pictures={TREES} />
      </>
    ),
  },
};

const styles = StyleSheet.create({
  boards: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: outline.borderWidth,
    borderColor: colors.ink,
  },
});
