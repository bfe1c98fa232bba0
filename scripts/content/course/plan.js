export const CHARACTER_COUNT = 1440;
export const LESSON_COUNTS = { themed: 60, curriculum: 180 };
export const STAGES = ['common', 'transition', 'advanced'];

const STAGE_OF_VOLUME = { '1a': 'common', '1b': 'transition', '2a': 'advanced', '2b': 'advanced' };

// The first ten lessons of a mode are free, and every tenth after them: the 11th, the 21st and so on.
export const isPremium = (ordinal) => ordinal > 10 && ordinal % 10 !== 1;

// The textbook unit that a file is named after, or null.
export function unitOfFile(file) {
  const [, volume, unit] = file.match(/\/([12][ab])-(\d)\.yaml$/) ?? [];
  return volume ? { id: `${volume}-${unit}`, volume, unit: Number(unit), stage: STAGE_OF_VOLUME[volume] } : null;
}
