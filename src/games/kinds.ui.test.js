import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { seedLearner } from '../../e2e/support/seedLearner';
import { lessonsOf, loadLessonPack } from '../course';
import * as kinds from './kinds.js';
import { SegmentPlayer, prepareSegment } from './kit/SegmentPlayer.js';

jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(20));
const board = () => JSON.parse(screen.getByTestId(/^game-board /).props.testID.replace('game-board ', ''));
const layOut = (view, height) => fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height } } });

async function firstSegmentOf(kindId) {
  for (const { id } of lessonsOf('curriculum')) {
    const pack = await loadLessonPack(id);
    const segment = pack.segments.find(({ kind }) => kind === kindId);
    if (segment) return prepareSegment({ pack, segment });
  }
}

beforeAll(() => {
  seedLearner({ age: 6 });
});

test.each(Object.keys(kinds))('%s opens on a phone, and a screen reader can make its first move', async (kindId) => {
  render(<SegmentPlayer {...await firstSegmentOf(kindId)} onItem={jest.fn()} />, { wrapper: GestureHandlerRootView });
  const game = screen.getByTestId(/^game /);
  game.children.forEach((bar) => layOut(bar, 80));
  layOut(game, 844);
  await settle();

  const { turn, best } = board();
  for (const id of [best.from, best.to].filter(Boolean))
    fireEvent(screen.getByTestId(`spot-${id}`), 'accessibilityAction');
  await settle();
  expect(board().turn).not.toBe(turn);
});
