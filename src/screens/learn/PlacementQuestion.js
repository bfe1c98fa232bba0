import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Awaited } from '../../components/Awaited';
import { Beckon } from '../../components/Beckon';
import { Glyph } from '../../components/Glyph';
import { HintHand } from '../../components/HintHand';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { Picture } from '../../components/Picture';
import { PromptBar } from '../../components/PromptBar';
import { useVisitedTile } from '../../components/questions/useVisitedTile';
import { RoundButton } from '../../components/RoundButton';
import { Tap } from '../../components/Tap';
import { useTabletScale } from '../../components/useTabletScale';
import { characters } from '../../course';
import { placementOptions } from '../../learning/placement';
import { voice } from '../../services/voice';
import { colors, sizes, spacing } from '../../theme';

const SPEAKER_COLORS = [colors.blush, colors.lilac, colors.apricot, colors.white];

/** A tap only listens; the tick answers. Nothing shows whether the answer was right. */
export function PlacementQuestion({ card, explain, onAnswer }) {
  const { t } = useTranslation('placement');
  const [options] = useState(() => placementOptions(card, characters, Math.random));
  const [chosen, setChosen] = useState(null);
  const scale = useTabletScale();
  const visited = useVisitedTile(options);
  const tile = Math.min(useWindowDimensions().height * 0.16, 160);
  const centreOf = (index) => ({ x: tile * (0.65 + (index % 2)), y: tile * (0.6 + Math.floor(index / 2)) });
  const question = t(card.picture ? 'say.picture' : 'say.sound');

  function listen(option) {
    setChosen(option);
    voice.say([option, explain && t('say.confirm')]);
  }

  const unknown = (
    <Tap
      round
      testID="unknown"
      label={t('unknown')}
      color={colors.cream}
      onPress={() => onAnswer(false)}
      style={styles.unknown}
    >
      <Picture name="red-question-mark" size={30} />
      <Label>{t('unknown')}</Label>
    </Tap>
  );
  const confirm = chosen && (
    <Beckon>
      <RoundButton
        testID="confirm"
        icon="check"
        size={64 * scale}
        color={colors.teal}
        label={t('confirm')}
        onPress={() => onAnswer(chosen === card)}
      />
    </Beckon>
  );

  return (
    <>
      <View style={styles.question}>
        <Panel testID="placement-glyph" style={[styles.card, { width: tile * 1.15, height: tile * 1.15 }]}>
          <Glyph glyph={card.glyph} size={tile * 0.8} />
        </Panel>
        <View style={[styles.options, { width: 2 * tile + spacing.md + 1 }]}>
          {options.map((option, index) => (
            <Tap
              key={option.glyph}
              quiet
              testID={`option-${option.glyph}`}
              label={t('option', { pinyin: option.pinyin })}
              selected={option === chosen}
              color={option === chosen ? colors.mustard : card.picture ? colors.white : SPEAKER_COLORS[index]}
              onPress={() => listen(option)}
              style={[{ width: tile, height: tile }, option === chosen && styles.chosen]}
            >
              {card.picture ? (
                <Picture name={option.picture} size={tile * 0.66} />
              ) : (
                <Icon name="volume-2" size={tile * 0.42} />
              )}
            </Tap>
          ))}
          {visited && !chosen && <HintHand from={centreOf(options.indexOf(visited))} />}
        </View>
        <Awaited style={styles.awaited}>{unknown}</Awaited>
      </View>
      <PromptBar text={question} speech={[question, explain && t('say.unknown')]} action={confirm} />
    </>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  card: { alignItems: 'center', justifyContent: 'center', boxShadow: 'none' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  chosen: { borderWidth: 6 },
  awaited: { width: 160, height: sizes.childTarget },
  unknown: { flexDirection: 'row', gap: spacing.xs },
});
