import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Beckon } from '../../components/Beckon';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { Tap } from '../../components/Tap';
import { colors, sizes, spacing } from '../../theme';

/** An empty collection, with the way to the lesson that will start it. */
export function NothingYet({ picture, text }) {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  return (
    <View style={styles.empty}>
      <Picture name={picture} size={96} />
      <Label center>{text}</Label>
      <Beckon>
        <Tap
          round
          color={colors.coral}
          label={t('learn')}
          onPress={() => navigation.navigate('Learn')}
          style={styles.play}
        >
          <Picture name="play-triangle" size={sizes.tile / 2} />
        </Tap>
      </Beckon>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  play: { width: sizes.tile, height: sizes.tile },
});
