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
  const tellOthers = (id) => touches.forEach((touch, other) => (touch.accompanied ||= other !== id));
  return {
    down(id, now) {
      touches.set(id, { at: now, accompanied: false });
      tellOthers(id);
    },
    up: tellOthers,
    isPalm(id, now) {
      const { at, accompanied } = touches.get(id);
      return accompanied && now - at > PALM_AFTER_MS;
    },
  };
}
