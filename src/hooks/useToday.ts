import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { deviceOffsetMin, localDay, SECOND_MS } from '~/util/time';

function today(): number {
  const now = Date.now();
  return localDay(now, deviceOffsetMin(now));
}

// Polled, as a timer set for midnight would miss a change of clock or time zone.
function watchClock(onChange: () => void) {
  const timer = setInterval(onChange, 5 * SECOND_MS);
  const wake = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    wake.remove();
  };
}

export function useToday(): number {
  return useSyncExternalStore(watchClock, today);
}
