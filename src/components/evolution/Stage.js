import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { outline, radii } from '../../theme';
import { useBox } from '../useBox';
import { Actor } from './Actor';
import { Finale } from './Finale';
import { Ground } from './Ground';
import { MovingInk } from './MovingInk';
import { PartCaptions } from './PartCaptions';

export const Stage = memo(function Stage({ story, card, position }) {
  const [box, onLayout] = useBox();
  const size = box && Math.min(box.width, box.height);
  const common = { card, size, position };
  return (
    <View aria-hidden style={styles.stage} onLayout={onLayout}>
      {size > 0 && (
        <>
          {story.stops.map(({ era }, index) => (
            <Ground key={era} era={era} index={index} box={box} size={size} position={position} />
          ))}
          <View style={{ width: size, height: size }}>
            <Finale last={story.stops.length - 1} size={size} position={position} />
            {story.actors.map((actor, index) => (
              <Actor key={index} actor={actor} {...common} />
            ))}
            <MovingInk inks={story.inks} size={size} position={position} />
            {story.stops.map(
              ({ era, captions }, index) =>
                captions && <PartCaptions key={era} captions={captions} index={index} {...common} />,
            )}
          </View>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.large - outline.borderWidth,
    pointerEvents: 'none',
  },
});
