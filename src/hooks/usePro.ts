import type { PaywallReason } from '~/lib/routes';
import { usePaywallStore } from '~/store/paywall';
import { useSettingsStore } from '~/store/settings';

import { useRouter } from './useRouter';

export function usePro(): boolean {
  return useSettingsStore(state => state.proUnlocked);
}

/** Opens the Paywall. `resume` runs if the user buys or restores Pro there and then. */
export function useOfferPro() {
  const router = useRouter();
  return (reason: PaywallReason, resume?: () => void) => {
    usePaywallStore.setState({ resume: resume ?? null });
    router.navigate('Paywall', { reason });
  };
}
