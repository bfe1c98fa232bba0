import { Prop } from './Prop.js';

/** Turns slowly in the board's top right corner. */
export function Sun() {
  return <Prop name="sun" x={318} y={34} size={56} oneWay to={{ turn: 360 }} ms={30000} />;
}
