import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';
import { colors } from '../../theme';
import { orchardTints } from '../../theme/games.js';
import { At, Drawing, Enter, Glide, Letters, Lineup, Loop, Spot, Sprite, arrange, useBoard, useSound } from '../kit';
import { hangApples } from './layout.js';
import { Apple, JAR, Jar, Orchard } from './Orchard.js';
import { appleId } from './rounds.js';

const FRESH = 80;
const WINDFALL = 52;

function Swaying({ beat, wildly, children }) {
  const turn = wildly ? 10 : 2;
  return (
    <Loop from={{ turn: -turn }} to={{ turn }} ms={wildly ? 260 : 1400 + (beat % 4) * 170}>
      {children}
    </Loop>
  );
}

/** The finale: every grub leaves the jar as a butterfly, carrying the character that was put right. */
function Butterflies({ glyphs, hem, jar }) {
  const { height } = useBoard();
  return (
    <Lineup items={glyphs} w={68} h={124} top={hem + 20} bottom={height} source={jar} z={4}>
      {(glyph) => (
        <>
          <Loop to={{ scaleX: 0.55 }} ms={170}>
            <Sprite name="butterfly" size={64} />
          </Loop>
          <Apple glyph={glyph} size={58} />
        </>
      )}
    </Lineup>
  );
}

export function TypoHuntView({ rounds, round, roundIndex, made, solved, finale }) {
  const { t } = useTranslation('games');
  const { width, height, slack } = useBoard();
  const hem = 226 + slack * 0.7;
  const { apples, size, boughs } = useMemo(() => hangApples(round, { width, hem }), [round, width, hem]);
  const spoiled = apples.find(({ place, index }) => place === round.slip.place && index === round.slip.index);
  const caught = made.length > 0;
  const jar = caught ? { x: 62, y: hem + 58 } : { x: 76, y: (hem + height) / 2 + 14 };
  const { options, target } = round.mend;
  useSound('whoosh', finale);

  return (
    <>
      <Orchard hem={hem} boughs={boughs} />
      <Spot
        id="jar"
        label={t('typoHunt.jar')}
        {...jar}
        w={JAR.w + 36}
        h={JAR.h + 32}
        radius={32}
        scale={caught ? 0.9 : 1.15}
      >
        <Glide to={{ opacity: finale ? 0 : 1 }}>
          <Jar grubs={roundIndex + Number(caught)} />
        </Glide>
      </Spot>
      <Fragment key={roundIndex}>
        {apples.map((apple, beat) => {
          const id = appleId(apple.place, apple.index);
          const fallen = caught && apple === spoiled;
          return apple.mark ? (
            <At key={id} {...apple.at} w={size}>
              <Letters text={apple.glyph} size={size * 0.6} />
            </At>
          ) : (
            <Spot
              key={id}
              id={id}
              label={apple.glyph}
              {...(fallen ? { x: jar.x + 76, y: jar.y + 20 } : apple.at)}
              w={size}
              radius={size}
              z={2}
              scale={fallen ? WINDFALL / size : 1}
            >
              <Glide to={fallen ? { turn: -24, opacity: solved ? 0 : 1 } : {}}>
                <Enter delay={beat * 40}>
                  <Swaying beat={beat} wildly={solved}>
                    <Apple glyph={apple.glyph} size={size} color={fallen ? orchardTints.bruised : undefined} />
                  </Swaying>
                </Enter>
              </Glide>
            </Spot>
          );
        })}
        {caught && !solved && (
          <Spot id="stalk" label={t('typoHunt.stalk')} {...spoiled.at} w={Math.max(size, 68)} radius={size}>
            <Drawing w={size}>
              <Circle
                cx={size / 2}
                cy={size / 2}
                r={size / 2 - 3}
                fill={colors.cream}
                stroke={colors.highlight}
                strokeDasharray="6 7"
              />
            </Drawing>
          </Spot>
        )}
        {caught &&
          arrange(options.length, { y: height - 44 - slack * 0.1, stepX: FRESH + 8 }).map((place, index) => {
            const { glyph } = options[index];
            const hung = solved && glyph === target.glyph;
            return (
              <Spot
                key={glyph}
                id={`fresh-${index}`}
                label={glyph}
                {...(hung ? spoiled.at : place)}
                w={FRESH}
                radius={FRESH}
                z={3}
                scale={hung ? size / FRESH : 1}
              >
                <Glide to={solved && !hung ? { x: 120, turn: 160, opacity: 0 } : {}}>
                  <Enter from={{ x: -260, turn: -300, opacity: 0 }} ms={600}>
                    <Swaying beat={index} wildly={hung}>
                      <Apple glyph={glyph} size={FRESH} />
                    </Swaying>
                  </Enter>
                </Glide>
              </Spot>
            );
          })}
      </Fragment>
      {finale && <Butterflies glyphs={rounds.map(({ mend }) => mend.target.glyph)} hem={hem} jar={jar} />}
    </>
  );
}
