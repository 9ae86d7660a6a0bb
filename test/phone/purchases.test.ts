// The app's wiring, `Purchases` and the real adapter, over each store.
import { appOn } from './appOn';
import { reboot } from './boot';
import { FakePlay, FakeStoreKit } from './fakeStores';

let store;

async function launch(os, stored = new Map()) {
  const app = await appOn(os, device => {
    for (const [key, value] of stored) device.values.set(key, value);
    reboot(device, { ProStore: store.module() });
  });
  const settled = async answer => (await answer, await app.phone.settle(), answer);
  return {
    ...app,
    isPro: () => app.useSettingsStore.getState().proUnlocked,
    /** As the Paywall does. */
    press(button) {
      app.changeSettings({ purchaseAttempted: true });
      return settled(app.purchases[button]());
    },
    hear: event => settled(store[event]()),
    comeBack: () => settled(app.phone.setLocked(true).then(() => app.phone.setLocked(false))),
    relaunch(meanwhile = () => {}) {
      store.kill();
      meanwhile();
      return launch(os, app.values);
    },
  };
}

describe.each([
  ['StoreKit 2', 'ios', FakeStoreKit],
  ['Play Billing', 'android', FakePlay],
])('with %s', (_, os, Store) => {
  let app;
  beforeEach(async () => {
    store = new Store();
    app = await launch(os);
  });

  test('the store is asked nothing until the skier wants its price', async () => {
    await app.comeBack();
    expect(store.questions).toBe(0);
    expect(await app.purchases.price()).toBe('9,99 €');
  });

  test('a purchase unlocks, is finished, and lasts', async () => {
    expect(await app.press('buy')).toBe('success');
    expect(app.useSettingsStore.getState().proReceiptId).toBe(store.owned.receiptId);
    expect(store.owned.finished).toBe(true);
    expect((await app.relaunch(() => store.passDays(4))).isPro()).toBe(true);
  });

  test('a cancelled one changes nothing, and can be tried again', async () => {
    store.user = 'cancels';
    expect([await app.press('buy'), app.isPro(), store.charges]).toEqual(['cancelled', false, 0]);
    store.user = 'agrees';
    expect([await app.press('buy'), app.isPro()]).toEqual(['success', true]);
  });

  describe('a pending purchase', () => {
    beforeEach(async () => {
      store.user = 'defers';
      expect(await app.press('buy')).toBe('pending');
    });

    test('unlocks when it is approved and no sooner, and starts no run', async () => {
      await app.comeBack();
      expect([await app.press('buy'), app.isPro()]).toEqual(['pending', false]);
      await app.hear('approve');
      expect([app.isPro(), store.owned.finished, app.live().status]).toEqual([true, true, 'idle']);
    });

    test('that is approved while the app is closed unlocks at the next launch', async () => {
      app = await app.relaunch(() => store.approve());
      expect([app.isPro(), store.owned.finished]).toEqual([true, true]);
    });

    test('that is declined leaves the way open for another', async () => {
      app = await app.relaunch(() => store.decline());
      expect(app.isPro()).toBe(false);
      store.user = 'agrees';
      expect([await app.press('buy'), store.charges]).toEqual(['success', 1]);
    });
  });

  describe('once Pro is bought', () => {
    beforeEach(() => app.press('buy'));

    test('a refund ends it on coming back to the app, and it can be bought again', async () => {
      await app.hear('refund');
      await app.comeBack();
      expect(app.useSettingsStore.getState()).toMatchObject({
        proUnlocked: false,
        proReceiptId: null,
      });
      expect([await app.press('buy'), app.isPro(), store.charges]).toEqual(['success', true, 2]);
    });

    test('a refund while the app is closed ends it at the first launch with a connection', async () => {
      store.online = false;
      app = await app.relaunch(() => store.refund());
      expect(app.isPro()).toBe(true);
      store.online = true;
      expect((await app.relaunch()).isPro()).toBe(false);
    });

    test('it outlasts being offline, even if the phone has lost its list and kept the price', async () => {
      Object.assign(store, { online: false, cache: [] });
      app = await app.relaunch();
      expect(await app.purchases.price()).toBe('9,99 €');
      expect([await app.press('restore'), app.isPro()]).toEqual(['unavailable', true]);
    });

    test.each(['restore', 'buy'])('%s brings it to a new phone at no charge', async button => {
      store.cache = [];
      app = await launch(os);
      expect(app.isPro()).toBe(false);
      expect([await app.press(button), app.isPro(), store.charges]).toEqual(['success', true, 1]);
    });

    test('Restore brings it back after "Delete all data", also offline', async () => {
      await app.deleteAllData();
      expect(app.isPro()).toBe(false);
      store.online = false;
      expect([await app.press('restore'), app.isPro()]).toEqual(['success', true]);
    });
  });

  test('Restore says so when nothing was bought', async () => {
    expect([await app.press('restore'), app.isPro()]).toEqual(['notOwned', false]);
  });

  test('offline there is no price and no purchase, and falls are still watched for', async () => {
    store.online = false;
    expect(await app.purchases.price()).toBeNull();
    for (const button of ['buy', 'restore']) expect(await app.press(button)).toBe('unavailable');
    await app.recorder.watch();
    expect([app.isPro(), app.live().status]).toEqual([false, 'watching']);
  });
});

describe('with StoreKit 2 alone', () => {
  beforeEach(() => void (store = new FakeStoreKit()));

  test('a refund ends Pro in the running app', async () => {
    const app = await launch('ios');
    await app.press('buy');
    await app.hear('refund');
    expect(app.isPro()).toBe(false);
  });

  test('the late news of a refund does not end a purchase made since', async () => {
    const app = await launch('ios');
    await app.press('buy');
    store.send({ receiptId: 'earlier', paid: false });
    await app.phone.settle();
    expect(app.isPro()).toBe(true);
  });

  test('a purchase made outside the app is there at launch, and lasts', async () => {
    store.add(true);
    const app = await launch('ios');
    expect([app.isPro(), store.owned.finished]).toEqual([true, true]);
    expect((await app.relaunch()).isPro()).toBe(true);
  });

  test('declining to sign in cancels Restore', async () => {
    store.user = 'cancels';
    expect(await (await launch('ios')).press('restore')).toBe('cancelled');
  });
});

describe('with Play Billing alone', () => {
  beforeEach(() => void (store = new FakePlay()));

  test('an acknowledgement that found no connection is made before Google refunds', async () => {
    const app = await launch('android');
    const purchase = store.purchase.bind(store);
    store.purchase = () => [purchase(), (store.online = false)][0];
    expect([await app.press('buy'), store.owned.finished]).toEqual(['success', false]);
    store.passDays(2);
    store.online = true;
    await app.comeBack();
    expect((await app.relaunch(() => store.passDays(2))).isPro()).toBe(true);
  });

  test('Restore tells of a payment that is still open', async () => {
    const app = await launch('android');
    store.user = 'defers';
    await app.press('buy');
    expect([await app.press('restore'), app.isPro()]).toEqual(['pending', false]);
  });
});
