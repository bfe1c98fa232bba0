import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { villageTints } from '../../theme/games.js';
import { At, Box, Drawing, Enter, Glide, Letters, Lineup, Loop, Spot, Zoom, arrange, useBoard } from '../kit';
import { HOUSE, House, Village, WINDOWS } from './Village.js';

const BALLOON = { w: 84, h: 104 };
const STAR = 'M48 4L66 26L93 37L78 61L76 90L48 83L20 90L18 61L3 37L30 26Z';

const Balloon = memo(function Balloon({ glyph, index }) {
  return (
    <Loop from={{ y: 4, turn: -3 }} to={{ y: -4, turn: 3 }} ms={1400 + index * 190}>
      <Box {...BALLOON}>
        <Drawing {...BALLOON}>
          <Path d="M32 80L34 92M52 80L50 92" strokeWidth={2} />
          <Path d="M31 91H53L50 102H34Z" fill={colors.wood} strokeWidth={2.5} />
          <Path d="M31 83Q2 64 2 41A40 39 0 0 1 82 41Q82 64 53 83Z" fill={villageTints.balloons[index]} />
          <Circle cx={42} cy={41} r={32} fill={colors.white} strokeWidth={2} />
        </Drawing>
        <At x={42} y={40} w={64}>
          <Letters text={glyph} size={47} />
        </At>
      </Box>
    </Loop>
  );
});

/** The finale: night falls, and every character that got home shines as a star. */
function Stars({ glyphs, sky }) {
  return (
    <Lineup items={glyphs} w={96} top={0} bottom={sky - 10} source={{ x: 180, y: sky + 100 }}>
      {(glyph) => (
        <Box w={96}>
          <Drawing w={96}>
            <Path d={STAR} fill={villageTints.litWindow} />
          </Drawing>
          <At x={48} y={51} w={56}>
            <Letters text={glyph} size={42} />
          </At>
        </Box>
      )}
    </Lineup>
  );
}

export function RadicalHomesView({ rounds, round: { houses, balloons }, roundIndex, made, solved, finale }) {
  const { t } = useTranslation('games');
  const { height, slack } = useBoard();
  const lane = height - 4 - slack * 0.1;
  const sky = lane - HOUSE.h;
  const plots = arrange(houses.length, { y: lane - HOUSE.h / 2 + 2, stepX: 119 });
  const rows = balloons.length > 3 ? 2 : 1;
  const zoom = Math.min(1.25, (sky - 12) / rows / BALLOON.h);
  const places = arrange(balloons.length, { y: sky / 2 + 2, stepX: 116, stepY: (sky - 8) / 2.1, columns: 3 });

  const arrivals = (house) => made.filter((move) => move.house === house);
  function windowOf(arrival) {
    const pane = WINDOWS[arrivals(arrival.house).indexOf(arrival)];
    const plot = plots[arrival.house];
    return { x: plot.x - HOUSE.w / 2 + pane.x, y: plot.y - HOUSE.h / 2 + pane.y };
  }

  return (
    <>
      <Village lane={lane} night={finale} />
      {finale && (
        <Stars glyphs={[...new Set(rounds.flatMap((each) => each.balloons.map(({ glyph }) => glyph)))]} sky={sky} />
      )}
      <Fragment key={roundIndex}>
        {houses.map((house, index) => (
          <Spot key={index} id={`house-${index}`} label={t('radicalHomes.house', house)} {...plots[index]} {...HOUSE}>
            <Enter from={{ y: 90, scale: 0 }} delay={index * 80}>
              <Loop to={{ y: solved ? -8 : 0 }} ms={260} delay={index * 90}>
                <House
                  {...house}
                  color={villageTints.roofs[index]}
                  guests={arrivals(index)
                    .map((move) => move.question)
                    .join('')}
                />
              </Loop>
            </Enter>
          </Spot>
        ))}
        {balloons.map(({ glyph, sound }, index) => {
          const arrival = made.find((move) => move.balloon === index);
          return (
            <Spot
              key={glyph}
              id={`balloon-${index}`}
              label={glyph}
              say={sound}
              {...(arrival ? windowOf(arrival) : places[index])}
              w={BALLOON.w * zoom}
              h={BALLOON.h * zoom}
              radius={40}
              z={2}
            >
              <Glide to={arrival ? { scale: 0.4, opacity: 0 } : {}} ms={320}>
                <Enter from={{ y: -160, opacity: 0 }} delay={index * 60} ms={700}>
                  <Zoom by={zoom}>
                    <Balloon glyph={glyph} index={index} />
                  </Zoom>
                </Enter>
              </Glide>
            </Spot>
          );
        })}
      </Fragment>
    </>
  );
}
