import { create } from 'zustand';

const MOST_URGENT_FIRST = ['storageFull', 'signInAgain', 'damaged', 'refused', 'unreachable'];

/** These tell of something past, so only the parent's reading ends them. */
export const DISMISSIBLE = ['damaged', 'refused'];

export const useTroubles = create(() => ({}));

export function setTrouble(kind, present) {
  if (hasTrouble(kind) !== present) useTroubles.setState({ [kind]: present });
}

const mostUrgent = (troubles) => MOST_URGENT_FIRST.find((kind) => troubles[kind]) ?? null;

/** What the parent should be told about their data, worded by `sync:trouble.<kind>`; null when all is well. */
export const useDataTrouble = () => useTroubles(mostUrgent);
export const hasTrouble = (kind) => Boolean(useTroubles.getState()[kind]);
export const dismissTrouble = (kind) => setTrouble(kind, false);
export const clearTroubles = () => useTroubles.setState({}, true);
