import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStillness } from '../../components/useStillness';
import { HINT_AT_MISSES } from '../rules/play.js';
import { Audition } from './Audition.js';
import { BoardContext, TouchContext } from './boardContext.js';
import { boxUnder, fitBoard } from './geometry.js';
import { GuideHand } from './GuideHand.js';
import { createPalmWatch, readTap } from './touches.js';

const gestureOf = (move) => move && { from: move.from, to: move.to, trace: move.trace };

// Tests read their next move from the board's id.
function describeForTests({ turn, demonstrating, best }, choices) {
  const [wrong, explore] = ['wrong', 'explore'].map((result) =>
    gestureOf(choices.find((move) => move?.result === result)),
  );
  return `game-board ${JSON.stringify({ turn, demonstrating, best: gestureOf(best), wrong, explore })}`;
}

/** Turns taps and drops on a view's Spots into the game's moves, and shows the hand. */
export function Board({ screen, above, below, game, children }) {
  const board = useMemo(() => fitBoard(screen, above, below), [screen, above, below]);
  const { moves, best, missed, turn, demonstrating, prompt, makeMove } = game;
  const [boxes] = useState(() => new Map());
  const [palms] = useState(createPalmWatch);
  const [tapped, setTapped] = useState(null);
  // A drag may prove to be a wobbly second tap, so lifting a piece does not yet put down the one that was tapped.
  const [lifted, setLifted] = useState(null);
  const ofThisTurn = (piece) => (piece?.turn === turn ? piece.id : null);
  const selected = ofThisTurn(lifted) ?? ofThisTurn(tapped);
  const still = useStillness(`${turn} ${selected}`);
  // A quick second tap can come before the first has rendered.
  const lastTapped = useRef(null);

  const lift = (id) => setLifted({ id, turn });

  function select(id) {
    lastTapped.current = { id, turn };
    setTapped(lastTapped.current);
  }

  function tap(id, onSelected) {
    const meaning = readTap(id, ofThisTurn(lastTapped.current), moves);
    if (meaning.move) return makeMove(meaning.move);
    if (meaning.select) onSelected();
    return select(meaning.select);
  }

  function drop(id, point) {
    const places = [...boxes.values()].filter((box) => box.id !== id && moves.some((move) => move.to === box.id));
    const place = boxUnder(point, places);
    const move = place && moves.find(({ from, to }) => from === id && to === place.id);
    select(null);
    if (move) makeMove(move);
  }

  const hint = missed.length >= HINT_AT_MISSES ? best : undefined;
  // Waiting must not win the answer, so after stillness the hand visits every choice.
  const choices = best?.question === undefined ? [best] : moves.filter((move) => move.question === best.question);
  const showsAnswer = Boolean(hint) || demonstrating;
  const touch = { boxes, palms, moves, selected, hint, missed, tap, lift, drop };

  return (
    <BoardContext value={board}>
      <TouchContext value={touch}>
        <View
          testID={process.env.EXPO_PUBLIC_EMULATOR_HOST && describeForTests(game, choices)}
          style={[styles.board, board.frame]}
        >
          {children}
          {best && prompt.audition && <Audition spotIds={prompt.audition} />}
          {best && (showsAnswer || still) && <GuideHand key={turn} moves={showsAnswer ? [best] : choices} />}
        </View>
      </TouchContext>
    </BoardContext>
  );
}

const styles = StyleSheet.create({ board: { position: 'absolute', zIndex: 0, userSelect: 'none' } });
