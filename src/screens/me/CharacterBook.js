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

const GROUPINGS = {
  topic: { field: 'themeTag', sections: () => topics },
  unit: {
    field: 'gradeUnit',
    sections: () => units.map((unit) => ({ id: unit.id, name: unitTitle(unit), picture: 'open-book' })),
  },
};

function underHeadings(learned, { field, sections }) {
  const groups = new Map(sections().map((section) => [section.id, [section]]));
  learned.forEach((character) => groups.get(character[field]).push(character));
  return [...groups.values()].filter((group) => group.length > 1).flat();
}

export function CharacterBook({ learned, by, columns, showPinyin }) {
  const navigation = useNavigation();
  const entries = useMemo(() => underHeadings(learned, GROUPINGS[by]), [learned, by]);

  const renderItem = ({ item: { id, glyph, pinyin, name, picture } }) =>
    glyph ? (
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
    ) : (
      <View style={styles.heading}>
        <Picture name={picture} size={32} />
        <Label role="heading">{name}</Label>
      </View>
    );

  return (
    <Grid
      key={by}
      data={entries}
      numColumns={columns}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ glyph }) => (glyph ? 'card' : 'heading')}
      overrideItemLayout={(layout, { glyph }) => (layout.span = glyph ? 1 : columns)}
    />
  );
}

const styles = StyleSheet.create({
  card: { height: 84, margin: 6 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
  },
});
