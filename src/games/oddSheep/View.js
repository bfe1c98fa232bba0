import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { feedback } from '../../services/feedback';
import { ranchTints } from '../../theme/games.js';
import {
  At,
  Drawing,
  Enter,
  Glide,
  Lineup,
  Loop,
  Spot,
  Trail,
  Zoom,
  arrange,
  useAfter,
  useBoard,
  useSound,
} from '../kit';
import { answerOf } from '../rules/questions.js';
import { roped } from './lasso.js';
import { Ranch, SHEEP, Sheep } from './Ranch.js';

const TIGHTEN_MS = 280;
const LEAP = { from: { turn: -8 }, to: { y: -30, turn: 12 }, ms: 330 };
const NOOSE = 'M84 96C10 108 -4 60 10 32C28 -2 104 -2 122 32C136 62 116 90 84 96q14 10 34 6';

function Noose({ zoom }) {
  return (
    <Enter from={{ scale: 1.7, turn: -40, opacity: 0 }} ms={TIGHTEN_MS}>
      <Drawing w={136 * zoom} h={112 * zoom} viewBox="-2 0 136 112">
        <G fill="none">
          <Path d={NOOSE} strokeWidth={9} />
          <Path d={NOOSE} stroke={ranchTints.rope} strokeWidth={5} />
        </G>
      </Drawing>
    </Enter>
  );
}

function Flock({ round: { target, flock }, moves, makeMove, solved, field }) {
  const { t } = useTranslation('games');
  const columns = flock.length > 6 ? 3 : 2;
  const step = { stepX: (field.w - 12) / columns, stepY: (field.h * columns) / flock.length };
  const zoom = Math.min(step.stepX / (SHEEP.w + 4), step.stepY / SHEEP.h, 1.3);
  const places = arrange(flock.length, { y: field.y, columns, ...step });
  const answer = answerOf({ target, options: flock });
  const finger = useSharedValue(places[0]);
  const [roping, setRoping] = useState(false);
  useSound('bleat', useAfter(solved, TIGHTEN_MS));

  // A loop may start on the grass or on any sheep.
  const rope = {
    position: finger,
    onHold: setRoping,
    onTrace(points) {
      const move = moves[roped(points, places)];
      return move ? makeMove(move) : feedback('whoosh');
    },
  };

  return (
    <>
      <Spot id="field" {...field} z={0} {...rope} onTouch={() => feedback('tap')} />
      {flock.map(({ glyph }, index) => (
        <Spot
          key={index}
          id={`sheep-${index}`}
          label={t('oddSheep.sheep', { number: index + 1, glyph })}
          {...places[index]}
          w={SHEEP.w * zoom}
          h={SHEEP.h * zoom}
          radius={40}
          {...rope}
        >
          <Glide to={solved && index !== answer ? { scale: 0.8, opacity: 0.45 } : {}} ms={TIGHTEN_MS}>
            <Enter from={{ x: 240, opacity: 0 }} delay={index * 25} ms={480}>
              <Loop from={{ turn: -2 }} to={{ turn: 2, y: -3 }} ms={900 + ((index * 170) % 700)}>
                <Zoom by={zoom}>
                  <Sheep glyph={glyph} found={solved && index === answer} />
                </Zoom>
              </Loop>
            </Enter>
          </Glide>
        </Spot>
      ))}
      {roping && <Trail position={finger} color={ranchTints.rope} thickness={7} />}
      {solved && (
        <At {...places[answer]} w={136 * zoom} z={2}>
          <Noose zoom={zoom} />
        </At>
      )}
    </>
  );
}

/** The finale: the sheep that were found leap about in turn. */
function Frolic({ rounds, fence }) {
  const { height } = useBoard();
  return (
    <Lineup
      items={rounds}
      w={SHEEP.w + 6}
      h={SHEEP.h + 20}
      top={fence + 20}
      bottom={height}
      source={{ x: 296, y: fence - 34 }}
      dance={LEAP}
    >
      {({ target }) => <Sheep glyph={target.glyph} found />}
    </Lineup>
  );
}

export function OddSheepView(game) {
  const { width, height, slack } = useBoard();
  const fence = 80 + slack * 0.2;
  const field = { x: width / 2, y: (fence + height) / 2, w: width, h: height - fence - 12 };
  return (
    <>
      <Ranch fence={fence} />
      {game.finale ? (
        <Frolic rounds={game.rounds} fence={fence} />
      ) : (
        <Flock key={game.roundIndex} {...game} field={field} />
      )}
    </>
  );
}
