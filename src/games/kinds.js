// The registry: one line a kind, in the groups characters, puzzles and words.
export { fishing } from './fishing/rounds.js';
export { torch } from './torch/rounds.js';
export { fog } from './fog/rounds.js';
export { wires } from './wires/rounds.js';
export { oddSheep } from './oddSheep/rounds.js';
export { toneCar } from './toneCar/rounds.js';
export { pinyinTrain } from './pinyinTrain/rounds.js';

export { jigsaw } from './jigsaw/rounds.js';
export { memory } from './memory/rounds.js';
export { lanterns } from './lanterns/rounds.js';
export { workshop } from './workshop/rounds.js';
export { radicalHomes } from './radicalHomes/rounds.js';
export { lostStroke } from './lostStroke/rounds.js';
export { sudoku } from './sudoku/rounds.js';

export { wordBubbles } from './wordBubbles/rounds.js';
export { wordBridge } from './wordBridge/rounds.js';
export { sentenceBus } from './sentenceBus/rounds.js';
export { wordMaze } from './wordMaze/rounds.js';
export { wordSlice } from './wordSlice/rounds.js';
export { typoHunt } from './typoHunt/rounds.js';
