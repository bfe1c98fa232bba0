import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { seedLearner } from '../../../e2e/support/seedLearner';
import { attempt } from '../../../functions/core/testing/events';
import { memoryRecords } from '../../../functions/core/testing/memoryRecords';
import { MessageDialog } from '../../components/MessageDialog';
import { Flows } from '../../navigation/Flows';
import { callApi } from '../../services/api';
import { failure } from '../../services/failure';
import { readClock } from '../../stores/clock';
import { passGate } from '../../stores/gate';
import { getCurrentLesson } from '../../stores/learner';
import { getRecord } from '../../stores/records';
import { clearTroubles, setTrouble } from '../../stores/trouble';
import { forgetChild } from '../../sync/request';

jest.mock('../../services/auth', () => ({}));
jest.mock('../../services/api', () => ({ callApi: jest.fn() }));
jest.mock('../../components/useBox', () => ({ useBox: () => [{ width: 390, height: 560 }] }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(600));
const expectText = (testID, text) => expect(screen.getByTestId(testID)).toHaveTextContent(text, { exact: false });

async function press(...testIDs) {
  for (const testID of testIDs) {
    fireEvent.press(screen.getByTestId(testID));
    await settle();
  }
}

/** The server knows only these `replies`; every other call finds no network. */
async function openParentArea(learner, replies = {}) {
  const childId = seedLearner(learner);
  callApi.mockImplementation(async (name) => {
    if (!replies[name]) throw failure('offline');
    return { ...replies[name], serverTime: Date.now() };
  });
  clearTroubles();
  render(
    <GestureHandlerRootView>
      <Flows />
      <MessageDialog />
    </GestureHandlerRootView>,
  );
  await settle();
  await press('parent-door');
  await act(async () => passGate());
  await settle();
  return childId;
}

test('the report tells a zero from "not assessed", and survives its child being deleted elsewhere', async () => {
  const today = readClock().learningDay;
  const records = memoryRecords();
  await records.upload([attempt(today, '目', false, { picked: '日' })]);
  const childId = await openParentArea({}, { poll: {}, report: { report: records.report(today) } });
  await press('open-report');
  expectText('steps-test', '0%');
  expect(screen.getByTestId('steps-read')).toHaveTextContent('读未评');
  await act(() => forgetChild(childId));
  expectText('report', '已经删除');
});

test("offline, the report has the device's figures and prints; closing the print sheet is no failure", async () => {
  await openParentArea({ nickname: ']]><b>', completed: 1, due: [{ characterId: '目', picked: '日' }] });
  await press('open-report');
  expect(screen.getByLabelText(/已学 6 个字/)).toBeOnTheScreen();
  expectText('hard-character', '把“目”认成“日”');
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await press('print-hard');
  expect(printAsync.mock.lastCall[0].html).toContain('<h1>]]&gt;&lt;b&gt;的字帖');
  expect(screen.queryByTestId('message')).toBeNull();
  printAsync.mockRejectedValueOnce(new Error('no print service'));
  await press('print-hard');
  expectText('message', '没能打印');
});

test('a lower limit applies at once and is marked pending', async () => {
  await openParentArea({ minutesUsed: 12 });
  await press('open-controls');
  fireEvent.press(screen.getByLabelText('每天 10 分钟'));
  await press('back');
  expectText('open-controls', '等待同步');
  expectText('child-today', '12 / 10 分钟今天的时间用完了');
});

test('a jump warns of a premium unit and lowers no progress', async () => {
  await openParentArea({ completed: 2 });
  const { progress } = getRecord();
  await press('open-start', 'switch-1b', 'unit-1b-1');
  expectText('message', '会员课');
  await press('message-confirm');
  expect(getCurrentLesson()).toMatchObject({ volume: '1b', unit: 1 });
  expect(getRecord().progress).toEqual(progress);
});

test('an expired sign-in is asked for again in place', async () => {
  await openParentArea();
  act(() => setTrouble('signInAgain', true));
  expect(screen.getByTestId('email')).toHaveDisplayValue('parent@example.com');
});

test('guardians are listed, and what needs the server says when it failed', async () => {
  const guardians = [{ id: 'a1b2c3', tag: 'A1B2', linkedAt: Date.now() }];
  await openParentArea({}, { guardians: { guardians, linkCode: null } });
  await press('open-wechat', 'guardian', 'message-confirm');
  expectText('guardian', 'A1B2');
  expectText('wechat', '连不上服务器');
  await press('back', 'open-privacy', 'speech-any');
  expect(screen.getByTestId('speech-device')).toBeChecked();
  expectText('privacy', '连不上服务器');
});

test('About opens the full licence of the stroke data', async () => {
  await openParentArea();
  await press('open-about');
  fireEvent.press(screen.getByText('笔画和笔顺'));
  expectText('credits', 'ARPHIC PUBLIC LICENSE');
});
