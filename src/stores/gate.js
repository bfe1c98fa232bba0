import { deviceNote } from './notes';
import { createQuestion } from './question';

const MISSES_BEFORE_WAIT = 3;
const WAIT_SECONDS = 60;

const { useQuestion, ask, answer } = createQuestion();

// The wait is kept as seconds still to serve, so neither a restart nor a turned clock shortens it.
const penalty = deviceNote('gate', { misses: 0, waitSeconds: 0 });

// True from signing in until a child is chosen.
let justSignedIn = false;

export const hasJustSignedIn = () => justSignedIn;

export function setJustSignedIn(value) {
  justSignedIn = value;
}

export const askGate = () => ask();
export const useGateAsked = () => useQuestion() !== null;
export const useGateWait = () => penalty.useValue().waitSeconds;
export const leaveGate = () => answer(false);

export function passGate() {
  penalty.set({ misses: 0, waitSeconds: 0 });
  answer(true);
}

export const missGate = () =>
  penalty.set(({ misses }) =>
    misses + 1 < MISSES_BEFORE_WAIT ? { misses: misses + 1, waitSeconds: 0 } : { misses: 0, waitSeconds: WAIT_SECONDS },
  );

export const serveGateSecond = () =>
  penalty.set(({ misses, waitSeconds }) => ({ misses, waitSeconds: Math.max(0, waitSeconds - 1) }));
