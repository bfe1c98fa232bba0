import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCharacter, loadEvolution } from '../../course';
import { colors, outline, radii, spacing } from '../../theme';
import { Label } from '../Label';
import { LoadFailed } from '../LoadFailed';
import { Loading } from '../Loading';
import { Panel } from '../Panel';
import { RoundButton } from '../RoundButton';
import { useBox } from '../useBox';
import { useLoaded } from '../useLoaded';
import { Stage } from './Stage';
import { Timeline } from './Timeline';
import { usePlayback } from './usePlayback';

const within = (least, value, most) => Math.round(Math.max(least, Math.min(most, value)));

// Nobody knows 艸 or 辵, but a child has heard of 草字头 and 走之底.
const nameOf = (glyph, card) => (getCharacter(glyph) ? glyph : card.parts.find(({ base }) => base === glyph).name);

function Story({ story, card, box, skippable, onDone }) {
  const { t } = useTranslation('evolution');
  const { clock, position, current, isDone, replay, choose, skip } = usePlayback(story, card, onDone);
  const { era, of } = story.stops[current];
  const isOfPart = !of.includes(card.glyph);
  // A memory aid's parts are labelled from the start, so that their old forms are not taken for its history.
  const showsKind = era === 'modern' || era === 'parts' || (card.aid && isOfPart);
  const title = isOfPart
    ? t('titleOfPart', { of: of.map((glyph) => nameOf(glyph, card)).join('、'), era: t(`stop.${era}`) })
    : t(`title.${era}`);
  const side = Math.min(box.width, box.height);
  const textSize = within(13, side / 22, 24);

  return (
    <View style={styles.story}>
      <Panel style={styles.fill}>
        <View accessible role="img" aria-label={t('stage', { glyph: card.glyph, era: title })} style={styles.fill}>
          <Stage story={story} card={card} position={position} />
          <View style={styles.tags}>
            <View style={styles.tag}>
              <Label testID="evolution-title" size={textSize}>
                {title}
              </Label>
            </View>
            {showsKind && (
              <View style={[styles.tag, styles.kind]}>
                <Label testID="evolution-kind" size={textSize}>
                  {t(card.aid ? 'aid' : `made.${card.made}`)}
                </Label>
              </View>
            )}
          </View>
        </View>
        <View style={styles.corner}>
          {isDone && <RoundButton testID="evolution-replay" icon="rotate-ccw" label={t('replay')} onPress={replay} />}
          {!isDone && skippable && (
            <RoundButton testID="evolution-skip" icon="skip-forward" label={t('skip')} onPress={skip} />
          )}
        </View>
      </Panel>
      <Timeline
        story={story}
        card={card}
        clock={clock}
        current={current}
        width={box.width}
        largestTile={within(36, side / 7, 72)}
        onChoose={choose}
      />
    </View>
  );
}

/** How a character came to look as it does: a stage, a timeline and its origin, spoken. Fills its parent. */
export function EvolutionPlayer({ card, skippable, onDone }) {
  const [box, onLayout] = useBox();
  // The card is kept with its story, so a parent that rebuilds it on every render does not restart the playing.
  const { value, failed, retry } = useLoaded(async () => ({ card, story: await loadEvolution(card.id) }), card.id);
  return (
    <View testID="evolution-player" style={styles.fill} onLayout={onLayout}>
      {failed && <LoadFailed onRetry={retry} />}
      {!failed && !value && <Loading />}
      {value && box && <Story key={card.id} {...value} box={box} skippable={skippable} onDone={onDone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: 'stretch' },
  story: { position: 'absolute', inset: 0, gap: spacing.md },
  tags: { flexDirection: 'row', justifyContent: 'space-between', margin: spacing.sm },
  tag: {
    ...outline,
    borderWidth: 2,
    borderRadius: radii.small,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    backgroundColor: colors.white,
  },
  kind: { backgroundColor: colors.mustard },
  // Astride the panel's corner, so that on a small phone it covers none of the glyph.
  corner: { position: 'absolute', right: -spacing.sm, bottom: -spacing.sm },
});
