import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

const NARROWEST = 360;
const UPRIGHT_RATIO = 0.6;

/** The app is upright, so in a wide window it is narrower than the window. */
export function useAppWidth() {
  const { width, height } = useWindowDimensions();
  return width > height && width > sizes.column ? Math.max(NARROWEST, height * UPRIGHT_RATIO) : width;
}
