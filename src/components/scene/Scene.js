import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, outline, radii, spacing } from '../../theme';
import { HintHand } from '../HintHand';
import { Panel } from '../Panel';
import { RoundButton } from '../RoundButton';
import { useBox } from '../useBox';
import { Diorama } from './Diorama';
import { Figure } from './Figure';
import { FlatIsland } from './FlatIsland';
import { hasGl } from './hasGl';
import { Sky } from './Sky';
import { useSceneMotion } from './useSceneMotion';
import { frameIn } from './view';

function Island({ box, scene, wanted, named, hint, found, onTap }) {
  const { t } = useTranslation('scene');
  const frame = useMemo(() => frameIn(box), [box]);
  const [solid, setSolid] = useState(false);
  const { motion, drag, justDragged, turnOn, hop, reveal } = useSceneMotion({
    wanted: scene.figures.findIndex(({ glyph }) => glyph === wanted),
    unit: frame.unit,
    turnable: solid,
  });
  const onFrontEdge = (across) => ({ x: frame.x + across * frame.unit, y: frame.y + 8 * frame.unit });

  function tap(glyph, index) {
    if (found || justDragged()) return;
    hop(index);
    if (glyph === wanted) reveal();
    onTap(glyph);
  }

  return (
    <GestureDetector gesture={drag}>
      <View testID={solid ? 'island-3d' : 'island-flat'} collapsable={false} style={styles.fill}>
        {!solid && <FlatIsland posterKey={scene.posterKey} frame={frame} />}
        {hasGl() && (
          <Diorama
            key={`${box.width} ${box.height}`}
            scene={scene}
            frame={frame}
            motion={motion}
            onShowing={setSolid}
          />
        )}
        {scene.figures.map((figure, index) => {
          const { glyph } = figure;
          const starred = glyph === wanted && !found;
          return (
            <Figure
              key={glyph}
              figure={figure}
              index={index}
              frame={frame}
              motion={motion}
              label={starred ? t('starred', { glyph }) : glyph}
              flat={!solid}
              starred={starred}
              named={named.includes(glyph)}
              hinted={starred && hint === 'tap'}
              onPress={() => tap(glyph, index)}
            />
          );
        })}
        {solid && (
          <View style={styles.corner}>
            <RoundButton
              testID="turn-island"
              icon="rotate-ccw"
              color={colors.cream}
              label={t('turn')}
              onPress={turnOn}
            />
          </View>
        )}
        {solid && hint === 'turn' && <HintHand from={onFrontEdge(-5)} to={onFrontEdge(5)} />}
      </View>
    </GestureDetector>
  );
}

/**
 * A themed lesson's island, flat until its 3D version is drawn. The figure of the glyph `wanted` wears a star, and comes
 * up close when tapped; those in `named` show their characters. `hint` is 'tap' or 'turn'.
 */
export function Scene({ scene, ...rest }) {
  const [box, onLayout] = useBox();
  return (
    <Panel style={styles.fill}>
      <View onLayout={onLayout} style={styles.window}>
        <Sky tints={scene.sky} motif={scene.motif} />
        {box && <Island box={box} scene={scene} {...rest} />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  window: { flex: 1, overflow: 'hidden', borderRadius: radii.large - outline.borderWidth },
  corner: { position: 'absolute', right: spacing.md, top: spacing.sm },
});
