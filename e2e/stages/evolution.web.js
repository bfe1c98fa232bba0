import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EvolutionPlayer } from '../../src/components/evolution/EvolutionPlayer';
import { RoundButton } from '../../src/components/RoundButton';
import { Screen } from '../../src/components/Screen';
import { useLoaded } from '../../src/components/useLoaded';
import { loadCards } from '../../src/course';
import { spacing } from '../../src/theme';

export default function EvolutionStage({ glyphs = '马', skippable }) {
  const [index, setIndex] = useState(0);
  const [timesDone, setTimesDone] = useState(0);
  const glyph = glyphs[index % glyphs.length];
  const { value: cards } = useLoaded(() => loadCards([glyph]), glyph);
  return (
    <Screen>
      <View testID={`done-${timesDone}`} style={styles.frame}>
        <View testID={`story-${glyph}`} style={styles.story}>
          {cards && (
            <EvolutionPlayer
              card={cards[0]}
              skippable={Boolean(skippable)}
              onDone={() => setTimesDone((times) => times + 1)}
            />
          )}
        </View>
        <RoundButton testID="next" icon="arrow-right" label="next" onPress={() => setIndex(index + 1)} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, margin: spacing.lg, gap: spacing.md }, story: { flex: 1 } });
