import { Hills } from '../../components/Hills';
import { Picture } from '../../components/Picture';
import { colors } from '../../theme';

const SCENERY = [
  { name: 'sun', size: 68, top: '19%', right: '7%' },
  { name: 'cloud', size: 72, top: '23%', left: '4%' },
  { name: 'tulip', size: 40, bottom: '14%', left: '9%' },
  { name: 'sunflower', size: 44, bottom: '14%', right: '9%' },
];

export function Meadow() {
  return (
    <>
      <Hills top="49%" color={colors.meadow} />
      {SCENERY.map(({ name, size, ...place }) => (
        <Picture key={name} name={name} size={size} style={{ position: 'absolute', ...place }} />
      ))}
    </>
  );
}
