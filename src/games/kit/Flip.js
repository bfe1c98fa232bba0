import { Glide } from './motion.js';
import { At, Box } from './scenery.js';

const HALF_TURN_MS = 130;
const EDGE_ON = { scaleX: 0.01, opacity: 0 };

/** A card that turns over between its `back` and its children. */
export function Flip({ faceUp, w, h = w, back, children }) {
  const side = (content, showing) => (
    <At x={w / 2} y={h / 2} w={w} h={h}>
      <Glide to={showing ? {} : EDGE_ON} ms={HALF_TURN_MS} delay={showing ? HALF_TURN_MS : 0}>
        {content}
      </Glide>
    </At>
  );
  return (
    <Box w={w} h={h}>
      {side(back, !faceUp)}
      {side(children, faceUp)}
    </Box>
  );
}
