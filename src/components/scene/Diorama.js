import { GLView } from 'expo-gl';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { meshKey } from '../../course/keys';
import { mediaStore } from '../../services/media';

/** The scene in 3D. `onShowing` says whether it is drawn: it is not while three loads, nor if that or GL fails. */
export function Diorama({ scene, frame, motion, onShowing }) {
  const [gl, setGl] = useState(null);

  useEffect(() => {
    if (!gl) return;
    let left = false;
    let diorama, drawn, nextFrame;

    function drawChanges() {
      const now = motion.get();
      if (!drawn || Object.keys(now).some((name) => now[name] !== drawn[name])) diorama.draw(now);
      drawn = now;
      nextFrame = requestAnimationFrame(drawChanges);
    }

    async function open() {
      const [{ createDiorama }, props, ...meshes] = await Promise.all([
        import('./createDiorama'),
        mediaStore.readJson(scene.propsKey),
        ...scene.figures.map(({ picture }) => mediaStore.readJson(meshKey(picture))),
      ]);
      if (left) return;
      diorama = createDiorama(gl, { frame, props, figures: scene.figures, meshes });
      drawChanges();
      onShowing(true);
    }

    open().catch((error) => console.warn('The scene stays flat:', error));
    return () => {
      left = true;
      cancelAnimationFrame(nextFrame);
      diorama?.dispose();
      onShowing(false);
    };
  }, [frame, gl, motion, onShowing, scene]);

  return <GLView aria-hidden onContextCreate={setGl} onContextLost={() => setGl(null)} style={styles.surface} />;
}

const styles = StyleSheet.create({ surface: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
