import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { seedLearner } from '../../e2e/support/seedLearner';
import { lessonsOf, loadLessonPack } from '../course';
import { voice } from '../services/voice';
import * as kinds from './kinds.js';
import { SegmentPlayer, prepareSegment } from './kit/SegmentPlayer.js';
import { Bee } from './wordMaze/Bee.js';

jest.useFakeTimers();
// The board gives its moves away only in a build for tests.
process.env.EXPO_PUBLIC_EMULATOR_HOST = 'localhost';

const settle = (ms = 20) => act(() => jest.advanceTimersByTimeAsync(ms));
const board = () => JSON.parse(screen.getByTestId(/^game-board /).props.testID.replace('game-board ', ''));
const layOut = (view, height) => fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height } } });

// A browser skips such a style, and a phone hands it to native code.
const hasNaN = ({ props }) => Object.values(StyleSheet.flatten(props.style) ?? {}).some(Number.isNaN);

async function firstSegmentOf(kindId) {
  for (const { id } of lessonsOf('curriculum')) {
    const pack = await loadLessonPack(id);
    const segment = pack.segments.find(({ kind }) => kind === kindId);
    if (segment) return { pack, segment };
  }
}

async function open(request) {
  const prepared = await prepareSegment(request);
  render(<SegmentPlayer {...prepared} onItem={jest.fn()} />, { wrapper: GestureHandlerRootView });
  const game = screen.getByTestId(/^game /);
  game.children.forEach((bar) => layOut(bar, 80));
  layOut(game, 844);
  await settle();
  return prepared.rounds;
}

const activate = (id) => fireEvent(screen.getByTestId(`spot-${id}`), 'accessibilityAction');

async function makeMove({ from, to } = board().best) {
  [from, to].filter(Boolean).forEach(activate);
  await settle();
}

async function listenFor(seconds) {
  const say = jest.spyOn(voice, 'say');
  for (let beat = 0; beat < seconds * 4; beat += 1) await settle(250);
  return say.mock.calls.flat();
}

beforeAll(() => {
  seedLearner({ age: 6 });
});
afterEach(() => jest.restoreAllMocks());

test.each(Object.keys(kinds))('%s opens on a phone, and a screen reader can make its first move', async (kindId) => {
  await open(await firstSegmentOf(kindId));
  const { turn } = board();
  await makeMove();
  expect(board().turn).not.toBe(turn);
  expect(screen.root.findAll(hasNaN).length).toBe(0);
});

test('a word that was laid is heard out before the next is asked for', async () => {
  await open(await firstSegmentOf('wordBridge'));
  let finishWord;
  jest.spyOn(voice, 'say').mockReturnValue(new Promise((resolve) => (finishWord = resolve)));
  const prompt = jest.spyOn(voice, 'announce');
  await makeMove();
  expect(prompt).not.toHaveBeenCalled();

  finishWord(true);
  await settle();
  expect(prompt).toHaveBeenCalledTimes(1);
});

test('a mended character and its word are heard out before the next round', async () => {
  await open(await firstSegmentOf('lostStroke'));
  jest.spyOn(voice, 'say').mockReturnValue(new Promise(() => {}));
  await makeMove();
  await settle(2500);
  expect(board().turn).toBe('0.1.0');
});

test.each(['toneCar', 'pinyinTrain'])('%s does not call a wrong choice by the right sound', async (kindId) => {
  const [{ target }] = await open(await firstSegmentOf(kindId));
  const say = jest.spyOn(voice, 'say');
  await makeMove(board().wrong);
  expect(say).toHaveBeenLastCalledWith([expect.stringContaining('再'), target.sound]);
});

describe('by finger', () => {
  const spotOf = (id) => screen.UNSAFE_getByProps({ id });

  async function wobbleOn(id) {
    const [pan, tap] = spotOf(id).findByType(GestureDetector).props.gesture.toGestureArray();
    tap.handlers.onBegin();
    pan.handlers.onBegin({ absoluteX: 0, absoluteY: 0 });
    pan.handlers.onStart();
    await settle();
    pan.handlers.onEnd({ absoluteX: 0, absoluteY: 10 }, true);
    await settle();
  }

  test('a second tap that wobbles still joins two bubbles', async () => {
    await open(await firstSegmentOf('wordBubbles'));
    const { from, to } = board().best;
    activate(from);
    await wobbleOn(to);
    expect(board().turn).toBe('0.1.0');
  });

  test('the bee follows a finger that crosses two cells before the screen has caught up', async () => {
    const [{ path }] = await open(await firstSegmentOf('wordMaze'));
    const { centres } = screen.UNSAFE_getByType(Bee).props;
    const { position, onHold } = spotOf('bee').props;
    act(() => {
      onHold(true);
      for (const cell of path.slice(1, 3)) {
        position.set(centres[cell]);
        jest.advanceTimersByTime(40);
      }
    });
    expect(board().turn).toBe('0.2.0');
    await settle();
  });
});

describe('a choice of loudspeakers', () => {
  async function rubTheCloud() {
    const pack = await loadLessonPack('1a-01');
    const [round] = await open({ pack, segment: { id: '1a-01-1', kind: 'fog', characterIds: ['你'] } });
    await makeMove();
    return round;
  }

  test('speaks by itself, one after another', async () => {
    const { options } = await rubTheCloud();
    expect(await listenFor(6)).toEqual(options.map(({ sound }) => sound));
  });

  test('keeps quiet once the child has touched one', async () => {
    await rubTheCloud();
    activate('passenger-0');
    expect(await listenFor(6)).toEqual([]);
  });
});
