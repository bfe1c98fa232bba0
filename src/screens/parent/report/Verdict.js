import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { verdictOf } from '../../../../functions/core/report/verdict';
import { Button } from '../../../components/Button';
import { Host } from '../../../components/Host';
import { Label } from '../../../components/Label';
import { problemText } from '../../../components/useRequest';
import { colors, spacing } from '../../../theme';
import { Section } from '../Section';

const GROUNDS = { firm: colors.meadow, shaky: colors.cream, struggling: colors.apricot };

function Headline({ mood, title, children }) {
  return (
    <View style={styles.row}>
      <Host size={72} mood={mood} />
      <View style={styles.words}>
        <Label role="heading" size={22}>
          {title}
        </Label>
        <Label size={15}>{children}</Label>
      </View>
    </View>
  );
}

export function Verdict({ report }) {
  const { t } = useTranslation('parent', { keyPrefix: 'verdict' });
  const verdict = verdictOf(report);
  return (
    <Section testID="verdict" color={GROUNDS[verdict] ?? colors.mist}>
      <Headline mood={verdict === 'firm' ? 'cheer' : 'encourage'} title={t(`${verdict}.title`)}>
        {t(`${verdict}.body`, { ...report.week, ...report.recentReviews })}
      </Headline>
    </Section>
  );
}

export function NoVerdict({ error, onRetry }) {
  const { t } = useTranslation('parent');
  return (
    <Section testID="no-verdict" color={error ? colors.sand : colors.mist}>
      <Headline title={t(error ? 'report.partial' : 'report.loading')}>
        {error && problemText(error)}
        {t('report.partialBody')}
      </Headline>
      {error && <Button icon="refresh-cw" title={t('common:retry')} onPress={onRetry} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 96 },
  words: { flex: 1, gap: spacing.xs },
});
