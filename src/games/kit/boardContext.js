import { createContext, useContext } from 'react';

export const BoardContext = createContext(null);
export const TouchContext = createContext(null);

/**
 * `{ width, height, slack, edges, unit }`: the board's size, how much taller it is than on the shortest screen, and the
 * screen's edges, all in units; and dp to a unit.
 */
export const useBoard = () => useContext(BoardContext);
