import { tablet } from '../theme';
import { useAppWidth } from './useAppWidth';

/** How much larger than on a phone to draw the bars at a screen's head and foot. What lies between fits its own box. */
export const useTabletScale = () => (useAppWidth() >= tablet.leastWidth ? tablet.scale : 1);
