import { At, Enter, Glide, Letters, Lineup, Loop, Spot, useAfter, useBoard, useSound } from '../kit';
import { Bath, TUB_HEIGHT } from './Bath.js';
import { Bubble, WordBubble } from './Bubble.js';

const MERGE_MS = 280;
const MERGED_SIZE = 200;
const HOST_ROOM = 72;

/** A ring, so that no bubble stands between two others. With an odd count, its opening is above 芽芽. */
function ringOf(count, centre, size) {
  const first = count % 2 === 1 ? 0 : 0.5;
  const reach = { x: centre.x - size / 2 - 10, y: Math.min(150, centre.y - size / 2 - 12) };
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * (index + first)) / count;
    return { x: centre.x + reach.x * Math.sin(angle), y: centre.y - reach.y * Math.cos(angle) };
  });
}

/** The finale: every word comes bobbing back. */
function Froth({ rounds, rim }) {
  return (
    <Lineup items={rounds} w={116} top={4} bottom={rim - HOST_ROOM} source={{ x: 180, y: rim }}>
      {(round, index) => <WordBubble round={round} size={112} tint={index} />}
    </Lineup>
  );
}

export function WordBubblesView({ rounds, round, roundIndex, solved, finale }) {
  const { width, height } = useBoard();
  const merged = useAfter(solved, MERGE_MS);
  useSound('sparkle', merged);

  const rim = height - TUB_HEIGHT;
  const centre = { x: width / 2, y: (rim - HOST_ROOM) / 2 + 8 };
  const size = Math.min(centre.y * 0.65, 116) + (round.bubbles.length === 3 ? 18 : 0);
  const ring = ringOf(round.bubbles.length, centre, size);

  // A word's bubble waits unseen from the start of its round, so that its picture has loaded when it shows.
  function poseOfWord(index) {
    if (index < roundIndex || finale) return { y: -centre.y, scale: 0.5, opacity: 0 };
    return merged ? {} : { scale: 0.6, scaleX: 1.6, opacity: 0 };
  }

  return (
    <>
      <Bath cheering={solved} />
      {round.bubbles.map(({ glyph }, index) => {
        const order = solved ? round.word.text.indexOf(glyph) : -1;
        const place = order < 0 ? ring[index] : { x: centre.x + (order - 0.5) * size * 0.7, y: centre.y };
        const gone = order < 0 ? solved && { scale: 1.4, opacity: 0 } : merged && { opacity: 0 };
        return (
          <Spot key={`${roundIndex}-${index}`} id={`bubble-${index}`} label={glyph} {...place} w={size} radius={size}>
            <Glide to={gone || {}} ms={160}>
              <Enter
                from={{ x: centre.x - ring[index].x, y: rim - ring[index].y, scale: 0 }}
                ms={620}
                delay={index * 70}
              >
                <Loop from={{ y: 5, scaleX: 1.03 }} to={{ y: -5, scaleX: 0.97 }} ms={1200 + index * 190}>
                  <Bubble size={size} tint={index + roundIndex}>
                    <Letters text={glyph} size={size * 0.56} />
                  </Bubble>
                </Loop>
              </Enter>
            </Glide>
          </Spot>
        );
      })}
      {rounds.slice(0, roundIndex + 1).map((each, index) => (
        <At key={index} {...centre} w={MERGED_SIZE} z={2}>
          <Glide to={poseOfWord(index)} ms={index < roundIndex ? 600 : 220}>
            <WordBubble round={each} size={MERGED_SIZE} tint={index} />
          </Glide>
        </At>
      ))}
      {finale && <Froth rounds={rounds} rim={rim} />}
    </>
  );
}
