export type PurchaseResult =
  | { status: 'success'; receiptId: string }
  | { status: 'cancelled' | 'pending' | 'notOwned' | 'unavailable' };

/** The one-time Pro purchase. A call may be slow; none rejects. */
export interface Billing {
  /** The price as the store formats it, or `null` when the store cannot be reached. */
  price(): Promise<string | null>;
  purchasePro(): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<PurchaseResult>;
  /** Asks quietly: `success`, `notOwned`, or `unavailable` when the store could not say. */
  isPro(): Promise<PurchaseResult>;
  /** A purchase that completes outside a call, such as a pending one. */
  onPurchase(listener: (receiptId: string) => void): void;
  /** Only of a store that tells a running app when Pro may no longer be paid for. */
  onRefund?(listener: () => void): void;
}
