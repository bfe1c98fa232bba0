import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Confetti } from '../../components/Confetti';
import { Host } from '../../components/Host';
import { PopIn } from '../../components/PopIn';
import { PromptBar } from '../../components/PromptBar';
import { RoundButton } from '../../components/RoundButton';
import { feedback } from '../../services/feedback';
import { colors, sizes, spacing } from '../../theme';
import { NextButton } from '../lesson/NextButton';
import { ReciteButton } from './ReciteButton';

export function Ending({ recited, onAgain, onRecite, onClose }) {
  const { t } = useTranslation('library');
  const text = recited ? t('say.recited') : t('say.finished') + (onRecite ? t('say.offerRecite') : '');
  useEffect(() => {
    feedback(recited ? 'win' : 'sparkle');
  }, [recited]);

  return (
    <>
      <PopIn testID="ending" style={styles.middle}>
        <Host size={180} mood="cheer" />
        <View style={styles.choices}>
          <RoundButton
            testID="read-again"
            icon="rotate-ccw"
            size={sizes.tile}
            color={colors.mustard}
            label={t('again')}
            onPress={onAgain}
          />
          {onRecite && <ReciteButton size={sizes.tile} onPress={onRecite} />}
        </View>
      </PopIn>
      <PromptBar
        hideHost
        text={text}
        action={<NextButton testID="to-shelf" icon="check" label={t('toShelf')} onPress={onClose} />}
      />
      <Confetti />
    </>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  choices: { flexDirection: 'row', gap: spacing.xl },
});
