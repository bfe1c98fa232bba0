// Metro does not shake trees, so three is imported file by file: its index would add every loader and material.
import { OrthographicCamera } from 'three/src/cameras/OrthographicCamera.js';
import { DoubleSide } from 'three/src/constants.js';
import { MeshBasicMaterial } from 'three/src/materials/MeshBasicMaterial.js';
import { Mesh } from 'three/src/objects/Mesh.js';
import { WebGLRenderer } from 'three/src/renderers/WebGLRenderer.js';
import { Scene } from 'three/src/scenes/Scene.js';
import { createIsland } from './createIsland';
import { figureGeometry } from './figureGeometry';
import { FIGURE_SIZE, poseOf } from './view';

const DEPTH_RANGE = 45;
// A figure faces the camera, so it leans back over the island; this keeps it clear of what stands behind it.
const FIGURE_CLEARANCE = 4;

function createRenderer(gl) {
  // A phone's context has no canvas.
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener() {},
    removeEventListener() {},
  };
  const renderer = new WebGLRenderer({ canvas, context: gl });
  renderer.setClearAlpha(0);
  return renderer;
}

/** Draws a lesson's scene into `gl`. `meshes` are those of its figures, in order. */
export function createDiorama(gl, { frame: { width, height, unit, x, y }, props, figures, meshes }) {
  const renderer = createRenderer(gl);
  const sides = [-x, width - x, y, y - height].map((side) => side / unit);
  const camera = new OrthographicCamera(...sides, -DEPTH_RANGE, DEPTH_RANGE);
  const island = createIsland(props);
  const paint = new MeshBasicMaterial({ vertexColors: true, side: DoubleSide });
  const toys = figures.map(({ foot }, index) => new Mesh(figureGeometry(meshes[index], foot), paint));
  const scene = new Scene().add(island.group, ...toys);

  return {
    draw(motion) {
      if (motion.turn !== island.group.rotation.y) island.turnTo(motion.turn);
      toys.forEach((toy, index) => {
        const pose = poseOf(figures[index], index, motion);
        toy.position.set(pose.x, pose.y + pose.lift, pose.depth + FIGURE_CLEARANCE);
        toy.rotation.set(0.24, -0.3 + 0.14 * pose.sway + pose.twirl, 0);
        toy.scale.setScalar(FIGURE_SIZE * pose.scale);
      });
      renderer.render(scene, camera);
      gl.endFrameEXP();
    },

    dispose() {
      for (const batch of island.group.children) batch.dispose();
      for (const { geometry, material } of [...island.group.children, ...toys]) {
        geometry.dispose();
        material.dispose();
      }
      renderer.dispose();
    },
  };
}
