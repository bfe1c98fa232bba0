import { Path } from 'react-native-svg';
import { Drawing } from './scenery.js';

const MARKS = { 1: 'M8 20H32', 2: 'M9 29L31 11', 3: 'M8 12L20 29L32 12', 4: 'M9 11L31 29' };

export function ToneMark({ tone, size }) {
  return (
    <Drawing w={size} viewBox="0 0 40 40">
      <Path d={MARKS[tone]} fill="none" strokeWidth={4.5} />
    </Drawing>
  );
}
