import { boot } from '~test/phone/boot';

const PAID = { productId: 'pro', receiptId: 'r1', paid: true, finished: false };
const UNPAID = { ...PAID, paid: false };
const SUCCESS = { status: 'success', receiptId: 'r1' };
const UNAVAILABLE = { status: 'unavailable' };
const offline = () => Promise.reject(new Error('No connection'));

function setUp(overrides = {}) {
  const store = {
    price: jest.fn(async () => '9,99 €'),
    purchases: jest.fn(async () => []),
    confirmsLoss: async () => true,
    sync: async () => true,
    finish: jest.fn(async () => {}),
    addListener: (_, listener) => (store.send = purchases => listener({ purchases })),
    ...overrides,
  };
  boot({ os: 'android' }, { ProStore: store });
  return { store, billing: jest.requireActual('./billing').billing };
}

test('without the store module nothing can be bought, and no simulation stands in', async () => {
  boot({ os: 'ios', expoGo: true });
  const { billing, simulatedBilling } = jest.requireActual('./billing');
  billing.onPurchase(() => {});
  expect(simulatedBilling).toBeNull();
  expect(await billing.price()).toBeNull();
  for (const call of ['purchasePro', 'restore', 'isPro']) {
    expect(await billing[call]()).toEqual(UNAVAILABLE);
  }
});

test.each([
  ['done', [PAID], SUCCESS],
  ['done', [UNPAID], { status: 'pending' }],
  ['done', [{ ...PAID, productId: 'other' }], UNAVAILABLE],
  ['pending', [], { status: 'pending' }],
  ['cancelled', [], { status: 'cancelled' }],
])('a sheet that ends %s with %j gives %j', async (outcome, purchases, result) => {
  const { store, billing } = setUp({ purchase: async () => ({ outcome, purchases }) });
  expect(await billing.purchasePro()).toEqual(result);
  expect(store.finish.mock.calls).toEqual(result === SUCCESS ? [['r1']] : []);
});

test('buying what is already owned unlocks it', async () => {
  const { store, billing } = setUp({
    purchase: async () => ({ outcome: 'alreadyOwned', purchases: [] }),
    purchases: async () => [{ ...PAID, finished: true }],
  });
  expect(await billing.purchasePro()).toEqual(SUCCESS);
  expect(store.finish).not.toHaveBeenCalled();
});

test('offline, Pro stays, and its acknowledgement is tried again at each query', async () => {
  const finish = jest.fn(offline);
  const { billing } = setUp({ purchases: async () => [PAID], price: offline, finish });
  expect([await billing.isPro(), await billing.isPro()]).toEqual([SUCCESS, SUCCESS]);
  expect(finish).toHaveBeenCalledTimes(2);
});

test('Pro is not owned only where the store confirms that', async () => {
  expect(await setUp().billing.isPro()).toEqual({ status: 'notOwned' });
  for (const confirmsLoss of [offline, async () => false]) {
    expect(await setUp({ confirmsLoss }).billing.isPro()).toEqual(UNAVAILABLE);
  }
  expect(await setUp({ purchases: offline }).billing.isPro()).toEqual(UNAVAILABLE);
  expect(await setUp({ purchase: offline }).billing.purchasePro()).toEqual(UNAVAILABLE);
});

test('Restore finds the purchase, unless the sign-in is declined', async () => {
  const purchases = async () => [PAID];
  expect(await setUp({ purchases }).billing.restore()).toEqual(SUCCESS);
  const declined = setUp({ purchases, sync: async () => false });
  expect(await declined.billing.restore()).toEqual({ status: 'cancelled' });
});

test('listening asks the store nothing, and hears of a purchase once it is paid', () => {
  const { store, billing } = setUp();
  const listener = jest.fn();
  billing.onPurchase(listener);
  store.send([UNPAID]);
  store.send([PAID]);
  expect(listener.mock.calls).toEqual([['r1']]);
  expect(store.finish.mock.calls).toEqual([['r1']]);
  expect(store.price).not.toHaveBeenCalled();
  expect(store.purchases).not.toHaveBeenCalled();
});
