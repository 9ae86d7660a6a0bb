import { create } from 'zustand';

/** What the user was doing when the Paywall opened. It goes ahead once they have Pro. */
export const usePaywallStore = create<{ resume: (() => void) | null }>(() => ({ resume: null }));
