import { colors } from '../../theme';

// The path leads from a village, along the seashore, and up into the mountains. `mark` is drawn here and there on the ground.
export const STAGE_SCENERY = {
  common: {
    emblem: 'house-with-garden',
    ground: colors.meadow,
    patch: colors.grass,
    path: colors.sand,
    mark: 'l-5 -9m9 9v-13m4 13l5 -9',
    markColor: colors.leaf,
    swimmer: 'duck',
    landmarks: ['house-with-garden', 'deciduous-tree', 'sunflower', 'peach-tree', 'sheaf-of-rice'],
    trifles: ['tulip', 'rabbit', 'mushroom', 'butterfly', 'snail', 'blossom', 'lady-beetle'],
  },
  transition: {
    emblem: 'beach-with-umbrella',
    ground: colors.sand,
    patch: colors.dune,
    path: colors.white,
    mark: 'q5 -6 10 0t10 0',
    markColor: colors.wood,
    swimmer: 'sailboat',
    landmarks: ['palm-tree', 'beach-with-umbrella', 'bus', 'palm-tree', 'school'],
    trifles: ['crab', 'spiral-shell', 'turtle', 'coral'],
  },
  advanced: {
    emblem: 'snow-capped-mountain',
    ground: colors.mist,
    patch: colors.white,
    path: colors.cream,
    mark: 'h12m-9 -5l6 10m0 -10l-6 10',
    markColor: colors.water,
    swimmer: 'swan',
    landmarks: ['evergreen-tree', 'tent', 'snow-capped-mountain', 'snowman', 'castle'],
    trifles: ['deer', 'maple-leaf', 'chipmunk', 'rock'],
  },
};
