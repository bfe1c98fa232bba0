// Moving ink is most of an evolution story, so a line is stored as text: two digits of base 32 span the grid of 1024.
const BASE = 32;

const mapLines = (story, convert) => ({
  ...story,
  inks: story.inks.map((ink) => ({ ...ink, lines: ink.lines.map(convert) })),
});

export const packStory = (story) =>
  mapLines(story, (line) => line.map((value) => value.toString(BASE).padStart(2, '0')).join(''));

export const unpackStory = (story) =>
  mapLines(story, (text) => text.match(/../g).map((digits) => parseInt(digits, BASE)));
