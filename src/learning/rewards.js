/** Finishing earns one star; the steps that were assessed earn the other two. */
export function starsFor(stepScores) {
  const scores = Object.values(stepScores).filter((score) => score !== null);
  const mean = scores.reduce((sum, score) => sum + score, 0) / scores.length;
  return 1 + (mean >= 75) + (mean >= 90);
}

// prettier-ignore
export const STICKERS = [
  'rainbow', 'panda', 'rocket', 'strawberry', 'dolphin', 'balloon', 'sauropod', 'sunflower', 'locomotive', 'butterfly',
  'watermelon', 'penguin', 'kite', 'unicorn', 'shortcake', 'turtle', 'helicopter', 'four-leaf-clover', 'lion', 'drum',
  'octopus', 'cherries', 'sailboat', 'owl', 'crown', 'lady-beetle', 'ringed-planet', 'giraffe', 'soft-ice-cream', 'robot',
  'spouting-whale', 'mushroom', 'fire-engine', 'koala', 'gem-stone', 'honeybee', 'snowman', 'peacock', 'dumpling', 'castle',
  'hedgehog', 'pineapple', 'ferris-wheel', 'flamingo', 'guitar', 'tropical-fish', 'maple-leaf', 'zebra', 'teddy-bear', 'comet',
  'parrot', 'moon-cake', 'tractor', 'otter', 'lotus', 't-rex', 'spiral-shell', 'swan', 'flying-saucer', 'dragon',
];

/** Follows the lesson's id, so a sticker stays the child's when lessons are reordered. */
export function stickerFor(lesson) {
  const [, series, count] = lesson.id.match(/^(.*?)(\d*)$/);
  const start = [...series].reduce((sum, letter) => sum * 7 + letter.codePointAt(0), 0);
  return STICKERS[(start + Number(count)) % STICKERS.length];
}
