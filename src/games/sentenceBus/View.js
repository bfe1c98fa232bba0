import { useTranslation } from 'react-i18next';
import { streetTints } from '../../theme/games.js';
import { At, Box, Enter, Glide, Loop, Prop, Spot, Tile, Zoom, arrange, useAfter, useBoard, useSound } from '../kit';
import { Bus, SEAT, planBus } from './Bus.js';
import { seatsOf } from './rounds.js';
import { Street } from './Street.js';

const ANIMALS = ['panda', 'rabbit-face', 'tiger-face', 'pig-face', 'frog', 'fox', 'monkey-face', 'bear', 'cat-face'];
const SIT_DOWN_MS = 450;
const ROOMY_QUEUE = 3;

function Rider({ text, animal, cheering, beat }) {
  return (
    <Box {...SEAT}>
      <Prop
        name={animal}
        x={SEAT.w / 2}
        y={21}
        size={44}
        from={{ turn: -5 }}
        to={{ turn: 5, y: cheering ? -9 : 0 }}
        ms={cheering ? 240 : 1100 + beat * 130}
      />
      <At x={SEAT.w / 2 - 1} y={59} w={SEAT.w} h={48}>
        <Tile text={text} w={SEAT.w - 2} h={48} radius={12} />
      </At>
    </Box>
  );
}

/** One bus and its queue. It pulls in from the right and, when `leaving`, drives off to the left. */
function Stop({ round, number, seats, kerb, full, leaving, honking }) {
  const { t } = useTranslation('games');
  const { width, height } = useBoard();
  const aboard = useAfter(full, SIT_DOWN_MS);
  const plan = planBus(round.orders[0].words.length);
  // A short bus is drawn larger, as far as the road and the sky allow.
  const zoom = Math.min(1.4, (width - 8) / plan.w, (kerb - 14) / plan.h);
  const centre = { x: width / 2, y: kerb - 10 - (plan.h * zoom) / 2 };
  const onBoard = ({ x, y }) => ({ x: centre.x + (x - plan.w / 2) * zoom, y: centre.y + (y - plan.h / 2) * zoom });

  const queue = round.riders.filter((rider) => rider.seat === undefined);
  const lawn = height - kerb - 10;
  const columns = queue.length <= 2 * ROOMY_QUEUE && (queue.length !== 4 || lawn > 220) ? ROOMY_QUEUE : 4;
  const size = Math.min(columns === ROOMY_QUEUE ? 1.35 : 1.05, lawn / Math.ceil(queue.length / columns) / 88);
  const places = arrange(queue.length, { y: height - lawn / 2, stepX: 84 * size, stepY: 88 * size, columns });

  const figures = round.riders.map(({ text }, index) => (
    <Rider
      key={index}
      text={text}
      animal={ANIMALS[(index + number * 4) % ANIMALS.length]}
      cheering={full}
      beat={index}
    />
  ));

  return (
    <>
      <At {...centre} w={plan.w * zoom} h={plan.h * zoom}>
        <Enter from={{ x: 480 }} ms={700}>
          <Glide to={{ x: leaving ? -620 : 0 }} ms={800} delay={honking ? 1900 : 0}>
            <Loop to={honking ? { y: -14, turn: 2 } : { y: aboard ? -3 : 0 }} ms={220}>
              <Zoom by={zoom}>
                <Bus plan={plan} color={streetTints.buses[number % streetTints.buses.length]}>
                  {seats.map(
                    (seat, index) =>
                      seat !== undefined &&
                      (aboard || !queue.includes(round.riders[index])) && (
                        <At key={index} {...plan.seats[seat]} {...SEAT}>
                          {figures[index]}
                        </At>
                      ),
                  )}
                </Bus>
              </Zoom>
            </Loop>
          </Glide>
        </Enter>
      </At>
      {plan.seats.map((place, seat) => (
        <Spot
          key={seat}
          id={`seat-${seat}`}
          label={t('sentenceBus.seat', { number: seat + 1 })}
          {...onBoard(place)}
          w={SEAT.w * zoom}
          h={SEAT.h * zoom}
        />
      ))}
      {queue.map((rider, position) => {
        const index = round.riders.indexOf(rider);
        const seated = seats[index] !== undefined;
        if (seated && aboard) return null;
        return (
          <Spot
            key={index}
            id={`rider-${index}`}
            label={rider.text}
            say={rider.speaks && rider}
            {...(seated ? onBoard(plan.seats[seats[index]]) : places[position])}
            w={SEAT.w * size}
            h={SEAT.h * size}
            z={2}
            scale={seated ? zoom / size : 1}
          >
            <Enter delay={position * 50}>
              <Zoom by={size}>{figures[index]}</Zoom>
            </Enter>
          </Spot>
        );
      })}
    </>
  );
}

export function SentenceBusView({ rounds, round, roundIndex, made, solved, finale }) {
  const kerb = 238 + useBoard().slack * 0.55;
  // The sentence stays in view while it is read out, and leaves in the finale.
  const leaving = useAfter(solved && roundIndex < rounds.length - 1, SIT_DOWN_MS + 100) || finale;
  useSound('horn', leaving);
  return (
    <>
      <Street kerb={kerb} />
      <Stop
        key={roundIndex}
        round={round}
        number={roundIndex}
        seats={seatsOf(round, made)}
        kerb={kerb}
        full={solved}
        leaving={leaving}
        honking={finale}
      />
    </>
  );
}
