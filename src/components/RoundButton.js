import { sizes } from '../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';

export function RoundButton({ icon, size = sizes.childTarget, style, ...rest }) {
  return (
    <Tap round style={[{ width: size, height: size }, style]} {...rest}>
      <Icon name={icon} size={size / 2} />
    </Tap>
  );
}
