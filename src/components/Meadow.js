import { colors } from '../theme';
import { Hills } from './Hills';
import { Scatter } from './Scatter';

const SCENERY = [
  { name: 'sun', size: 68, top: '19%', right: '7%' },
  { name: 'cloud', size: 72, top: '23%', left: '4%' },
  { name: 'tulip', size: 40, top: '42%', left: '5%' },
  { name: 'sunflower', size: 44, top: '43%', right: '4%' },
];

export function Meadow() {
  return (
    <>
      <Hills top="42%" color={colors.meadow} />
      <Scatter pictures={SCENERY} />
    </>
  );
}
