// The two stores as modules/pro-store shows them to JavaScript. They follow Apple's pages on
// `Transaction.updates`, `currentEntitlements` and `AppStore.sync`, and Google's on integrating
// Play Billing and on its response codes. Neither has been compared with a real store.

const PRICE = '9,99 €';
const ACKNOWLEDGE_DAYS = 3;

/** One account, and the phone's copy of its purchases. It outlives the app's launches. */
class FakeStore {
  online = true;
  /** What the user does with a sheet. `defers` is Ask to Buy, or a payment in cash. */
  user = 'agrees';
  charges = 0;
  questions = 0;
  reached = false;
  account = [];
  cache = [];
  listeners = [];

  /** The native module of a new launch. */
  module() {
    this.kill();
    const calls = ['price', 'purchase', 'purchases', 'confirmsLoss', 'sync', 'finish'].map(name => [
      name,
      async argument => (this.questions++, this[name](argument)),
    ]);
    return { ...Object.fromEntries(calls), addListener: (_, listener) => this.listen(listener) };
  }

  get owned() {
    return this.account.find(({ paid }) => paid);
  }

  /** Once the store has been reached, the price is cached. */
  price() {
    if (this.online || !this.reached) this.reach();
    return PRICE;
  }

  purchases() {
    if (this.online) this.reach();
    return this.cache;
  }

  kill() {
    this.listeners = [];
  }

  reach() {
    if (!this.online) throw new Error('No connection');
    this.reached = true;
    this.cache = this.account.map(purchase => this.describe(purchase));
  }

  add(paid) {
    this.charges += Number(paid);
    const purchase = { receiptId: `receipt-${this.questions}`, paid, finished: false, days: 0 };
    this.account.push(purchase);
    this.reach();
    return purchase;
  }

  drop(purchase) {
    this.account = this.account.filter(other => other !== purchase);
  }

  describe({ receiptId, paid, finished }) {
    return { productId: 'pro', receiptId, paid, finished };
  }

  send(purchase) {
    for (const listener of this.listeners) listener({ purchases: [this.describe(purchase)] });
  }
}

export class FakeStoreKit extends FakeStore {
  refunded = false;

  confirmsLoss() {
    return this.online && this.refunded && !this.owned;
  }

  /** Unfinished transactions come once to each launch. */
  listen(listener) {
    if (this.listeners.push(listener) > 1) return;
    const unfinished = this.account.filter(({ finished }) => !finished);
    void Promise.resolve().then(() => unfinished.forEach(purchase => this.send(purchase)));
  }

  /** What is owned is bought again for nothing, and Ask to Buy makes no transaction yet. */
  purchase() {
    this.reach();
    if (this.user === 'cancels') return { outcome: 'cancelled', purchases: [] };
    if (this.user === 'defers') return { outcome: 'pending', purchases: [] };
    return { outcome: 'done', purchases: [this.describe(this.owned ?? this.add(true))] };
  }

  sync() {
    this.reach();
    return this.user !== 'cancels';
  }

  finish(receiptId) {
    for (const purchase of this.account) purchase.finished ||= purchase.receiptId === receiptId;
  }

  describe(purchase) {
    return { ...super.describe(purchase), finished: false };
  }

  approve() {
    this.send(this.add(true));
  }

  /** The app hears nothing of it. */
  decline() {}

  /** Only a running app is told. */
  refund() {
    const { owned } = this;
    this.drop(owned);
    this.refunded = true;
    this.send({ ...owned, paid: false });
  }

  passDays() {}
}

export class FakePlay extends FakeStore {
  confirmsLoss() {
    return this.online;
  }

  /** Play is not connected to until the app has asked it something. */
  listen(listener) {
    const before = this.questions;
    this.listeners.push(event => this.questions > before && listener(event));
  }

  /** A payment that is still open counts as owned. */
  purchase() {
    this.reach();
    if (this.account.length > 0) return { outcome: 'alreadyOwned', purchases: [] };
    if (this.user === 'cancels') return { outcome: 'cancelled', purchases: [] };
    return { outcome: 'done', purchases: [this.describe(this.add(this.user === 'agrees'))] };
  }

  sync() {
    this.reach();
    return true;
  }

  finish(receiptId) {
    this.reach();
    if (this.owned?.receiptId !== receiptId) throw new Error('Google Play answered with code 5');
    this.owned.finished = true;
  }

  approve() {
    const [purchase] = this.account;
    purchase.paid = true;
    this.charges++;
    this.send(purchase);
  }

  decline() {
    this.account = [];
  }

  /** It only goes missing from the list. */
  refund() {
    this.drop(this.owned);
  }

  /** Google refunds what has not been acknowledged in time. */
  passDays(days) {
    const { owned } = this;
    if (owned && !owned.finished && (owned.days += days) >= ACKNOWLEDGE_DAYS) this.refund();
  }
}
