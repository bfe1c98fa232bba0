import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { seedLearner } from '../../../e2e/support/seedLearner';
import { MessageDialog } from '../../components/MessageDialog';
import { library, loadCards, loadLessonPack } from '../../course';
import { placeAt } from '../../learning/testing/places';
import { engine, runsOnDevice } from '../../services/speech/engine';
import { useSpeaking } from '../../services/voice';
import { getActiveChildId } from '../../stores/family';
import { getPlace, getReviewItems } from '../../stores/learner';
import { recordItem } from '../../stores/learnerActions';
import { queuedEvents } from '../../stores/queue';
import { ReviewSittingScreen } from '../review/ReviewSittingScreen';
import { WATERING_MS } from '../review/Watering';
import { LessonScreen } from './LessonScreen';

jest.mock('../../services/auth', () => ({}));
jest.mock('../../games/loadGames', () => ({ loadGames: async () => require('../../games/kit/SegmentPlayer') }));
jest.mock('../../services/speech/engine', () => ({
  engine: {
    isRecognitionAvailable: () => true,
    addListener: jest.fn(() => ({ remove() {} })),
    start: jest.fn(),
    abort: jest.fn(),
  },
  runsOnDevice: jest.fn(),
  isDenied: async () => false,
  askPermission: async () => true,
}));
jest.useFakeTimers();

const lessonId = '1a-04';
const PAD_SIZE = 352;
const DRAWN = { includeHiddenElements: true };
const navigation = { goBack: jest.fn(), replace: jest.fn() };

const attempts = () => queuedEvents(getActiveChildId()).filter(({ type }) => type === 'attempt');

/** Lets time pass, and then gives each measured view a size, as a phone would. */
async function wait(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  const measured = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () => {
    for (const { props } of measured) {
      const layout = { width: 390, height: StyleSheet.flatten(props.style)?.flex ? 560 : 80 };
      props.onLayout({ nativeEvent: { layout }, persist() {} });
    }
  });
}

async function show(content) {
  render(
    <GestureHandlerRootView>
      {content}
      <MessageDialog />
    </GestureHandlerRootView>,
  );
  for (const ms of [50, 50, 500]) await wait(ms);
}

async function openLesson({ id = lessonId, ...where }, learner) {
  seedLearner(learner);
  await recordItem({ lessonId: id, place: placeAt(await loadLessonPack(id), where) });
  await show(<LessonScreen route={{ params: { lessonId: id } }} navigation={navigation} />);
}

async function press(testID, ms = 500) {
  fireEvent.press(screen.getAllByTestId(testID)[0]);
  await wait(ms);
}

async function say(transcript) {
  await press('microphone');
  const listeners = Object.fromEntries(engine.addListener.mock.calls);
  listeners.result({ results: [{ transcript }] });
  listeners.end();
  await wait(50);
}

async function write(glyph) {
  const [{ strokes }] = await loadCards([glyph]);
  for (const { median } of strokes) {
    const { handlers } = getByGestureTestId('ink');
    const touches = median.map(([x, y]) => ({
      changedTouches: [{ id: 0, x: (x * PAD_SIZE) / 1024, y: (y * PAD_SIZE) / 1024 }],
    }));
    handlers.onTouchesDown(touches[0]);
    touches.forEach((touch) => handlers.onTouchesMove(touch));
    handlers.onTouchesUp(touches.at(-1));
    await wait(50);
  }
  await wait(1800);
}

beforeEach(() => {
  jest.clearAllMocks();
  runsOnDevice.mockResolvedValue(true);
});

test.each([
  ['recognise', 0, 'evolution-stop-modern'],
  ['recognise', 3, 'option-日'],
  ['recognise', 16, 'words'],
  ['recognise', 17, 'sentence'],
  ['practise', 0, /^game 1a-04-1/],
  ['test', 4, 'gaps-left-2'],
  ['results', 0, 'results-passed'],
])('%s shows its item %i', async (step, item, testID) => {
  await openLesson({ step, item });
  expect(screen.getByTestId(testID)).toBeOnTheScreen();
});

test('hammering where the next button will be turns no page', async () => {
  await openLesson({ step: 'recognise', item: 16 });
  await press('next', 50);
  for (let knock = 0; knock < 5; knock++) {
    fireEvent(screen.getByTestId('awaited-button'), 'responderGrant');
    await wait(250);
  }
  expect(screen.queryByTestId('next')).toBeNull();
  await wait(300);
  expect(screen.getByTestId('next')).toBeOnTheScreen();
});

