import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { seedLearner } from '../../e2e/support/seedLearner';
import { MessageDialog } from '../components/MessageDialog';
import { ParentGate } from '../components/ParentGate';
import { OnlineProvider } from '../context/online';
import { updateFamily } from '../stores/family';
import { setJustSignedIn } from '../stores/gate';
import { Flows } from './Flows';

jest.mock('../services/auth', () => ({}));
jest.mock('../components/useBox', () => ({ useBox: () => [{ width: 390, height: 560 }] }));
jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(600));

async function openApp() {
  render(
    <GestureHandlerRootView>
      <OnlineProvider>
        <Flows />
        <ParentGate />
        <MessageDialog />
      </OnlineProvider>
    </GestureHandlerRootView>,
  );
  await settle();
}

async function press(testID, event) {
  fireEvent.press(screen.getByTestId(testID), event);
  await settle();
}

beforeEach(() => setJustSignedIn(false));

test('Welcome names what is missing from a sign-up', async () => {
  await openApp();
  await press('submit');
  expect(screen.getByText('需要监护人同意才能继续。')).toBeOnTheScreen();
});

test('the empty picker leads to the child form, which refuses 2010', async () => {
  seedLearner();
  updateFamily({ children: [], activeChildId: null });
  setJustSignedIn(true);
  await openApp();
  expect(screen.getByText('添加第一个孩子')).toBeOnTheScreen();
  await press('add-child');
  fireEvent.changeText(screen.getByTestId('nickname'), '朵朵');
  fireEvent.changeText(screen.getByTestId('birthYear'), '2010');
  await press('save-child');
  expect(screen.getByRole('alert')).toHaveTextContent(String(new Date().getFullYear() - 8), { exact: false });
});

test("straight after sign-in the picker's padlock still asks for a parent", async () => {
  seedLearner();
  updateFamily({ activeChildId: null });
  setJustSignedIn(true);
  await openApp();
  await press('parent-door');
  expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
  expect(screen.queryByTestId('parent')).toBeNull();
});

test('Home leads to the garden, the character book and the map, where a premium lesson asks for a parent', async () => {
  seedLearner({ completed: 10, due: '目' });
  await openApp();
  expect(screen.getByText('下一课：第 11 课')).toBeOnTheScreen();
  await press('tab-Review');
  expect(screen.getByText('1 个字口渴啦')).toBeOnTheScreen();
  await press('tab-Me');
  expect(screen.getByText(/10 张贴纸/)).toBeOnTheScreen();
  await press('tab-Learn');
  await press('open-map');
  await press('lesson-1a-12');
  expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
  await press('gate-close');
  expect(screen.queryByTestId('gate')).toBeNull();
});

test('a new child meets the placement test', async () => {
  seedLearner({ placed: false });
  await openApp();
  await press('start-placement');
  expect(screen.getAllByTestId(/^option-/)).toHaveLength(4);
});

test('a child whose time is used sees only the rest screen', async () => {
  seedLearner({ minutesUsed: 30 });
  await openApp();
  expect(screen.getByText('该休息啦')).toBeOnTheScreen();
  expect(screen.queryByTestId('home')).toBeNull();
});

test('a child deleted on another phone in the middle of a lesson gives way to the picker', async () => {
  seedLearner();
  await openApp();
  await press('go');
  expect(screen.getByTestId('meet-天')).toBeOnTheScreen();
  await act(async () => updateFamily({ children: [], activeChildId: null }));
  await settle();
  expect(screen.getByText('添加第一个孩子')).toBeOnTheScreen();
});

test('hammering Back does not press what takes its place', async () => {
  const corner = { nativeEvent: { pageX: 40, pageY: 40 } };
  seedLearner();
  await openApp();
  await press('open-map');
  for (const testID of ['back', 'switch-child', 'switch-child']) {
    fireEvent.press(screen.getByTestId(testID), corner);
    await act(() => jest.advanceTimersByTimeAsync(300));
  }
  expect(screen.queryByTestId('gate')).toBeNull();
  await settle();
  await press('switch-child', corner);
  await press('gate-close');
});
