import { create } from 'zustand';

import { isVisible, onVisibility } from '~/lib/device/visibility';

/**
 * A store whose subscribers hear nothing while the app is out of sight, and then the latest state
 * alone. A locked Android phone would render each change, and mount them all in one frame at unlock.
 */
export function createScreenStore<State>(initial: State) {
  return create<State>((_set, get, api) => {
    const listeners = new Set<(state: State, before: State) => void>();
    let shown = initial;
    const publish = () => {
      const before = shown;
      if (!isVisible() || get() === before) return;
      shown = get();
      for (const listener of listeners) listener(shown, before);
    };
    api.subscribe(publish);
    onVisibility(publish);
    api.subscribe = listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    };
    return initial;
  });
}
