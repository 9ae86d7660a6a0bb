import type { Billing, PurchaseResult } from '~/lib/ports/billing';
import { SECOND_MS } from '~/util/time';

/** How long a slow store takes, and a pending purchase: longer than the Paywall waits. */
export const LATE_MS = 20 * SECOND_MS;

const PRICE = '€9.99';
const RECEIPT_ID = 'simulated-receipt';

/** A store for tests and the browser, which answers as `behaviour` says. Nothing is charged. */
export class MemoryBilling implements Billing {
  behaviour: 'success' | 'cancel' | 'failure' | 'slow' | 'pending' = 'success';
  private owned = false;
  private readonly listeners: ((receiptId: string) => void)[] = [];

  async price(): Promise<string | null> {
    return (await this.reach()) ? PRICE : null;
  }

  async purchasePro(): Promise<PurchaseResult> {
    const { behaviour } = this;
    if (!(await this.reach())) return { status: 'unavailable' };
    if (behaviour === 'cancel') return { status: 'cancelled' };
    if (behaviour === 'pending') {
      setTimeout(() => this.approve(), LATE_MS);
      return { status: 'pending' };
    }
    this.owned = true;
    return this.ownership();
  }

  async restore(): Promise<PurchaseResult> {
    return (await this.reach()) ? this.ownership() : { status: 'unavailable' };
  }

  /** Never `notOwned`: this store cannot know what was bought before the page was reloaded. */
  async isPro(): Promise<PurchaseResult> {
    return (await this.reach()) && this.owned ? this.ownership() : { status: 'unavailable' };
  }

  onPurchase(listener: (receiptId: string) => void): void {
    this.listeners.push(listener);
  }

  private async reach(): Promise<boolean> {
    if (this.behaviour === 'failure') return false;
    if (this.behaviour === 'slow') await new Promise(resolve => setTimeout(resolve, LATE_MS));
    return true;
  }

  private ownership(): PurchaseResult {
    return this.owned ? { status: 'success', receiptId: RECEIPT_ID } : { status: 'notOwned' };
  }

  private approve(): void {
    this.owned = true;
    for (const listener of this.listeners) listener(RECEIPT_ID);
  }
}
