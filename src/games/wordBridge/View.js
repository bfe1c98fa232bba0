import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { At, Enter, Glide, Loop, Prop, Spot, arrange, useAfter, useBoard, useSound } from '../kit';
import { Gorge } from './Gorge.js';
import { PLANK, laySpans } from './layout.js';
import { Parade } from './Parade.js';
import { Gap, Plank } from './Plank.js';
import { Walker } from './Walker.js';

const GRIP = { w: 110, h: 66 };
const FLAG_X = 342;
const DRIFT_MS = 500;

/** The planks that float in for one `gap`. Once it is `filled`, the others drift on. */
function Driftwood({ planks, gap, river, filled, dancing }) {
  const { height } = useBoard();
  const gone = useAfter(filled, DRIFT_MS);
  const depth = height - river;
  const places = arrange(planks.length, { y: river + depth / 2 + 4, stepX: 116, stepY: depth * 0.47, columns: 3 });
  return planks.map((plank, index) => {
    const laid = filled && plank.text === gap.text;
    if (gone && !laid) return null;
    const { x, y } = laid ? gap : places[index];
    const id = `plank-${gap.place}-${index}`;
    return (
      <Spot key={id} id={id} label={plank.text} x={x} y={y} {...GRIP} z={2} scale={laid ? 1 : 1.08}>
        {laid ? (
          <Plank token={gap} color={colors.white} dancing={dancing} />
        ) : (
          <Glide to={filled ? { x: 240, opacity: 0 } : {}} ms={DRIFT_MS}>
            <Enter from={{ x: -300, opacity: 0 }} ms={700}>
              <Loop from={{ y: 3, turn: -2 }} to={{ y: -3, turn: 2 }} ms={1100 + index * 170}>
                <Plank token={plank} color={colors.white} />
              </Loop>
            </Enter>
          </Glide>
        )}
      </Spot>
    );
  });
}

export function WordBridgeView({ rounds, round, roundIndex, made, solved, finale }) {
  const { t } = useTranslation('games');
  const { width, height, slack } = useBoard();
  const river = height - 142 - slack * 0.3;
  const spans = useMemo(() => laySpans(round, { width, river }), [round, width, river]);
  const decks = spans.map(({ deck }) => deck);
  const tokens = spans.flatMap((span) => span.planks);
  const standing = tokens.filter((token) => !round.gaps.some(({ place }) => place === token.place));
  const open = tokens[round.gaps[made.length]?.place];
  const isLast = roundIndex === rounds.length - 1;
  const hostSize = Math.min(76, river / spans.length - 40);
  const across = { span: spans.length - 1, x: isLast ? FLAG_X - 48 : Infinity };
  const goal = open ? { span: open.span, x: Math.max(hostSize * 0.42, open.x - PLANK.w / 2 - hostSize / 3) } : across;
  useSound('splash', made.length === 0);

  return (
    <>
      <Gorge spans={spans} river={river} />
      {finale && <Parade first={decks[0]} last={decks.at(-1)} />}
      {isLast && <Prop name="triangular-flag" x={FLAG_X} y={decks.at(-1) - 18} size={38} />}
      <Fragment key={roundIndex}>
        {standing.map((token) => (
          <At key={token.place} x={token.x} y={token.y} w={token.w} h={PLANK.h}>
            <Plank token={token} dancing={solved} />
          </At>
        ))}
        {open && (
          <Spot key={open.place} id={`gap-${open.place}`} label={t('wordBridge.gap')} x={open.x} y={open.y} {...GRIP}>
            <Gap picture={open.picture} />
          </Spot>
        )}
        {round.gaps.slice(0, made.length + 1).map(({ place, planks }, index) => (
          <Driftwood
            key={place}
            planks={planks}
            gap={tokens[place]}
            river={river}
            filled={index < made.length}
            dancing={solved}
          />
        ))}
        <Walker decks={decks} {...goal} size={hostSize} mood={solved ? 'cheer' : 'point'} />
      </Fragment>
    </>
  );
}
