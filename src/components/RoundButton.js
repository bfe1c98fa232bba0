import { sizes } from '../theme';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Tap } from './Tap';

/** Its face is an `icon` or a `picture`. */
export function RoundButton({ icon, picture, size = sizes.childTarget, style, children, ...rest }) {
  return (
    <Tap round style={[{ width: size, height: size }, style]} {...rest}>
      {picture ? <Picture name={picture} size={size * 0.56} /> : <Icon name={icon} size={size / 2} />}
      {children}
    </Tap>
  );
}
