import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Beckon } from '../../components/Beckon';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { RoundButton } from '../../components/RoundButton';
import { useBox } from '../../components/useBox';
import { colors, spacing } from '../../theme';

const LARGEST = 128;

/** An empty collection, with the way to the lesson that will start it. */
export function NothingYet({ picture, text }) {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  const [box, onLayout] = useBox();
  const size = Math.min(LARGEST, (box?.height ?? 0) * 0.3);
  return (
    <View onLayout={onLayout} style={styles.empty}>
      <Picture name={picture} size={size * 1.2} />
      {text && (
        <Label center size={16} maxFontSizeMultiplier={1.1}>
          {text}
        </Label>
      )}
      <Beckon>
        <RoundButton
          picture="play-triangle"
          size={size}
          color={colors.coral}
          label={t('learn')}
          onPress={() => navigation.navigate('Learn')}
        />
      </Beckon>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
});
