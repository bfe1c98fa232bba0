import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EvolutionPlayer } from '../../src/components/evolution/EvolutionPlayer';
import { Screen } from '../../src/components/Screen';
import { useLoaded } from '../../src/components/useLoaded';
import { loadCards } from '../../src/course';
import { spacing } from '../../src/theme';

export default function EvolutionStage({ glyph = '马', skippable }) {
  const { value: cards } = useLoaded(() => loadCards([glyph]), glyph);
  const [timesDone, setTimesDone] = useState(0);
  return (
    <Screen>
      <View testID={`done-${timesDone}`} style={styles.frame}>
        {cards && (
          <EvolutionPlayer
            card={cards[0]}
            skippable={Boolean(skippable)}
            onDone={() => setTimesDone((times) => times + 1)}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, margin: spacing.lg } });
