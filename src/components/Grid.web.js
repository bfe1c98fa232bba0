import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Freeze } from 'react-freeze';

/** On a hidden screen every cell measures nothing, and an unfrozen list would render them all. */
export function Grid(props) {
  return (
    <Freeze freeze={!useIsFocused()}>
      <FlashList {...props} />
    </Freeze>
  );
}
