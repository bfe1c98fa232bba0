import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dueReviews } from '../../../../functions/core/reviewPlan';
import { Button } from '../../../components/Button';
import { Label } from '../../../components/Label';
import { Picture } from '../../../components/Picture';
import { currentLessonOf, lessonAccessOf } from '../../../stores/learner';
import { colors, spacing } from '../../../theme';
import { lessonName } from '../lessonName';
import { Section } from '../Section';
import { printHardCharacters } from '../sheets/printSheet';
import { explainMiss } from './explainMiss';

const MOST_SUGGESTIONS = 3;

/** A tip for the hardest character, and one for the hardest that needs another kind of help. */
function tipsFor(hard) {
  const [first, ...others] = hard.map(explainMiss);
  return [first, others.find(({ kind }) => kind !== first.kind)].filter(Boolean).map(({ tip }) => tip);
}

/** A few things to do, the most useful first. Nothing is suggested that a limit would refuse. */
export function Tonight({ record, report: { hard, today } }) {
  const { t } = useTranslation('parent', { keyPrefix: 'tonight' });
  const count = dueReviews(record.reviewItems, today).length;
  const lesson = currentLessonOf(record);
  const access = lessonAccessOf(record.child.id, lesson.id);
  const suggestions = [
    count > 0 && access !== 'rest' && ['droplet', t('review', { count })],
    ...tipsFor(hard).map((tip) => ['pencil', tip]),
    access !== 'open' && ['speech-balloon', t('offScreen')],
    access === 'open' && [
      'open-book',
      record.child.placement
        ? t('lesson', { lesson: lessonName(lesson), glyphs: lesson.characterIds.join(' ') })
        : t('placement'),
    ],
  ];

  return (
    <Section testID="tonight" title={t('title')}>
      {suggestions
        .filter(Boolean)
        .slice(0, MOST_SUGGESTIONS)
        .map(([picture, text]) => (
          <View key={text} style={styles.row}>
            <Picture name={picture} size={28} />
            <Label size={16} style={styles.words}>
              {text}
            </Label>
          </View>
        ))}
      {hard.length > 0 && (
        <Button
          testID="print-hard"
          icon="printer"
          title={t('print')}
          color={colors.mustard}
          onPress={() => printHardCharacters(record.child, hard)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
