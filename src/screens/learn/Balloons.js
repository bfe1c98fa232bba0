import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Glyph } from '../../components/Glyph';
import { Picture } from '../../components/Picture';
import { Tap } from '../../components/Tap';
import { useHop } from '../../components/useHop';
import { getCharacter } from '../../course';
import { voice } from '../../services/voice';
import { colors, sizes } from '../../theme';

const TINTS = [colors.blush, colors.mustard, colors.water, colors.meadow, colors.lilac, colors.peach];
const HEIGHT_IN_WIDTHS = 1.25;
const LARGEST = 170;

/** The number of rows that lets the balloons be largest. */
function arrange(count, { width, height }) {
  const choices = [1, 2, 3].map((rows) => {
    const perRow = Math.ceil(count / rows);
    return { perRow, size: Math.floor(Math.min(LARGEST, width / perRow, height / rows / HEIGHT_IN_WIDTHS)) };
  });
  return choices.reduce((best, choice) => (choice.size > best.size ? choice : best));
}

function Balloon({ character, size, color }) {
  const { t } = useTranslation('home');
  const [hopping, hop] = useHop(size * 0.15);
  const { glyph, picture } = character;
  const tappable = size >= sizes.childTarget;
  const drawing = (
    <Animated.View style={hopping}>
      <Svg aria-hidden width={size} height={size * HEIGHT_IN_WIDTHS} viewBox="0 0 100 125">
        <Path d="M50 102Q42 110 50 115T48 124" fill="none" stroke={colors.ink} strokeWidth={2} />
        <Path
          d="M50 96L44 104H56L50 96C74 94 94 72 94 47A44 44 0 0 0 6 47C6 72 26 94 50 96Z"
          fill={color}
          stroke={colors.ink}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path d="M16 36Q19 24 29 17" fill="none" stroke={colors.white} strokeWidth={5} strokeLinecap="round" />
      </Svg>
      <Glyph glyph={glyph} size={size * 0.56} style={[styles.glyph, { top: size * 0.15 }]} />
      {tappable && picture && <Picture name={picture} size={size * 0.42} style={styles.picture} />}
    </Animated.View>
  );

  function hear() {
    hop();
    voice.say(character);
  }

  if (!tappable) return drawing;
  return (
    <Tap bare quiet label={t('hearCharacter', { glyph })} onPress={hear}>
      {drawing}
    </Tap>
  );
}

/** A lesson's characters, afloat in `room`. Those that are large enough to tap say themselves. */
export function Balloons({ characterIds, room }) {
  const { perRow, size } = arrange(characterIds.length, room);
  return (
    <View style={[styles.bunch, { width: size * perRow + 1 }]}>
      {characterIds.map((id, index) => (
        <Balloon key={id} character={getCharacter(id)} size={size} color={TINTS[index % TINTS.length]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bunch: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  glyph: { position: 'absolute', left: 0, right: 0 },
  picture: { position: 'absolute', right: '4%', bottom: '6%' },
});
