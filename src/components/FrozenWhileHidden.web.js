import { useIsFocused } from '@react-navigation/native';
import { Freeze } from 'react-freeze';

/** On a hidden screen every cell measures nothing, and an unfrozen list would render them all. */
export function FrozenWhileHidden({ children }) {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
