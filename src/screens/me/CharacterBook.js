import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { Pinyin } from '../../components/Pinyin';
import { Tap } from '../../components/Tap';
import { topics, units } from '../../course';
import { colors, spacing } from '../../theme';
import { unitTitle } from '../learn/lessonTitle';

const GROUPINGS = {
  topic: { field: 'themeTag', sections: () => topics },
  unit: {
    field: 'gradeUnit',
    sections: () => units.map((unit) => ({ id: unit.id, name: unitTitle(unit), picture: 'open-book' })),
  },
};

// Whole rows, because a grid with spanning headings lays out every card before it shows one.
function rowsOf(learned, { field, sections }, columns) {
  const groups = new Map(sections().map((section) => [section.id, [section]]));
  for (const character of learned) {
    const rows = groups.get(character[field]);
    if (rows.at(-1).cards?.length < columns) rows.at(-1).cards.push(character);
    else rows.push({ id: character.id, cards: [character] });
  }
  return [...groups.values()].filter((rows) => rows.length > 1).flat();
}

function Card({ character: { id, glyph, pinyin }, columns, showPinyin }) {
  const navigation = useNavigation();
  return (
    <View style={{ width: `${100 / columns}%` }}>
      <Tap
        testID={`card-${id}`}
        label={glyph}
        onPress={() => navigation.navigate('CharacterCard', { characterId: id })}
        style={styles.card}
      >
        {showPinyin && (
          <Pinyin size={14} color={colors.muted}>
            {pinyin}
          </Pinyin>
        )}
        <Glyph glyph={glyph} size={44} />
      </Tap>
    </View>
  );
}

export function CharacterBook({ learned, by, columns, showPinyin }) {
  const rows = useMemo(() => rowsOf(learned, GROUPINGS[by], columns), [learned, by, columns]);

  const renderItem = ({ item: { cards, name, picture } }) =>
    cards ? (
      <View style={styles.row}>
        {cards.map((character, column) => (
          <Card key={column} character={character} columns={columns} showPinyin={showPinyin} />
        ))}
      </View>
    ) : (
      <View style={styles.heading}>
        <Picture name={picture} size={32} />
        <Label role="heading">{name}</Label>
      </View>
    );

  return (
    <FlashList
      key={by}
      data={rows}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ cards }) => (cards ? 'cards' : 'heading')}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  card: { height: 84, margin: 6 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
  },
});
