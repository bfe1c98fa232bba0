import { createContext, useContext } from 'react';

export const BoardContext = createContext(null);
export const TouchContext = createContext(null);

/** `{ width, height, edges, unit }`: the board in units, the screen's edges in units, and dp to a unit. */
export const useBoard = () => useContext(BoardContext);
