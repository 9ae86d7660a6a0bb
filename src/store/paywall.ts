import { create } from 'zustand';

/** What the user was doing when the Paywall opened. It goes ahead when they buy Pro there and then. */
export const usePaywallStore = create<{ resume: (() => void) | null }>(() => ({ resume: null }));
