import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { gameTints } from '../../theme/games.js';
import { gorgeTints } from '../../theme/gamesWords.js';
import { At, Drawing, Enter, Glide, Letters, Loop, Spot, Sprite, Tile, arrange, useBoard, useSound } from '../kit';
import { isWord } from '../rules/words.js';
import { Gorge } from './Gorge.js';
import { PLANK, laySpans } from './layout.js';
import { Walker } from './Walker.js';

const GRIP = { w: 110, h: 66 };
const FLAG_X = 342;
const CHICKS = [0, 1, 2];

function Plank({ token, w = PLANK.w, dancing }) {
  return (
    <Loop to={{ y: dancing ? -7 : 0 }} ms={260} delay={(token.place ?? 0) * 90}>
      {isWord(token) ? (
        <Tile text={token.text} w={w - 2} h={PLANK.h} radius={8} color={gorgeTints.plank} />
      ) : (
        <Tile w={w - 2} h={PLANK.h} radius={8} color={gorgeTints.plank}>
          <At x={w / 2 + 2} y={PLANK.h / 2} w={30}>
            <Letters text={token.text} size={26} />
          </At>
        </Tile>
      )}
    </Loop>
  );
}

function Gap({ picture }) {
  return (
    <>
      <Drawing {...PLANK}>
        <Rect
          x={3}
          y={2}
          width={PLANK.w - 6}
          height={PLANK.h - 4}
          rx={8}
          fill={gameTints.haloFill}
          stroke={colors.highlight}
          strokeDasharray="7 7"
        />
      </Drawing>
      <At x={PLANK.w / 2} y={PLANK.h / 2} w={44}>
        {picture ? <Sprite name={picture} size={42} /> : <Letters text="?" size={34} color={colors.highlight} />}
      </At>
    </>
  );
}

/** The finale: a rainbow rises from the river, and chicks run over the new bridge. */
function Parade({ deck, y }) {
  return (
    <>
      <At x={180} y={y} w={120}>
        <Enter ms={700}>
          <Sprite name="rainbow" size={120} />
        </Enter>
      </At>
      {CHICKS.map((chick) => (
        <At key={chick} x={240 - chick * 52} y={deck - 22} w={40} z={3}>
          <Enter from={{ x: -420 }} ms={1400} delay={chick * 140}>
            <Loop from={{ scaleX: -1 }} to={{ scaleX: -1, y: -12 }} ms={190} delay={chick * 60}>
              <Sprite name="baby-chick" size={40} />
            </Loop>
          </Enter>
        </At>
      ))}
    </>
  );
}

export function WordBridgeView({ rounds, round, roundIndex, made, solved, finale }) {
  const { t } = useTranslation('gamesWords');
  const { width, height } = useBoard();
  const river = height - 142 - (height - 420) * 0.3;
  const spans = useMemo(() => laySpans(round, { width, river }), [round, width, river]);
  const planks = spans.flatMap((span) => span.planks);
  const open = planks[round.gaps[made.length]?.place];
  const midstream = (river + height) / 2 + 4;
  const isLast = roundIndex === rounds.length - 1;
  const hostSize = Math.min(84, river / spans.length - 40);
  useSound('splash', made.length === 0);

  return (
    <>
      <Gorge spans={spans} river={river} />
      {isLast && (
        <At x={FLAG_X} y={spans.at(-1).deck - 18} w={38}>
          <Sprite name="triangular-flag" size={38} />
        </At>
      )}
      {planks
        .filter((plank) => !round.gaps.some(({ place }) => place === plank.place))
        .map((plank) => (
          <At key={plank.place} x={plank.x} y={plank.y} w={plank.w} h={PLANK.h}>
            <Plank token={plank} w={plank.w} dancing={solved} />
          </At>
        ))}
      {open && (
        <Spot
          key={`gap-${roundIndex}-${open.place}`}
          id={`gap-${open.place}`}
          label={t('wordBridge.gap')}
          x={open.x}
          y={open.y}
          {...GRIP}
        >
          <Gap picture={open.picture} />
        </Spot>
      )}
      {round.gaps.slice(0, made.length + 1).flatMap(({ place, planks: afloat }, gap) =>
        arrange(afloat.length, { y: midstream, stepX: 116, stepY: (height - river) * 0.47, columns: 3 }).map(
          (spot, index) => {
            const settled = gap < made.length;
            const laid = settled && afloat[index].text === planks[place].text;
            const { x, y } = laid ? planks[place] : spot;
            const id = `plank-${place}-${index}`;
            return (
              <Spot
                key={`${roundIndex}-${id}`}
                id={id}
                label={afloat[index].text}
                x={x}
                y={y}
                {...GRIP}
                z={2}
                scale={laid ? 1 : 1.08}
              >
                <Glide to={settled && !laid ? { x: 240, opacity: 0 } : {}}>
                  <Enter from={{ x: -300, opacity: 0 }} ms={700}>
                    <Loop
                      from={settled ? {} : { y: 3, turn: -2 }}
                      to={settled ? {} : { y: -3, turn: 2 }}
                      ms={1100 + index * 170}
                    >
                      <Plank token={laid ? planks[place] : afloat[index]} dancing={solved} />
                    </Loop>
                  </Enter>
                </Glide>
              </Spot>
            );
          },
        ),
      )}
      <Walker
        key={roundIndex}
        decks={spans.map(({ deck }) => deck)}
        span={open?.span ?? spans.length - 1}
        x={open ? Math.max(hostSize * 0.36, open.x - PLANK.w / 2 - hostSize * 0.34) : isLast ? FLAG_X - 40 : Infinity}
        size={hostSize}
        mood={solved ? 'cheer' : 'point'}
      />
      {finale && <Parade deck={spans.at(-1).deck} y={midstream} />}
    </>
  );
}
