import { colors } from '../../theme';
import { hiveTints } from '../../theme/games.js';
import { At, Box, Enter, Letters, Tile, useBoard } from '../kit';
import { isWord } from '../rules/words.js';
import { wrapTokens } from '../rules/wrapTokens.js';

export const BANNER_HEIGHT = 80;
const LETTERS_A_LINE = 10;
const WORD_SPACE = 0.25;

/** The phrase so far. What is still to come shows faintly, except the characters that the child must find by ear. */
export function Banner({ round: { tokens, steps, unshown }, walked, y }) {
  const { width, unit } = useBoard();
  const rows = wrapTokens(tokens, LETTERS_A_LINE, (token) => (isWord(token) ? token.text.length + WORD_SPACE : 0.6));
  const widest = Math.max(...rows.map(({ w }) => w));
  const size = Math.min(54, (BANNER_HEIGHT - 12) / rows.length, (width - 40) / widest);

  function face(token, glyph, index) {
    if (!isWord(token)) return <Letters text={glyph} size={size * 0.8} />;
    const step = steps.findIndex(({ place }) => place === token.place) + index;
    if (step < walked) {
      return (
        <Enter from={{ y: 40, scale: 1.8, opacity: 0 }}>
          <Letters text={glyph} size={size * 0.88} />
        </Enter>
      );
    }
    const slot = { borderRadius: 7 * unit, backgroundColor: step === walked ? hiveTints.honey : colors.faint };
    return (
      <Box w={size - 3} style={slot}>
        <Letters text={unshown.includes(glyph) ? '?' : glyph} size={size * 0.72} color={colors.muted} />
      </Box>
    );
  }

  return (
    <>
      <At x={width / 2} y={y} w={width} h={BANNER_HEIGHT}>
        <Tile w={widest * size + 24} h={BANNER_HEIGHT} />
      </At>
      {rows.flatMap((row, line) =>
        row.tokens.flatMap((token) =>
          [...token.text].map((glyph, index) => (
            <At
              key={`${token.place}-${index}`}
              x={width / 2 + (token.start - row.w / 2 + index + 0.5 + WORD_SPACE / 2) * size}
              y={y + (line - (rows.length - 1) / 2) * size}
              w={size}
            >
              {face(token, glyph, index)}
            </At>
          )),
        ),
      )}
    </>
  );
}
