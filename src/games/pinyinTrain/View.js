import { useTranslation } from 'react-i18next';
import { fonts } from '../../theme';
import { railwayTints } from '../../theme/games.js';
import { withTone } from '../../utils/pinyin.js';
import { At, Box, Enter, Glide, Letters, Loop, Spot, Tile, Zoom, useAfter, useBoard, useSound } from '../kit';
import { Railway, tracksOf } from './Railway.js';
import { ENGINE, Engine, MissingWagon, WAGON, Wagon } from './Train.js';

const DEPART_MS = 800;
const YARD_ZOOM = 1.25;
const wagonX = (index) => ENGINE.w + 2 + (index + 0.5) * WAGON.w;

/** An engine with its `children` as wagons behind it, standing on the rail at `y`. */
function Train({ y, glyph, steaming, leaving, delay, children }) {
  const { width } = useBoard();
  return (
    <At x={width / 2} y={y - ENGINE.h / 2} w={width} h={ENGINE.h} z={2}>
      <Enter from={{ x: 440 }} ms={700} delay={delay}>
        <Glide to={{ x: leaving ? -520 : 0 }} ms={750}>
          <Box w={width} h={ENGINE.h}>
            <At x={ENGINE.w / 2 + 4} y={ENGINE.h / 2} {...ENGINE}>
              <Engine glyph={glyph} steaming={steaming} />
            </At>
            {children.map((wagon, index) => (
              <At key={index} x={wagonX(index)} y={ENGINE.h - WAGON.h / 2} {...WAGON}>
                {wagon}
              </At>
            ))}
          </Box>
        </Glide>
      </Enter>
    </At>
  );
}

function Spelling({ part, load }) {
  return <Wagon {...(part === 'tone' ? { tone: load } : { text: load })} color={railwayTints.wagons[part]} />;
}

function Shunting({ round: { target, wagons }, made, solved }) {
  const { t } = useTranslation('games');
  const [main, ...sidings] = tracksOf(useBoard());
  const leaving = useAfter(solved, DEPART_MS);
  useSound('whistle', leaving);
  const next = wagons[made.length];
  const couplingOf = (index) => ({ x: wagonX(index), y: main - WAGON.h / 2 });
  const inYard = (index, { length }) => ({
    x: index === 2 && length === 3 ? 180 : 104 + (index % 2) * 152,
    y: sidings[Math.floor(index / 2)] - (WAGON.h * YARD_ZOOM) / 2,
  });

  return (
    <>
      <Train y={main} glyph={target.glyph} steaming={solved} leaving={leaving}>
        {wagons.map(({ part, answer }, index) =>
          index < made.length ? (
            <Enter key={part} from={{ x: 30, y: 40, scale: YARD_ZOOM }} ms={300}>
              <Spelling
                part={part}
                load={solved && index === wagons.length - 2 ? withTone(answer, wagons.at(-1).answer) : answer}
              />
            </Enter>
          ) : (
            <Loop key={part} to={index === made.length ? { scale: 1.1 } : {}} ms={520}>
              <MissingWagon color={railwayTints.wagons[part]} wanted={index === made.length} />
            </Loop>
          ),
        )}
      </Train>
      {solved ? (
        <At x={180} y={sidings[0] - 20} w={220}>
          <Enter>
            <Tile w={220} h={92}>
              <Letters text={target.pinyin} size={54} font={fonts.pinyin} />
            </Tile>
          </Enter>
        </At>
      ) : (
        <Spot
          stays
          id="coupling"
          label={t('pinyinTrain.coupling', { glyph: target.glyph })}
          {...couplingOf(made.length)}
          w={WAGON.w + 8}
          h={WAGON.h + 20}
        />
      )}
      {next?.loads.map((load, index) => (
        <Spot
          key={`${next.part}-${index}`}
          id={`${next.part}-${index}`}
          label={next.part === 'tone' ? t('tone', { tone: load }) : load}
          {...inYard(index, next.loads)}
          w={WAGON.w * YARD_ZOOM + 8}
          h={WAGON.h * YARD_ZOOM + 8}
          z={3}
        >
          <Enter from={{ x: index < 2 ? 260 : -260 }} ms={480}>
            <Zoom by={YARD_ZOOM}>
              <Spelling part={next.part} load={load} />
            </Zoom>
          </Enter>
        </Spot>
      ))}
    </>
  );
}

/** The finale: a train pulls in on every track, and between them they carry all the characters that were spelt. */
function Arrivals({ rounds }) {
  const tints = Object.values(railwayTints.wagons);
  return tracksOf(useBoard()).map((y, track) => {
    const [first, second] = [0, 1].map((seat) => rounds[(2 * track + seat) % rounds.length].target);
    const loads = [{ text: first.pinyin }, { text: second.glyph, font: fonts.text }, { text: second.pinyin }];
    return (
      <Train key={y} y={y} glyph={first.glyph} delay={track * 180} steaming>
        {loads.map((load, index) => (
          <Loop key={index} to={{ y: -8 }} ms={260} delay={index * 110}>
            <Wagon {...load} color={tints[(track + index) % tints.length]} />
          </Loop>
        ))}
      </Train>
    );
  });
}

export function PinyinTrainView(game) {
  return (
    <>
      <Railway />
      {game.finale ? <Arrivals rounds={game.rounds} /> : <Shunting key={game.roundIndex} {...game} />}
    </>
  );
}
