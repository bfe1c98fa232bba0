import { Icon } from '../../components/Icon';
import { useLearner } from '../../stores/learner';
import { fonts } from '../../theme';
import { kitTints } from '../../theme/games.js';
import { useBoard } from './boardContext.js';
import { Letters, Sprite, Tile } from './scenery.js';

/** Stands for a character without showing it: its picture, else a loudspeaker whose colour goes by `index`. */
export function CueTile({ picture, pinyin, size, index }) {
  const { unit } = useBoard();
  const { showPinyin } = useLearner();
  if (picture) {
    return (
      <Tile w={size}>
        <Sprite name={picture} size={size * 0.72} />
      </Tile>
    );
  }
  return (
    <Tile w={size} color={kitTints.speakers[index % kitTints.speakers.length]}>
      <Icon name="volume-2" size={size * (showPinyin ? 0.38 : 0.55) * unit} />
      {showPinyin && <Letters text={pinyin} size={size * 0.25} font={fonts.pinyin} />}
    </Tile>
  );
}
