import { colors } from '../../theme';

// The path leads from a village, along the seashore, and up into the mountains.
export const STAGE_SCENERY = {
  common: {
    ground: colors.meadow,
    path: colors.sand,
    swimmer: 'duck',
    pictures: ['house-with-garden', 'tulip', 'deciduous-tree', 'rabbit', 'sunflower', 'mushroom', 'sheaf-of-rice'],
  },
  transition: {
    ground: colors.sand,
    path: colors.white,
    swimmer: 'sailboat',
    pictures: ['palm-tree', 'crab', 'beach-with-umbrella', 'spiral-shell', 'bus', 'palm-tree', 'school'],
  },
  advanced: {
    ground: colors.mist,
    path: colors.cream,
    swimmer: 'swan',
    pictures: ['evergreen-tree', 'tent', 'deer', 'snow-capped-mountain', 'maple-leaf', 'snowman', 'castle'],
  },
};
