import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Beckon } from '../../components/Beckon';
import { Grid } from '../../components/Grid';
import { Hills } from '../../components/Hills';
import { IdleHand } from '../../components/IdleHand';
import { Label } from '../../components/Label';
import { Ledge } from '../../components/Ledge';
import { Picture } from '../../components/Picture';
import { PromptBar } from '../../components/PromptBar';
import { Screen } from '../../components/Screen';
import { Tap } from '../../components/Tap';
import { useBox } from '../../components/useBox';
import { useTabletScale } from '../../components/useTabletScale';
import { useDueReviews, useReviewItems } from '../../stores/learner';
import { colors, spacing } from '../../theme';
import { NothingYet } from './NothingYet';
import { Plant } from './Plant';

const PLOT_WIDTH = 104;

export function GardenScreen({ navigation }) {
  const { t } = useTranslation('garden');
  const scale = useTabletScale();
  const items = useReviewItems();
  const due = useDueReviews();
  const [bed, onLayout] = useBox();
  const openCard = useCallback((characterId) => navigation.navigate('CharacterCard', { characterId }), [navigation]);
  const thirstyFirst = useMemo(
    () => [...new Set([...due.map(({ characterId }) => characterId), ...Object.keys(items)])],
    [due, items],
  );

  const headline = due.length > 0 ? t('say.thirsty', { count: due.length }) : t('say.caughtUp');
  const advice = t(due.length > 0 ? 'say.water' : thirstyFirst.length > 0 ? 'say.browse' : 'say.empty');

  return (
    <Screen inTabs testID="garden" color={colors.mist}>
      <View style={styles.sky}>
        <Label role="heading" size={28 * scale}>
          {t('title')}
        </Label>
        <Picture name="sun" size={52 * scale} />
      </View>
      <View style={styles.land}>
        <Hills top={0} color={colors.meadow} />
        <View onLayout={onLayout} style={styles.bed}>
          {thirstyFirst.length === 0 && <NothingYet picture="seedling" text={advice} />}
          {thirstyFirst.length > 0 && bed && (
            <Grid
              data={thirstyFirst}
              numColumns={Math.floor(bed.width / PLOT_WIDTH)}
              keyExtractor={(characterId) => characterId}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item: id, index }) => (
                <Plant
                  characterId={id}
                  box={items[id].box}
                  mastered={items[id].mastered}
                  thirsty={index < due.length}
                  onPress={openCard}
                />
              )}
            />
          )}
          {thirstyFirst.length > 0 && due.length === 0 && <IdleHand x={PLOT_WIDTH * 0.6} y={PLOT_WIDTH} />}
        </View>
        <Ledge color={colors.grass}>
          <PromptBar
            text={headline}
            speech={[thirstyFirst.length > 0 && headline, advice]}
            mood={due.length > 0 ? 'point' : 'idle'}
            action={
              due.length > 0 && (
                <Beckon>
                  <Tap
                    testID="start-review"
                    label={t('water')}
                    color={colors.sky}
                    onPress={() => navigation.navigate('ReviewSitting')}
                    style={{ width: 96 * scale, height: 66 * scale }}
                  >
                    <Picture name="watering-can" size={58 * scale} />
                  </Tap>
                </Beckon>
              )
            }
          />
        </Ledge>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sky: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
  land: { flex: 1 },
  bed: { flex: 1, marginTop: 30 },
});
