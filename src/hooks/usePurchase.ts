import { useEffect, useState } from 'react';

import type { PurchaseResult } from '~/lib/ports/billing';
import { purchases } from '~/services';
import { changeSettings } from '~/store/settings';

export type PurchaseStatus = PurchaseResult['status'] | 'busy' | null;

export function usePurchase() {
  const [status, setStatus] = useState<PurchaseStatus>(null);
  const ask = async (call: 'buy' | 'restore') => {
    setStatus('busy');
    changeSettings({ purchaseAttempted: true });
    setStatus(await purchases[call]());
  };
  return { status, buy: () => ask('buy'), restore: () => ask('restore') };
}

export function usePrice(): string | null {
  const [price, setPrice] = useState<string | null>(null);
  useEffect(() => void purchases.price().then(setPrice), []);
  return price;
}
