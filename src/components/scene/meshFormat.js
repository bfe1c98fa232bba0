// A picture's mesh is `{ edge, layers }`: the rings of its side wall, and its colours from the outline's ink upwards,
// each `{ color, points, triangles }`. Lists of numbers are stored as text, two base-36 digits to a number.

/** Points lie on a square grid of this side, y down. */
export const MESH_GRID = 1224;
export const LARGEST_NUMBER = 36 ** 2 - 1;

export const packNumbers = (numbers) => numbers.map((number) => number.toString(36).padStart(2, '0')).join('');
export const unpackNumbers = (text) => text.match(/../g).map((digits) => parseInt(digits, 36));
export const unpackPoints = (text) => text.match(/..../g).map(unpackNumbers);
