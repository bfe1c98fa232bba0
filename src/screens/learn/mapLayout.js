export const STOP_HEIGHT = 132;
export const MIDDLE = STOP_HEIGHT / 2;
export const DISC = 78;
export const SIGN_WIDTH = 96;

const BENDS = [-0.9, 0.8, -0.7, 1, -1, 0.7];
const LANDMARK = { least: 52, most: 92, pitch: 170 };
const TRIFLE = 36;

export const stopX = (index, width) => width / 2 + BENDS.at(index % BENDS.length) * Math.min(width * 0.2, 104);

/** Spreads pictures over the ground between `from` and `to`: landmarks where they fit, or else one trifle. */
function spotsBetween(from, to, least) {
  const room = Math.abs(to - from);
  const count = Math.max(1, Math.round(room / LANDMARK.pitch));
  if (room < TRIFLE) return [];
  return Array.from({ length: count }, (_, place) => {
    const large = room >= least && place % 2 === 0;
    return {
      large,
      size: large ? Math.min(LANDMARK.most, room - 6) : TRIFLE,
      x: from + ((to - from) * (place + 0.5)) / count,
    };
  });
}

/** Where things stand beside a stop. Its sign is on the wider side, and 芽芽 on the other. */
export function layOutStop({ index, width, signed, current }) {
  const x = stopX(index, width);
  const wide = x < width / 2 ? 1 : -1;
  const [wideEdge, narrowEdge] = wide > 0 ? [width, 0] : [0, width];
  const clear = DISC / 2 + 12;
  const hostSize = Math.min(DISC, Math.abs(narrowEdge - x) - DISC / 2);
  return {
    x,
    signX: x + wide * (clear + SIGN_WIDTH / 2),
    host: { size: hostSize, x: x - (wide * (DISC + hostSize)) / 2, facing: wide },
    spots: [
      ...spotsBetween(x + wide * (clear + (signed ? SIGN_WIDTH : 0)), wideEdge, LANDMARK.least),
      ...spotsBetween(x - wide * (clear + (current ? hostSize : 0)), narrowEdge, LANDMARK.most),
    ],
  };
}
