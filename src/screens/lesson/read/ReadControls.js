import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Beckon } from '../../../components/Beckon';
import { Icon } from '../../../components/Icon';
import { Label } from '../../../components/Label';
import { PopIn } from '../../../components/PopIn';
import { RoundButton } from '../../../components/RoundButton';
import { Stars } from '../../../components/Stars';
import { Tap } from '../../../components/Tap';
import { MATCH, WRONG_TONE } from '../../../learning/scoreReading';
import { colors, sizes, spacing } from '../../../theme';
import { MicrophoneButton } from './MicrophoneButton';
import { ToneSlide } from './ToneSlide';

const STARS = { [MATCH]: 3, [WRONG_TONE]: 2, 0: 0 };

function Row({ before, beside, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.side}>{before}</View>
      {children}
      <View style={styles.side}>{beside}</View>
    </View>
  );
}

/** The microphone, with the last try's score beside it and, if only the tone was wrong, the right one. */
export function Assessed({ listening, score, tone, onListen }) {
  const { t } = useTranslation('read');
  const verdict = score !== undefined && (
    <PopIn testID="read-score" style={styles.centred}>
      <Stars count={STARS[score]} size={28} />
      <Label size={22}>{t('score', { score })}</Label>
    </PopIn>
  );
  return (
    <Row before={score === WRONG_TONE && <ToneSlide tone={tone} />} beside={verdict}>
      <MicrophoneButton listening={listening} onPress={onListen} />
    </Row>
  );
}

/** With nothing to listen, the child can still read after the model. `reason` is denied or unavailable. */
export function NotAssessed({ reason, onHear, onSkip }) {
  const { t } = useTranslation('read');
  const denied = reason === 'denied';
  const skip = (
    <Tap
      testID="skip"
      label={t('skip')}
      color={denied ? colors.teal : colors.white}
      onPress={onSkip}
      style={styles.skip}
    >
      <Icon name="skip-forward" size={22} />
      <Label size={16}>{t('skip')}</Label>
    </Tap>
  );
  return (
    <>
      <Row beside={denied ? <Beckon>{skip}</Beckon> : skip}>
        <RoundButton
          quiet
          icon="volume-2"
          size={sizes.tile}
          color={colors.mustard}
          label={t('hear')}
          onPress={onHear}
        />
      </Row>
      <View style={styles.notice}>
        <Icon name="mic-off" size={18} color={colors.muted} />
        <Label
          testID={`read-${reason}`}
          size={14}
          maxFontSizeMultiplier={1.1}
          color={colors.muted}
          style={styles.words}
        >
          {t(reason)}
        </Label>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', width: '100%', maxWidth: sizes.column },
  side: { flex: 1, alignItems: 'center' },
  centred: { alignItems: 'center' },
  skip: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  words: { flexShrink: 1 },
});
