import { distance } from '../../../../src/learning/polyline.js';
import { leastBy, spreadEvery } from './lines.js';
import { warpOnto } from './warp.js';

const COARSE_STEP = 30;
const CLEAR_MAJORITY = 0.7;

// Each point of an old form votes for the later part that it lies on once the two are laid over each other.
function voteOnOwners(lines, parts) {
  const coarse = lines.map((line) => spreadEvery(line, COARSE_STEP));
  const marks = parts.flatMap((part, owner) =>
    part.flatMap((line) => spreadEvery(line, COARSE_STEP)).map((at) => ({ at, owner })),
  );
  const votes = warpOnto(coarse, parts.flat()).map((line) =>
    line.map((point) => leastBy(marks, ({ at }) => distance(at, point)).owner),
  );
  return { coarse, votes };
}

export function pointsByPart(lines, parts) {
  const { coarse, votes } = voteOnOwners(lines, parts);
  const owners = votes.flat();
  return parts.map((_, owner) => coarse.flat().filter((__, index) => owners[index] === owner));
}

// Numbers each line by the connected patch of ink that it lies in.
function patchesOf(lines) {
  let patches = lines.map((_, index) => index);
  lines.forEach((line, a) =>
    lines.forEach((other, b) => {
      const touches = [line[0], line.at(-1)].some((tip) => other.some((point) => distance(tip, point) < COARSE_STEP));
      if (touches) patches = patches.map((patch) => (patch === patches[b] ? patches[a] : patch));
    }),
  );
  return patches;
}

// Deals an old form's lines out to the parts that they become, keeping joined ink together where it clearly agrees.
// Parts that move apart would tear a line that they shared, so with `insists` a bare majority will do.
export function dealOut(lines, parts, { insists } = {}) {
  const { coarse, votes } = voteOnOwners(lines, parts);
  const shareOf = (ballots, owner) => ballots.filter((vote) => vote === owner).length / ballots.length;
  const winnerOf = (ballots) => leastBy(parts.keys(), (owner) => -shareOf(ballots, owner));
  const patches = patchesOf(coarse);

  function deal(patchMajority, lineMajority) {
    const owners = votes.map((own, index) => {
      const patch = votes.filter((_, other) => patches[other] === patches[index]).flat();
      if (shareOf(patch, winnerOf(patch)) >= patchMajority) return winnerOf(patch);
      return shareOf(own, winnerOf(own)) >= lineMajority ? winnerOf(own) : null;
    });
    const hands = parts.map((_, owner) => lines.filter((__, index) => owners[index] === owner));
    return owners.includes(null) || hands.some((hand) => !hand.length) ? null : hands;
  }
  return deal(CLEAR_MAJORITY, CLEAR_MAJORITY) ?? (insists ? (deal(0, 0) ?? deal(CLEAR_MAJORITY, 0)) : null);
}
