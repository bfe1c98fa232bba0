import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { seedLearner } from '../../e2e/support/seedLearner';
import { showToast } from '../components/showToast';
import { loadLessonPack } from '../course';
import { placeAt } from '../learning/testing/places';
import { engine } from '../services/speech/engine';
import { getChild, updateFamily } from '../stores/family';
import { leaveGate, passGate } from '../stores/gate';
import { recordItem } from '../stores/learnerActions';
import { useCounting } from '../stores/limits';
import { rebuildRecords } from '../stores/records';
import { recordUse } from '../stores/session';
import { Flows } from './Flows';

jest.mock('../services/auth', () => ({}));
jest.mock('../components/showToast');
jest.mock('../components/useBox', () => ({ useBox: () => [{ width: 390, height: 560 }] }));
jest.mock('../services/speech/engine', () => ({
  engine: {
    isRecognitionAvailable: () => true,
    addListener: () => ({ remove() {} }),
    start: jest.fn(),
    abort: jest.fn(),
  },
  runsOnDevice: async () => true,
  isDenied: async () => false,
  askPermission: async () => true,
}));
jest.useFakeTimers();

async function after(action) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(600));
}

const press = (testID) => after(() => fireEvent.press(screen.getByTestId(testID)));

function openApp() {
  render(
    <GestureHandlerRootView>
      <Flows />
    </GestureHandlerRootView>,
  );
}

function leaveFor(seconds) {
  const tell = (state) => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  tell('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  tell('active');
}

beforeEach(() => {
  jest.clearAllMocks();
  leaveGate();
});

test('the warning comes once at two minutes, and the rest screen closes the microphone', async () => {
  const childId = seedLearner({ minutesUsed: 27 });
  await recordItem({ lessonId: '1a-01', place: placeAt(await loadLessonPack('1a-01'), { step: 'read', item: 0 }) });
  openApp();
  await after(() => recordUse(childId, 59));
  expect(showToast).not.toHaveBeenCalled();
  for (const seconds of [1, 60]) await after(() => recordUse(childId, seconds));
  expect(showToast.mock.calls.map(([text]) => text)).toEqual(['还有 2 分钟，就要休息啦。']);

  await press('go');
  await press('microphone');
  expect([engine.start.mock.calls.length, engine.abort.mock.calls.length]).toEqual([1, 0]);
  await after(() => recordUse(childId, 60));
  expect(screen.getByTestId('rest')).toBeOnTheScreen();
  expect(engine.abort).toHaveBeenCalledTimes(1);
  expect(useCounting.getState()).toBe(false);
});

test('the parent area counts no time, and closes after two minutes in the background', async () => {
  seedLearner();
  openApp();
  await press('parent-door');
  await after(passGate);
  await after(() => leaveFor(119));
  expect(screen.getByTestId('parent')).toBeOnTheScreen();
  expect(useCounting.getState()).toBe(false);

  await after(() => leaveFor(120));
  expect(useCounting.getState()).toBe(true);
  await press('parent-door');
  expect(screen.queryByTestId('parent')).toBeNull();
});

test('a child who is handed the picker cannot walk into the parent area', async () => {
  seedLearner();
  openApp();
  await press('switch-child');
  await after(passGate);
  expect(screen.getByTestId('children')).toBeOnTheScreen();
  await press('parent-door');
  expect(screen.queryByTestId('parent')).toBeNull();
});

test('an offer of more minutes does not outlast a forced rest', async () => {
  const child = getChild(seedLearner({ minutesUsed: 30 }));
  function forceClose(forceClosedAt) {
    updateFamily({ children: [{ ...child, controls: { ...child.controls, forceClosedAt } }] });
    rebuildRecords();
  }
  openApp();
  await press('unlock');
  await after(passGate);
  expect(screen.getByTestId('grant-10')).toBeOnTheScreen();
  for (const time of [Date.now(), null]) await after(() => forceClose(time));
  expect(screen.queryByTestId('grant-10')).toBeNull();
});
