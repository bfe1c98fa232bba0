import { lift, press, slide } from './fingers';

const PALM = 0;
const FINGER = 1;
const palmDown = slide(press([], PALM, [900, 900]), PALM, [905, 910]);
const bothDown = slide(press(palmDown, FINGER, [100, 500]), FINGER, [700, 500]);

test('a finger writes while a palm rests, and the palm leaves no line afterwards', () => {
  const { trails, line } = lift(bothDown, FINGER);
  expect(line).toEqual([
    [100, 500],
    [700, 500],
  ]);
  expect(lift(slide(trails, PALM, [700, 700]), PALM).line).toBeNull();
});

test('a palm that lifts first does not end the line', () => {
  const { trails, line } = lift(bothDown, PALM);
  expect(line).toBeNull();
  expect(lift(trails, FINGER).line).toHaveLength(2);
});

test('a palm that drags further than the finger is still not the pen', () => {
  expect(lift(slide(bothDown, PALM, [100, 900]), FINGER).line).toHaveLength(2);
});
