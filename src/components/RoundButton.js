import { sizes } from '../theme';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Tap } from './Tap';
import { useTabletScale } from './useTabletScale';

/** Its face is an `icon` or a `picture`. */
export function RoundButton({ icon, picture, size, style, children, ...rest }) {
  const scale = useTabletScale();
  const side = size ?? sizes.childTarget * scale;
  return (
    <Tap round style={[{ width: side, height: side }, style]} {...rest}>
      {picture ? <Picture name={picture} size={side * 0.56} /> : <Icon name={icon} size={side / 2} />}
      {children}
    </Tap>
  );
}
