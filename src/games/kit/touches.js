const PALM_AFTER_MS = 600;

/** What a tap on a spot means: a `move` to make, or a piece to `select` (null puts it down). */
export function readTap(id, selected, moves) {
  const sources = new Set(moves.map((move) => move.from));
  // A lone tool, such as the hook, is always in hand.
  const inHand = selected ?? (sources.size === 1 ? moves[0].from : null);
  const move = moves.find(({ from, to }) => (to ? from === inHand && to === id : from === id));
  if (move) return { move };
  return { select: sources.has(id) ? id : null };
}

/** Whether every move that a spot offers has been tried and missed. */
export function isRuledOut(id, moves, missed) {
  const own = moves.filter(({ from, to }) => from === id || to === id);
  return own.length > 0 && own.every((move) => missed.some(({ from, to }) => from === move.from && to === move.to));
}

/** A touch that rested while another came or went is a palm, so lifting it is no tap. */
export function createPalmWatch() {
  const touches = new Map();
  let events = 0;
  return {
    down(id, now) {
      events += 1;
      touches.set(id, { events, at: now });
    },
    isPalm(id, now) {
      const touch = touches.get(id);
      return touch.events !== events && now - touch.at > PALM_AFTER_MS;
    },
    up() {
      events += 1;
    },
  };
}
