import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { seedLearner } from '../../../../e2e/support/seedLearner';
import { loadLessonPack } from '../../../course';
import { voice } from '../../../services/voice';
import { MeetInScene } from './MeetInScene';

jest.mock('../../../services/auth', () => ({}));
jest.mock('../../../components/useBox', () => {
  const box = { width: 352, height: 560 };
  return { useBox: () => [box] };
});
jest.useFakeTimers();

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('any object says its name, and the starred one goes on to its story', async () => {
  seedLearner({ age: 3 });
  const pack = await loadLessonPack('nature-1');
  const say = jest.spyOn(voice, 'say');
  render(
    <GestureHandlerRootView>
      <MeetInScene pack={pack} card={pack.cards[0]} known={[]} />
    </GestureHandlerRootView>,
  );
  await wait(100);
  expect(screen.queryByTestId('hint-hand')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: '火' }));
  await wait(1700);
  expect(say).toHaveBeenLastCalledWith(expect.objectContaining({ glyph: '火' }));
  expect(screen.getByTestId('hint-hand')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: '日，在星星下面' }));
  await wait(1700);
  expect(screen.getByTestId('meet-日')).toBeOnTheScreen();
});
