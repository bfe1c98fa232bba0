import Feather from '@expo/vector-icons/Feather';
import { colors } from '../theme';

export function Icon({ name, size = 28, color = colors.ink }) {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
