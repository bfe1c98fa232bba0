import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import {
  At,
  Box,
  CueTile,
  Enter,
  Glide,
  Lineup,
  Prop,
  Spot,
  Zoom,
  arrange,
  useAfter,
  useBoard,
  useSound,
} from '../kit';
import { answerOf } from '../rules/questions.js';
import { Airfield } from './Airfield.js';
import { BALLOON, Balloon } from './Balloon.js';
import { Cloud, SleepyFace } from './Cloud.js';

const ANIMALS = ['dog-face', 'hamster', 'cat-face', 'pig-face', 'cow-face', 'panda', 'frog'];
const PASSENGER = { w: 80, h: 108 };
const CLIMB_IN_MS = 300;
const DRIFT = { from: { y: 6, turn: -3 }, to: { y: -8, turn: 3 }, ms: 800 };
const animalOf = (number, index) => ANIMALS[(number * 3 + index) % ANIMALS.length];

function Passenger({ animal, index, ...cue }) {
  return (
    <Box {...PASSENGER}>
      <Prop name={animal} x={40} y={22} size={48} from={{ turn: -6 }} to={{ turn: 6 }} ms={1000 + index * 170} />
      <At x={39} y={72} w={72}>
        <CueTile {...cue} size={72} index={index} />
      </At>
    </Box>
  );
}

function Flight({ round, roundIndex, made, moves, makeMove, solved, ground }) {
  const { t } = useTranslation('games');
  const { width, height } = useBoard();
  const zoom = Math.min(1.36, (ground - 26) / BALLOON.h);
  const middle = { x: width / 2, y: ground - (BALLOON.h * zoom) / 2 };
  const cloud = { x: middle.x, y: middle.y + BALLOON.glyphY * zoom };
  const basket = { x: middle.x, y: middle.y + BALLOON.basketY * zoom };
  const places = arrange(round.options.length, { y: (ground + height) / 2 + 4, stepX: 348 / round.options.length });
  const answer = answerOf(round);

  const finger = useSharedValue(cloud);
  const rubbing = useSharedValue(false);
  const dozing = useAnimatedStyle(() => ({ opacity: rubbing.get() ? 0 : 1 }));
  const aboard = useAfter(solved, CLIMB_IN_MS);
  useSound('flame', aboard);

  function onRubbed() {
    const rub = moves.find(({ from }) => from === 'cloud');
    if (rub) makeMove({ ...rub, rubbed: true });
  }

  return (
    <>
      <At {...middle} w={BALLOON.w * zoom} h={BALLOON.h * zoom} z={2}>
        <Glide to={aboard ? { x: 70, y: -ground - 120, scale: 0.6 } : {}} ms={1300}>
          <Enter from={{ scale: 0.8, opacity: 0 }}>
            <Zoom by={zoom}>
              <Balloon
                glyph={round.target.glyph}
                number={roundIndex}
                passenger={aboard && animalOf(roundIndex, answer)}
              />
            </Zoom>
          </Enter>
        </Glide>
      </At>
      <Cloud
        {...cloud}
        zoom={zoom}
        finger={finger}
        rubbing={rubbing}
        taps={made.filter(({ from, rubbed }) => from === 'cloud' && !rubbed).length}
        cleared={solved}
      />
      <At {...cloud} w={120 * zoom} z={3}>
        <Animated.View style={dozing}>{made.length === 0 && <SleepyFace zoom={zoom} />}</Animated.View>
      </At>
      <Spot
        id="cloud"
        label={made.length > 0 ? round.target.glyph : t('fog.cloud')}
        {...cloud}
        w={260 * zoom}
        h={200 * zoom}
        position={finger}
        onHold={(held) => rubbing.set(held)}
        onTrace={onRubbed}
      />
      <Spot id="basket" label={t('fog.basket')} {...basket} w={120 * zoom} h={80 * zoom} />
      {round.options.map(
        (option, index) =>
          !(aboard && index === answer) && (
            <Spot
              key={index}
              id={`passenger-${index}`}
              label={t('games:listen', { number: index + 1 })}
              say={option.sound}
              {...(solved && index === answer ? basket : places[index])}
              {...PASSENGER}
              z={4}
            >
              <Glide to={made.length > 0 ? {} : { scale: 0.8, opacity: 0.55 }} ms={250}>
                <Enter from={{ x: 200, opacity: 0 }} delay={index * 60}>
                  <Passenger
                    animal={animalOf(roundIndex, index)}
                    index={index}
                    picture={round.target.picture && option.picture}
                    pinyin={option.pinyin}
                  />
                </Enter>
              </Glide>
            </Spot>
          ),
      )}
    </>
  );
}

/** The finale: every balloon is in the air at once. */
function Flotilla({ rounds, ground }) {
  return (
    <Lineup
      items={rounds}
      w={BALLOON.w}
      h={BALLOON.h + 16}
      top={0}
      bottom={ground}
      source={{ x: 180, y: ground }}
      dance={DRIFT}
    >
      {(round, index) => (
        <Balloon glyph={round.target.glyph} number={index} passenger={animalOf(index, answerOf(round))} />
      )}
    </Lineup>
  );
}

export function FogView(game) {
  const { height, slack } = useBoard();
  const ground = height - 128 - slack * 0.2;
  return (
    <>
      <Airfield ground={ground} />
      {game.finale ? (
        <Flotilla rounds={game.rounds} ground={ground} />
      ) : (
        <Flight key={game.roundIndex} {...game} ground={ground} />
      )}
    </>
  );
}
