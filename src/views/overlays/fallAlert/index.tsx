import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLiveStore } from '~/store/live';

import { AlertScreen } from './screen';

/** Puts the fall alert over whatever screen is open, and hides that screen from screen readers. */
export function FallAlertLayer({ children }: { children: ReactNode }) {
  const raisedAt = useLiveStore(state => state.alert?.raisedAt);
  const raised = raisedAt !== undefined;

  return (
    <View style={{ flex: 1 }}>
      <View style={{ flex: 1 }} aria-hidden={raised}>
        {children}
      </View>
      {raised && <AlertScreen key={raisedAt} />}
    </View>
  );
}
