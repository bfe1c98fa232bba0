export const colors = {
  paper: '#F6F3EE',
  white: '#FFFFFF',
  ink: '#2B2B2B',
  muted: '#625D59',
  faint: '#E2DDD5',
  coral: '#E76F51',
  peach: '#F4A261',
  mustard: '#E9C46A',
  sage: '#84A98C',
  teal: '#2FAA9B',
  sky: '#7FB3D5',
  lavender: '#B8A1D9',
  lilac: '#DDD0F0',
  danger: '#B3261E',
  highlight: '#C2401F',
  link: '#17685F',
  blush: '#FBD9D3',
  apricot: '#FBE6CF',
  cream: '#FFF4D8',
  glow: '#FFE58F',
  sand: '#F3E3BE',
  dune: '#EBD29B',
  wood: '#DDB07A',
  soil: '#7A5238',
  meadow: '#CDE6B4',
  grass: '#A8D08D',
  leaf: '#7DBB5B',
  mist: '#DCEEF8',
  water: '#90C8E8',
  night: '#2F3552',
  nightHill: '#3F5F5C',
  host: '#414A6B',
  hostShine: '#7C86AD',
  cheek: '#F08A76',
  scrim: 'rgba(43, 43, 43, 0.55)',
};

export const fonts = { text: 'ZiyaKai', pinyin: 'ZiyaPinyin' };
export const radii = { small: 12, medium: 18, large: 26, round: 999 };
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const sizes = { childTarget: 56, parentTarget: 48, tile: 104, column: 560 };
export const tablet = { leastWidth: 600, scale: 1.35 };

export const outline = { borderWidth: 3, borderColor: colors.ink };
export const hardShadow = (offset = 4) => ({ boxShadow: `${offset}px ${offset}px 0 ${colors.ink}` });

/** Keeps content to a readable width on a tablet. */
export const column = { alignSelf: 'center', width: '100%', maxWidth: sizes.column };
/** The same for what a tablet draws larger. */
export const wideColumn = { ...column, maxWidth: sizes.column * tablet.scale };
