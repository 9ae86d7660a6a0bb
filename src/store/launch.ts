import { create } from 'zustand';

/** Whether settings and stored runs have been opened. */
export const useLaunchStore = create<{ ready: boolean }>(() => ({ ready: false }));
