import type { Billing, PurchaseResult } from '~/lib/ports/billing';
import { SECOND_MS } from '~/util/time';

/** How long the store may take to answer and to load the product. */
export const STORE_TIMEOUT_MS = 15 * SECOND_MS;

type Status = PurchaseResult['status'];

interface Entitlement {
  onUnlock(receiptId: string): void;
  onRevoke(): void;
}

/** `answer`, or `late` after the timeout, unless `waitsForUser` holds by then. */
function inTime<T>(answer: Promise<T>, late: T, waitsForUser = () => false): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => waitsForUser() || resolve(late), STORE_TIMEOUT_MS);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Turns the store's answers into Pro, gained or lost. An answer counts however late it comes. */
export class Purchases {
  private unlocks = 0;

  constructor(
    private readonly billing: Billing,
    private readonly entitlement: Entitlement,
  ) {
    billing.onPurchase(receiptId => this.unlock(receiptId));
    // The news may be of an earlier purchase than the one that holds.
    billing.onRefund?.(() => void this.refresh());
  }

  price(): Promise<string | null> {
    return inTime(this.billing.price(), null);
  }

  buy(): Promise<Status> {
    return this.withSheet(this.billing.purchasePro().then(result => this.accept(result)));
  }

  restore(): Promise<Status> {
    return this.withSheet(this.query(this.billing.restore()));
  }

  /** Quietly picks up a purchase or a refund made while the app was closed. */
  async refresh(): Promise<void> {
    await inTime(this.query(this.billing.isPro()), 'unavailable');
  }

  /**
   * A call that may open the store's payment or sign-in sheet. Once the store has given its price
   * it is there, so the wait is the user's own and has no limit.
   */
  private withSheet(answer: Promise<Status>): Promise<Status> {
    let reached = false;
    void this.billing.price().then(price => (reached = price !== null));
    return inTime(answer, 'unavailable', () => reached);
  }

  private async query(answer: Promise<PurchaseResult>): Promise<Status> {
    const unlocksBefore = this.unlocks;
    const result = await answer;
    // An answer that a purchase has overtaken is out of date.
    if (result.status === 'notOwned' && this.unlocks === unlocksBefore) this.entitlement.onRevoke();
    return this.accept(result);
  }

  private accept(result: PurchaseResult): Status {
    if (result.status === 'success') this.unlock(result.receiptId);
    return result.status;
  }

  private unlock(receiptId: string): void {
    this.unlocks++;
    this.entitlement.onUnlock(receiptId);
  }
}
