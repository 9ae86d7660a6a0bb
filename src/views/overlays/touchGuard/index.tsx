import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLiveStore } from '~/store/live';
import { SPACE } from '~/util/theme';
import { SECOND_MS } from '~/util/time';
import { HoldButton } from '~/views/components/button/holdButton';
import { Card } from '~/views/components/card';
import { AppText } from '~/views/components/text';

const UNGUARDED_MS = 15 * SECOND_MS;

/** Where the screen must stay on in a pocket, swallows every touch until it is held. */
export function TouchGuard() {
  const needed = useLiveStore(
    ({ status, feed }) => status !== 'idle' && feed?.survivesLock === false,
  );
  return needed ? <Guard /> : null;
}

function Guard() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [guarding, setGuarding] = useState(false);

  useEffect(() => {
    if (guarding) return;
    const timer = setTimeout(() => setGuarding(true), UNGUARDED_MS);
    return () => clearTimeout(timer);
  }, [guarding]);
  if (!guarding) return null;

  return (
    <View
      style={[StyleSheet.absoluteFill, { justifyContent: 'flex-end' }]}
      onStartShouldSetResponder={() => true}
    >
      <Card style={{ paddingBottom: SPACE.m + bottom }}>
        <HoldButton
          icon="lock-closed"
          label={t('guard.unlock')}
          onHeld={() => setGuarding(false)}
        />
        {/* Under the button, so that a finger still pressing does not land on Stop. */}
        <AppText centered>{t('live.keepUnlocked')}</AppText>
      </Card>
    </View>
  );
}
