export { useBoard } from './boardContext.js';
export { CueTile } from './CueTile.js';
export { arrange, groundPath } from './geometry.js';
export { Enter, Glide, Loop, useAfter } from './motion.js';
export { At, Backdrop, Box, Drawing, Letters, Sprite, Tile } from './scenery.js';
export { Spot } from './Spot.js';
export { Thread } from './Thread.js';
export { useSound } from './useSound.js';
