import { DISC, layOutStop, SIGN_WIDTH } from './mapLayout';

test.each([320, 390, 820])('at %i wide, all that stands beside a stop is on screen and overlaps nothing', (width) => {
  for (let index = 0; index < 6; index++) {
    const { x, signX, host, spots } = layOutStop({ index, width, signed: true, current: true });
    const row = [{ x, size: DISC }, { x: signX, size: SIGN_WIDTH }, host, ...spots].sort((a, b) => a.x - b.x);
    const edges = [0, ...row.flatMap((thing) => [thing.x - thing.size / 2, thing.x + thing.size / 2]), width];
    edges.slice(1).forEach((edge, place) => expect(edge - edges[place]).toBeGreaterThan(-0.01));
    expect(spots.length).toBeGreaterThan(0);
  }
});
