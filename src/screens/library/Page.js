import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Panel } from '../../components/Panel';
import { RubyText } from '../../components/RubyText';
import { useBox } from '../../components/useBox';
import { colors, outline, radii, spacing } from '../../theme';
import { fitText } from './fitText';
import { Illustration } from './Illustration';

const SMALLEST_PICTURE = 80;

/** While reciting, `shownOf` says how many of the line's characters show; a tap uncovers another. */
function Line({ text, pinyin, shownOf, ...look }) {
  const [peeked, setPeeked] = useState([]);
  const covering = shownOf && {
    isCovered: (place) => place >= shownOf(pinyin.split(' ').length) && !peeked.includes(place),
    onTap: (place) => setPeeked([...peeked, place]),
  };
  return <RubyText text={text} pinyin={pinyin} {...covering} {...look} />;
}

function Words({ page, verse, showPinyin, shownOf, box }) {
  const { rows, size, pitch } = fitText(page, { verse, showPinyin, ...box, height: box.height - 2 * spacing.lg });
  const align = verse || page.text.length * size * pitch < box.width ? 'center' : 'flex-start';
  return (
    <ScrollView testID="page-text" style={styles.words} contentContainerStyle={styles.rows}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={verse && styles.couplet}>
          {row.map(({ text, pinyin, start }, index) => (
            <Line
              key={index}
              passage={page.pinyin}
              {...{ text, pinyin, start, size, pitch, align, showPinyin, shownOf }}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

/** The words take the room that they need, and the picture what is left. A new `turn` covers what was peeked at. */
export function Page({ turn, ...words }) {
  const [box, onLayout] = useBox();
  const [room, onRoomLayout] = useBox();
  const side = room && Math.min(room.width, room.height) - 2 * outline.borderWidth;
  return (
    <View onLayout={onLayout} style={styles.page}>
      {box && (
        <>
          <View onLayout={onRoomLayout} style={[styles.room, { maxHeight: box.width }]}>
            {side >= SMALLEST_PICTURE && (
              <Panel color={colors.ink}>
                <Illustration layers={words.page.layers} side={side} style={styles.picture} />
              </Panel>
            )}
          </View>
          <Words key={turn} box={box} {...words} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.sm, marginHorizontal: spacing.lg },
  room: { flex: 100, alignItems: 'center' },
  picture: { borderRadius: radii.large - outline.borderWidth },
  words: { flexGrow: 1 },
  rows: { flexGrow: 1, justifyContent: 'center', gap: 2, paddingVertical: spacing.sm },
  couplet: { flexDirection: 'row', justifyContent: 'center' },
});
