// The registry: one line a kind.
export { fishing } from './fishing/rounds.js';
export { jigsaw } from './jigsaw/rounds.js';
export { sentenceBus } from './sentenceBus/rounds.js';