test('Read scores each try and makes one attempt of the best', async () => {
  await openLesson({ step: 'read', item: 2 });
  await say('闪');
  expect(screen.getByTestId('read-score')).toHaveTextContent('60 分');
  await say('山');
  await wait(1500);
  expect(engine.start).toHaveBeenCalledWith(expect.objectContaining({ requiresOnDeviceRecognition: true }));
  expect(attempts()).toMatchObject([{ characterId: '山', step: 'read', score: 100 }]);
});

test('a recogniser that may send audio away is offered only where the parent chose that', async () => {
  runsOnDevice.mockResolvedValue(false);
  await openLesson({ step: 'read' }, { speech: 'device' });
  expect(screen.getByTestId('read-unavailable')).toBeOnTheScreen();
  expect(screen.queryByTestId('microphone')).toBeNull();
  screen.unmount();
  await openLesson({ step: 'read' }, { speech: 'any' });
  expect(engine.start).not.toHaveBeenCalled();
  await press('microphone');
  expect(engine.start).toHaveBeenCalledTimes(1);
});

test('taken away by the rest lock, a lesson closes the microphone, falls silent and keeps its place', async () => {
  await openLesson({ step: 'read', item: 2 });
  await say('闪');
  await wait(500);
  expect(screen.getByLabelText('第一声')).toBeOnTheScreen();
  await press('microphone');
  screen.unmount();
  expect(engine.abort).toHaveBeenCalledTimes(2);
  expect(getPlace(lessonId)).toMatchObject({ step: 'read', item: 2, draft: { score: 60 } });

  await openLesson({ step: 'recognise', item: 16 });
  fireEvent.press(screen.getByTestId('prompt'));
  expect(useSpeaking.getState()).toBe(true);
  screen.unmount();
  expect(useSpeaking.getState()).toBe(false);
});

test('a three-year-old follows a dot, sees no pinyin and writes once', async () => {
  await openLesson({ step: 'write', item: 2, known: ['山'] }, { age: 3 });
  expect(screen.getByTestId('start-dot', DRAWN)).toBeOnTheScreen();
  expect(screen.queryByText('shān')).toBeNull();
  await write('山');
  expect(screen.getByTestId('square-川')).toBeOnTheScreen();
});

test('an eight-year-old writes again from memory, and both goes are one attempt', async () => {
  await openLesson({ step: 'write', item: 2 }, { age: 8 });
  await write('山');
  expect(screen.queryByTestId('stroke-outline', DRAWN)).toBeNull();
  expect(screen.queryByText('山', DRAWN)).toBeNull();
  await write('山');
  expect(attempts()).toMatchObject([{ characterId: '山', step: 'write', score: 100 }]);
});

test('the results give a sticker, and open the book that the child can now read', async () => {
  const [book] = await library.loadShelves();
  await openLesson({ id: book.lessonId, step: 'results' });
  expect(screen.queryByLabelText('这一课的贴纸')).toBeNull();
  await press('gift');
  expect(screen.getByLabelText('这一课的贴纸')).toBeOnTheScreen();
  await press('new-book');
  expect(navigation.replace).toHaveBeenCalledWith('Reader', { itemId: book.id });
});

test('the close button, or Back on Android, asks before leaving', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openLesson({ step: 'test' });
  if (Platform.OS === 'android') await act(async () => listen.mock.lastCall[1]());
  else await press('leave');
  expect(navigation.goBack).not.toHaveBeenCalled();
  await press('message-confirm');
  expect(navigation.goBack).toHaveBeenCalledTimes(1);
});

test('a review asks each character as it was missed, and shows its evolution after a miss', async () => {
  runsOnDevice.mockResolvedValue(false);
  seedLearner({ due: [{ characterId: '山', step: 'write' }, { characterId: '水', step: 'read' }, '日'] });
  await show(<ReviewSittingScreen navigation={navigation} />);
  await write('山');
  await wait(WATERING_MS);
  await wait(500);
  await press('option-水', 1000);
  expect(screen.getByTestId('watering')).toHaveTextContent('水');
  await wait(WATERING_MS);
  for (const option of [/^option-[^日]/, 'option-日']) {
    await wait(500);
    await press(option, 1000);
  }
  expect(screen.getByTestId('meet-日')).toBeOnTheScreen();
  await wait(600);
  await press('next');
  expect(screen.getByTestId('watered')).toBeOnTheScreen();
  expect(getReviewItems()).toMatchObject({ 山: { box: 2 }, 水: { box: 2 }, 日: { box: 1, wrongCount: 2 } });
});
