import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { loadCards } from '../../course';
import { voice } from '../../services/voice';
import { EvolutionPlayer } from './EvolutionPlayer';

jest.mock('../useBox', () => {
  const box = { width: 352, height: 560 };
  return { useBox: () => [box] };
});
jest.useFakeTimers();

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function play(card) {
  const say = jest
    .spyOn(voice, 'say')
    .mockImplementation(async () => {})
    .mockClear();
  const onDone = jest.fn();
  render(
    <GestureHandlerRootView>
      <EvolutionPlayer card={card} onDone={onDone} />
    </GestureHandlerRootView>,
  );
  await wait(100);
  return { say, onDone };
}

test('a part story tells of the meaning, says its sound part as that arrives, and is done once in 6 to 10 seconds', async () => {
  const [card] = await loadCards(['妈']);
  const { say, onDone } = await play(card);
  expect(screen.getByTestId('evolution-title')).toHaveTextContent('“女”的图画');
  const [ofMeaning, ofSound] = card.origin.split(/(?<=。)/);
  await wait(3000);
  expect(say.mock.calls).toEqual([[[card, ofMeaning]]]);

  await wait(2900);
  expect(say).toHaveBeenLastCalledWith([{ text: '马', pinyin: 'mǎ' }, ofSound]);
  expect(onDone).not.toHaveBeenCalled();
  await wait(4100);
  expect(screen.getByTestId('evolution-title')).toHaveTextContent('今天的字');

  fireEvent.press(screen.getByTestId('evolution-replay'));
  await wait(10_000);
  expect(onDone).toHaveBeenCalledTimes(1);
});

test('an origin too long to end in time waits for the sound part, and a rare part goes by its school name', async () => {
  const [flower] = await loadCards(['花']);
  const origin = '花和草一样，都是从泥土里慢慢长出来的植物，所以用草字头。下面的“化”提示读音。';
  const { say } = await play({ ...flower, origin });
  expect(screen.getByTestId('evolution-title')).toHaveTextContent('“草字头”的图画');
  await wait(6000);
  expect(say).toHaveBeenLastCalledWith([{ text: '化', pinyin: 'huà' }, origin]);
});
