import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Grid } from '../../components/Grid';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { Pinyin } from '../../components/Pinyin';
import { Tap } from '../../components/Tap';
import { topics, units } from '../../course';
import { colors, spacing } from '../../theme';
import { unitTitle } from '../learn/lessonTitle';

const MARGIN = 6;
const GROUPINGS = {
  topic: { field: 'themeTag', sections: () => topics },
  unit: {
    field: 'gradeUnit',
    sections: () => units.map((unit) => ({ id: unit.id, name: unitTitle(unit), picture: 'open-book' })),
  },
};

const TINTS = [colors.blush, colors.cream, colors.lilac, colors.mist, colors.meadow, colors.apricot];
const tintOf = (topicId) => TINTS[topics.findIndex(({ id }) => id === topicId) % TINTS.length];

/** Each section's heading, and then its characters a row at a time. */
function rowsOf(learned, { field, sections }, columns) {
  const groups = new Map(sections().map((section) => [section.id, [section]]));
  for (const character of learned) {
    const group = groups.get(character[field]);
    const { cards } = group.at(-1);
    if (cards?.length < columns) cards.push(character);
    else group.push({ id: character.id, cards: [character] });
  }
  return [...groups.values()].filter((group) => group.length > 1).flat();
}

export function CharacterBook({ learned, by, width, columns, showPinyin }) {
  const navigation = useNavigation();
  const rows = useMemo(() => rowsOf(learned, GROUPINGS[by], columns), [learned, by, columns]);

  // Keyed by column, so that a recycled row keeps its cards.
  const renderCard = ({ id, glyph, pinyin, picture, themeTag }, column) => (
    <Tap
      key={column}
      testID={`card-${id}`}
      label={glyph}
      color={tintOf(themeTag)}
      onPress={() => navigation.navigate('CharacterCard', { characterId: id })}
      style={[styles.card, { width: width / columns - 2 * MARGIN }]}
    >
      {showPinyin && (
        <Pinyin size={14} color={colors.muted}>
          {pinyin}
        </Pinyin>
      )}
      <Glyph glyph={glyph} size={44} />
      {!showPinyin && picture && <Picture name={picture} size={30} style={styles.reminder} />}
    </Tap>
  );

  const renderRow = ({ item: { cards, name, picture } }) =>
    cards ? (
      <View style={styles.row}>{cards.map(renderCard)}</View>
    ) : (
      <View style={styles.heading}>
        <Picture name={picture} size={32} />
        <Label role="heading">{name}</Label>
      </View>
    );

  return (
    <Grid
      key={by}
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ id }) => id}
      getItemType={({ cards }) => (cards ? 'cards' : 'heading')}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  card: { height: 84, margin: MARGIN },
  reminder: { position: 'absolute', top: -MARGIN, right: -MARGIN },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
  },
});
