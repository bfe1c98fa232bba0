import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../theme';
import { Beckon } from './Beckon';
import { PromptBar } from './PromptBar';
import { RoundButton } from './RoundButton';

export function LoadFailed({ text, onRetry }) {
  const { t } = useTranslation();
  return (
    <View testID="load-failed" style={styles.fill}>
      <View style={styles.middle}>
        <Beckon>
          <RoundButton icon="rotate-cw" size={sizes.tile} color={colors.mustard} label={t('retry')} onPress={onRetry} />
        </Beckon>
      </View>
      <PromptBar text={text ?? t('say.loadFailed')} mood="encourage" />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: 'stretch' },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
