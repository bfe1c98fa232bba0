import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { seedLearner } from '../../../e2e/support/seedLearner';
import { lessonsOf } from '../../course';
import { callApi } from '../../services/api';
import { billingService } from '../../services/billing';
import { createBillingService } from '../../services/billing/createBillingService';
import { failure } from '../../services/failure';
import { updateFamily } from '../../stores/family';
import { deliverPurchases } from '../../sync/purchases';
import { PaywallScreen } from './PaywallScreen';

jest.mock('../../services/auth', () => ({}));
jest.mock('../../services/api', () => ({ callApi: jest.fn() }));
jest.useFakeTimers();

const AS_RELEASED = { ...billingService };
const MONTHLY = { productId: 'monthly', active: true, expiresAt: new Date(2099, 4, 1, 12).getTime(), renews: true };

const settle = () => act(() => jest.advanceTimersByTimeAsync(600));
const expectText = (text) => expect(screen.getByTestId('paywall')).toHaveTextContent(text, { exact: false });

const stringsOutsideText = ({ type, children }) =>
  type === 'Text' || !children ? [] : children.flatMap((child) => (child.type ? stringsOutsideText(child) : child));

const serverKnows = (replies) =>
  callApi.mockImplementation(async (name) => {
    if (!replies[name]) throw failure('offline');
    return { ...replies[name], serverTime: Date.now() };
  });

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await settle();
}

async function openPaywall(service, params) {
  Object.assign(billingService, service);
  seedLearner();
  render(<PaywallScreen navigation={{}} route={{ params }} />);
  await settle();
}

test('a release without the binding says that the store is unavailable, and still restores the account', async () => {
  await openPaywall(AS_RELEASED, { lessonId: lessonsOf('curriculum')[11].id });
  expectText('应用商店不可用');
  expectText('还没学到');
  expect(screen.queryAllByTestId(/^buy$|Simulated/)).toEqual([]);
  expect(stringsOutsideText(screen.toJSON())).toEqual([]);

  serverKnows({ refreshMembership: { entitlements: [] } });
  await press('restore');
  expectText('没有找到有效的会员');
  serverKnows({ refreshMembership: { entitlements: [MONTHLY] } });
  await press('restore');
  expectText(/月度会员2099\D+5\D+1\D+自动续费/);
  await act(() => updateFamily({ entitlements: [{ ...MONTHLY, expiresAt: 1 }] }));
  expectText('会员已到期');
});

test("the prices are the store's, and a paid purchase cannot be bought twice while its proof waits", async () => {
  const held = [];
  const binding = {
    store: 'apple',
    getProducts: async () => [
      { sku: 'ziya.lifetime', price: 'HK$238.00' },
      { sku: 'ziya.monthly', price: 'HK$22.00' },
    ],
    purchase: async (sku) => held.push({ sku, proof: 'signed' }) && 'purchased',
    getPurchases: async () => held,
    finish: async () => held.pop(),
  };
  await openPaywall(createBillingService(binding), { itemId: 'any' });
  expectText(/HK\$22\.00.*HK\$238\.00/);

  serverKnows({ family: {} });
  await press('buy');
  expectText('已经付款');
  expect(screen.getByTestId('buy')).toBeDisabled();

  serverKnows({ redeemPurchase: { state: 'active', entitlements: [MONTHLY] } });
  await act(deliverPurchases);
  expect(callApi.mock.lastCall[1]).toEqual({ store: 'apple', productId: 'monthly', proof: 'signed' });
  expect(screen.getByRole('alert')).toHaveTextContent(/购买成功/);
});
