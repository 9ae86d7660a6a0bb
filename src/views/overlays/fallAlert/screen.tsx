import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '~/hooks/useTheme';
import { alerts, callEmergency } from '~/services';
import { useLiveStore } from '~/store/live';
import { SIZES, SPACE } from '~/util/theme';
import { Button } from '~/views/components/button';
import { Column } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

import { AlertBody } from './body';

export function AlertScreen() {
  const { t } = useTranslation();
  const colors = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const alert = useLiveStore(state => state.alert);
  const title = t(alert?.fall ? 'alert.title' : 'alert.testTitle');
  const spoken = `${title}. ${t('alert.ok')}. ${t('alert.call')}.`;

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(spoken);
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, [spoken]);
  if (!alert) return null;

  const called = alert.stage === 'called';
  const button = {
    huge: true,
    style: alert.stage === 'countdown' && { minHeight: SIZES.glove * 1.4 },
  };
  const frame = {
    backgroundColor: colors.alert,
    padding: SPACE.m,
    paddingTop: SPACE.m + top,
    paddingBottom: SPACE.m + bottom,
  };

  return (
    <Column
      role="alertdialog"
      aria-modal
      aria-label={title}
      gap="m"
      style={[StyleSheet.absoluteFill, frame]}
    >
      <Button
        {...button}
        kind="ok"
        icon="checkmark-circle"
        label={t(called ? 'common.close' : 'alert.ok')}
        onPress={() => (called ? alerts.dismiss() : alerts.answer('ok'))}
      />
      <ScrollView tabIndex={0} contentContainerStyle={styles.middle}>
        <AppText role="heading" size="figure" maxScale={1} weight="heavy" color="onBrand" centered>
          {title}
        </AppText>
        <AlertBody alert={alert} />
      </ScrollView>
      <Button {...button} kind="call" icon="call" label={t('alert.call')} onPress={callEmergency} />
    </Column>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: SPACE.s },
});
