import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useTheme } from '~/hooks/useTheme';
import { i18n } from '~/lib/i18n';
import { useLaunchStore } from '~/store/launch';
import { FONTS, SIZES } from '~/util/theme';
import { Router } from '~/views/nav/router';
import { Crash } from '~/views/overlays/crash';
import { FallAlertLayer } from '~/views/overlays/fallAlert';
import { SimulatorPanel } from '~/views/overlays/simulator';
import { TouchGuard } from '~/views/overlays/touchGuard';

void SplashScreen.preventAutoHideAsync();

export function Root() {
  const colors = useTheme();
  const launched = useLaunchStore(state => state.ready);
  const [fontsLoaded, fontError] = useFonts({
    [FONTS.regular]: Barlow_400Regular,
    [FONTS.bold]: Barlow_600SemiBold,
    [FONTS.heavy]: Barlow_700Bold,
  });
  const ready = launched && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <StatusBar style="light" />
          <View style={styles.phone}>
            <SimulatorPanel />
            <FallAlertLayer>
              <ErrorBoundary FallbackComponent={Crash}>
                {/* The system's own sheet would cover the fall alert. */}
                <ActionSheetProvider useCustomActionSheet>
                  <Router />
                </ActionSheetProvider>
              </ErrorBoundary>
              <TouchGuard />
            </FallAlertLayer>
          </View>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, width: '100%', maxWidth: SIZES.page, alignSelf: 'center', overflow: 'hidden' },
});
