import { BackSide, SRGBColorSpace } from 'three/src/constants.js';
import { MeshBasicMaterial } from 'three/src/materials/MeshBasicMaterial.js';
import { Color } from 'three/src/math/Color.js';
import { Matrix4 } from 'three/src/math/Matrix4.js';
import { Group } from 'three/src/objects/Group.js';
import { InstancedMesh } from 'three/src/objects/InstancedMesh.js';
import { colors } from '../../theme';
import { colouredGeometry } from './figureGeometry';
import { facesOf, outlineMatrix, propMatrix, SHAPES, solidMatrix } from './solids';
import { propScale, TILT } from './view';

function shadedGeometry(shape) {
  const positions = [];
  const tints = [];
  for (const { corners, tone } of facesOf(shape)) {
    const { r, g, b } = new Color().setRGB(tone, tone, tone, SRGBColorSpace);
    for (const { x, y, z } of corners) {
      positions.push(x, y, z);
      tints.push(r, g, b);
    }
  }
  return colouredGeometry(positions, tints);
}

/** A setting's scenery. All the blocks of one shape take one draw call, and their outlines another. */
export function createIsland(props) {
  const group = new Group();
  const paint = new MeshBasicMaterial({ vertexColors: true });
  const ink = new MeshBasicMaterial({ color: colors.ink, side: BackSide });
  const solids = props.flatMap((prop, owner) => prop.solids.map((solid) => ({ ...solid, owner })));
  const instances = [];

  function addBatch(alike, geometry, material, matrixOf) {
    const mesh = new InstancedMesh(geometry, material, alike.length);
    mesh.frustumCulled = false;
    instances.push(...alike.map((solid, index) => ({ mesh, index, owner: solid.owner, inProp: matrixOf(solid) })));
    group.add(mesh);
    return mesh;
  }

  for (const shape of new Set(solids.map((solid) => solid.shape))) {
    const alike = solids.filter((solid) => solid.shape === shape);
    const geometry = shadedGeometry(shape);
    const mesh = addBatch(alike, geometry, paint, solidMatrix);
    alike.forEach(({ color }, index) => mesh.setColorAt(index, new Color(color)));
    if (!SHAPES[shape].painted) addBatch(alike, geometry, ink, outlineMatrix);
  }

  function turnTo(turn) {
    group.rotation.set(TILT, turn, 0);
    const onIsland = props.map((prop) => propMatrix(prop, propScale(prop, turn)));
    const placed = new Matrix4();
    for (const { mesh, index, owner, inProp } of instances) {
      mesh.setMatrixAt(index, placed.multiplyMatrices(onIsland[owner], inProp));
    }
    for (const mesh of group.children) mesh.instanceMatrix.needsUpdate = true;
  }

  turnTo(0);
  return { group, turnTo };
}
