import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { seedLearner } from '../../../e2e/support/seedLearner';
import { mediaStore } from '../../services/media';
import { voice } from '../../services/voice';
import { updateFamily } from '../../stores/family';
import { passGate } from '../../stores/gate';
import { LibraryScreen } from './LibraryScreen';
import { ReaderScreen } from './ReaderScreen';

const mockNavigation = { navigate: jest.fn(), goBack: jest.fn() };
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => mockNavigation,
}));
jest.mock('../../components/useBox', () => ({ useBox: () => [{ width: 390, height: 560 }] }));
jest.useFakeTimers();

const wait = () => act(() => jest.advanceTimersByTimeAsync(600));
// What has loaded by the first wait offers its button in the second.
const settle = async () => [await wait(), await wait()];

async function press(target) {
  fireEvent.press(typeof target === 'string' ? screen.getByTestId(target) : target);
  await settle();
}

async function openReader(itemId) {
  render(<ReaderScreen route={{ params: { itemId } }} navigation={mockNavigation} />);
  await settle();
}

const said = jest.spyOn(voice, 'say').mockResolvedValue(true);
const announced = jest.spyOn(voice, 'announce').mockReturnValue(undefined);
beforeEach(() => jest.clearAllMocks());

test('the shelf marks what the child can read, shows a failed download, and keeps premium items behind the gate', async () => {
  seedLearner({ completed: 3 });
  render(<LibraryScreen />);
  await settle();
  expect(screen.getAllByTestId('readable')).toHaveLength(1);

  mediaStore.failDownloads((key) => key.startsWith('sounds/'));
  await press('download-shelf');
  expect(screen.getByLabelText('你上我下，我会读，下载没有完成')).toBeOnTheScreen();
  mediaStore.failDownloads(() => false);
  await press('download-shelf');
  expect(screen.getByLabelText('你上我下，我会读，已下载')).toBeOnTheScreen();

  await press('switch-poem');
  await press('download-shelf');
  expect(screen.getAllByTestId('mark-downloaded')).toHaveLength(5);

  await press(screen.getAllByLabelText(/会员内容/)[0]);
  expect(mockNavigation.navigate).not.toHaveBeenCalled();
  await act(async () => passGate());
  expect(mockNavigation.navigate).toHaveBeenCalledWith('Paywall', expect.anything());
});

test("a page is read aloud, and a tapped character in that page's reading", async () => {
  seedLearner({ age: 4 });
  await openReader('yong-e');
  expect(announced.mock.lastCall[0].at(-1)).toMatchObject({ audioKey: 'recordings/yong-e-1' });
  await press(screen.getByLabelText('曲'));
  expect(said).toHaveBeenLastCalledWith({ text: '曲', pinyin: 'qū' });

  expect(screen.queryByText('qū')).toBeNull();
  await press('pinyin-switch');
  expect(screen.getByText('qū')).toBeOnTheScreen();
});

test('a premium item closes when the membership ends', async () => {
  seedLearner({ member: true });
  await openReader('chang-ge-xing');
  expect(screen.getByTestId('page-text')).toBeOnTheScreen();
  await act(() => updateFamily({ entitlements: [] }));
  expect(screen.queryByTestId('page-text')).toBeNull();
  expect(mockNavigation.goBack).toHaveBeenCalled();
});
