import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Beckon } from '../../components/Beckon';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { RoundButton } from '../../components/RoundButton';
import { colors, spacing } from '../../theme';

/** An empty collection, with the way to the lesson that will start it. */
export function NothingYet({ picture, text }) {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  return (
    <View style={styles.empty}>
      <Picture name={picture} size={96} />
      <Label center>{text}</Label>
      <Beckon>
        <RoundButton
          icon="play"
          size={80}
          color={colors.coral}
          label={t('learn')}
          onPress={() => navigation.navigate('Learn')}
        />
      </Beckon>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
});
