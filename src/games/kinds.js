// The registry: one line a kind.
export { fishing } from './fishing/rounds.js';
export { jigsaw } from './jigsaw/rounds.js';
export { sentenceBus } from './sentenceBus/rounds.js';
export { memory } from './memory/rounds.js';
export { lanterns } from './lanterns/rounds.js';
export { workshop } from './workshop/rounds.js';
export { radicalHomes } from './radicalHomes/rounds.js';
export { lostStroke } from './lostStroke/rounds.js';
export { sudoku } from './sudoku/rounds.js';
export { wordBubbles } from './wordBubbles/rounds.js';
export { wordBridge } from './wordBridge/rounds.js';
export { wordMaze } from './wordMaze/rounds.js';
export { wordSlice } from './wordSlice/rounds.js';
export { typoHunt } from './typoHunt/rounds.js';
