import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { HintHand } from '../../../components/HintHand';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { PopIn } from '../../../components/PopIn';
import { PromptBar } from '../../../components/PromptBar';
import { Tap } from '../../../components/Tap';
import { useBox } from '../../../components/useBox';
import { voice } from '../../../services/voice';
import { useLearner } from '../../../stores/learner';
import { colors, radii, spacing } from '../../../theme';
import { NextButton } from '../NextButton';
import { TaskArea } from '../TaskArea';
import { WordText } from './WordText';

/** Words to tap and hear, one to a row. */
export function WordCards({ words, highlight, text, speech, onDone }) {
  const { showPinyin } = useLearner();
  const [box, onLayout] = useBox();
  const [heard, setHeard] = useState([]);
  const height = box && Math.min(box.height / words.length - spacing.md, box.width * 0.62);

  function hear(word) {
    voice.say(word);
    setHeard([...heard, word]);
  }

  return (
    <>
      <TaskArea testID="words" onLayout={onLayout}>
        {box &&
          words.map((word, index) => (
            <PopIn key={word.text} delay={index * 90} style={{ zIndex: words.length - index }}>
              <Tap
                quiet
                label={word.text}
                color={heard.includes(word) ? colors.cream : colors.white}
                onPress={() => hear(word)}
                style={[styles.card, { height }]}
              >
                {word.picture && <Picture name={word.picture} size={height * 0.66} />}
                <WordText
                  word={word}
                  highlight={highlight}
                  size={Math.min(height * 0.44, (box.width * 0.48) / word.text.length)}
                  showPinyin={showPinyin}
                />
                <Icon name={heard.includes(word) ? 'check' : 'volume-2'} size={24} color={colors.muted} />
              </Tap>
              {index === 0 && heard.length === 0 && <HintHand from={{ x: box.width * 0.85, y: height * 0.66 }} />}
            </PopIn>
          ))}
      </TaskArea>
      <PromptBar text={text} speech={speech} mood="point" action={<NextButton onPress={onDone} />} />
    </>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', gap: spacing.lg, borderRadius: radii.large } });
