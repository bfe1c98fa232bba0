import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, hardShadow, spacing } from '../../theme';
import { Label } from '../Label';
import { Tap } from '../Tap';
import { Still } from './Actor';

const WIDEST_STEP = 1.6;
const DRAG_FROM = 10;

const Stop = memo(function Stop({ story, card, index, step, tile, selected, onTap }) {
  const { t } = useTranslation('evolution');
  const { era } = story.stops[index];
  return (
    <Tap
      bare
      testID={`evolution-stop-${era}`}
      label={t(`stop.${era}`)}
      selected={selected}
      onPress={() => onTap(index)}
      style={[styles.stop, { width: step }]}
    >
      <View style={[styles.tile, { width: tile, height: tile, borderRadius: tile * 0.3 }, selected && styles.selected]}>
        <Still story={story} index={index} card={card} size={tile - spacing.sm} />
      </View>
      <Label size={Math.max(11, Math.round(tile / 4))} allowFontScaling={false} numberOfLines={1}>
        {t(`stop.${era}`)}
      </Label>
    </Tap>
  );
});

/** Tapping a stop travels to it; dragging along the stops moves `clock` under the finger. */
export function Timeline({ story, card, clock, current, width, largestTile, onChoose }) {
  const last = story.stops.length - 1;
  const step = Math.min(width / (last + 1), largestTile * WIDEST_STEP);
  const tile = Math.min(largestTile, step - 6);

  // Letting go of a drag also presses the stop where it began.
  const wasDragged = useSharedValue(false);
  const onTap = useCallback((index) => !wasDragged.get() && onChoose(index), [onChoose, wasDragged]);
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-DRAG_FROM, DRAG_FROM])
        .onBegin(() => wasDragged.set(false))
        .onStart(() => wasDragged.set(true))
        .onUpdate(({ x }) => clock.set(Math.max(0, Math.min(last, x / step - 0.5))))
        .onEnd(() => scheduleOnRN(onChoose, Math.round(clock.get()))),
    [clock, last, step, onChoose, wasDragged],
  );
  const travelled = useAnimatedStyle(() => ({ transform: [{ translateX: clock.get() * step }] }));

  return (
    <GestureDetector gesture={drag}>
      <View testID="evolution-timeline" collapsable={false} style={styles.row}>
        <View style={[styles.track, { top: tile / 2 - 2, left: step / 2, width: last * step }]}>
          <Animated.View style={[styles.ahead, travelled]} />
        </View>
        {story.stops.map(({ era }, index) => (
          <Stop key={era} {...{ story, card, index, step, tile, onTap }} selected={index === current} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center' },
  track: { position: 'absolute', height: 4, overflow: 'hidden', backgroundColor: colors.ink },
  ahead: { flex: 1, backgroundColor: colors.wood },
  stop: { minWidth: 0, minHeight: 0, gap: spacing.xs },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderColor: colors.ink,
    backgroundColor: colors.white,
  },
  selected: { ...hardShadow(3), backgroundColor: colors.mustard },
});
