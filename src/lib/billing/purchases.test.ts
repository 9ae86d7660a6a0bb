import { LATE_MS, MemoryBilling } from './memoryBilling';
import { Purchases, STORE_TIMEOUT_MS } from './purchases';

let billing, purchases, receipt;
const pass = ms => jest.advanceTimersByTimeAsync(ms);
const after = (ms, answer) => () => new Promise(resolve => setTimeout(resolve, ms, answer));
const SUCCESS = { status: 'success', receiptId: 'receipt' };

/** Starts a call, and shows its answer as soon as there is one. */
function watch(call) {
  const seen = { answer: 'waiting' };
  void call.then(answer => (seen.answer = answer));
  return seen;
}

beforeEach(() => {
  jest.useFakeTimers();
  receipt = null;
  billing = new MemoryBilling();
  purchases = new Purchases(billing, {
    onUnlock: id => (receipt = id),
    onRevoke: () => (receipt = null),
  });
});
afterEach(() => jest.useRealTimers());

test.each([
  ['success', 'success', true],
  ['cancel', 'cancelled', false],
  ['failure', 'unavailable', false],
])('a store set to %s answers %s, and no timer is left', async (behaviour, status, pro) => {
  billing.behaviour = behaviour;
  expect(await purchases.buy()).toBe(status);
  expect(receipt !== null).toBe(pro);
  await pass(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('a slow store is given up at 15 s, and its late success still unlocks', async () => {
  billing.behaviour = 'slow';
  const calls = [purchases.buy(), purchases.restore(), purchases.price(), purchases.refresh()].map(
    watch,
  );
  await pass(STORE_TIMEOUT_MS - 1);
  expect(calls.map(call => call.answer)).toEqual(Array(4).fill('waiting'));
  await pass(1);
  expect(calls.map(call => call.answer)).toEqual(['unavailable', 'unavailable', null, undefined]);
  expect(receipt).toBeNull();
  await pass(LATE_MS);
  expect(receipt).not.toBeNull();
});

test('a store that gives no price and never answers is given up too', async () => {
  billing.behaviour = 'failure';
  billing.purchasePro = () => new Promise(() => {});
  const buying = watch(purchases.buy());
  await pass(STORE_TIMEOUT_MS);
  expect(buying.answer).toBe('unavailable');
});

test('the user may take minutes over the payment sheet', async () => {
  billing.purchasePro = after(120_000, SUCCESS);
  const buying = watch(purchases.buy());
  await pass(120_000);
  expect([buying.answer, receipt]).toEqual(['success', 'receipt']);
});

test('a pending purchase unlocks when it is approved', async () => {
  billing.behaviour = 'pending';
  expect([await purchases.buy(), receipt]).toEqual(['pending', null]);
  await pass(LATE_MS);
  expect(receipt).not.toBeNull();
});

test.each(['restore', 'refresh'])('%s finds an earlier purchase', async call => {
  await purchases.buy();
  receipt = null;
  await purchases[call]();
  expect(receipt).not.toBeNull();
});

test('Pro outlasts a store that is offline or cannot say, but not a refund', async () => {
  receipt = 'earlier';
  await purchases.refresh();
  billing.behaviour = 'failure';
  await Promise.all([purchases.refresh(), purchases.restore(), purchases.buy()]);
  expect(receipt).toBe('earlier');
  billing.isPro = async () => ({ status: 'notOwned' });
  await purchases.refresh();
  expect(receipt).toBeNull();
});

test('restoring with nothing bought says so', async () => {
  expect(await purchases.restore()).toBe('notOwned');
});

test('a "not owned" from before a purchase does not take it back', async () => {
  billing.isPro = after(5000, { status: 'notOwned' });
  void purchases.refresh();
  await purchases.buy();
  await pass(5000);
  expect(receipt).not.toBeNull();
});
