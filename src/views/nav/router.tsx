import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { useTheme } from '~/hooks/useTheme';
import type { StackRoutes } from '~/lib/routes';
import { dismissReadNotice } from '~/store/notice';
import { useSettingsStore } from '~/store/settings';
import { CoachScene } from '~/views/scenes/coach';
import { ComparisonScene } from '~/views/scenes/comparison';
import { CorrectScene } from '~/views/scenes/correct';
import { DayScene } from '~/views/scenes/day';
import { DayNoteScene } from '~/views/scenes/dayNote';
import { DescentScene } from '~/views/scenes/descent';
import { DrillScene } from '~/views/scenes/drill';
import { EmergencyNumberScene } from '~/views/scenes/emergencyNumber';
import { HallScene } from '~/views/scenes/hall';
import { ImportReportScene } from '~/views/scenes/importReport';
import { IndoorSetupScene } from '~/views/scenes/indoorSetup';
import { LiveScene } from '~/views/scenes/live';
import { MoveRunScene } from '~/views/scenes/moveRun';
import { NewSessionScene } from '~/views/scenes/newSession';
import { PaywallScene } from '~/views/scenes/paywall';
import { PermissionsScene } from '~/views/scenes/permissions';
import { PhoneCheckScene } from '~/views/scenes/phoneCheck';
import { PickDescentScene } from '~/views/scenes/pickDescent';
import { PickerScene } from '~/views/scenes/picker';
import { PisteNameScene } from '~/views/scenes/pisteName';
import { PupilScene } from '~/views/scenes/pupil';
import { PupilNotesScene } from '~/views/scenes/pupilNotes';
import { SeasonScene } from '~/views/scenes/season';
import { SessionScene } from '~/views/scenes/session';
import { ShareScene } from '~/views/scenes/share';
import { SideBySideScene } from '~/views/scenes/sideBySide';
import { SummaryScene } from '~/views/scenes/summary';
import { TakeHomeScene } from '~/views/scenes/takeHome';
import { TempoScene } from '~/views/scenes/tempo';
import { WelcomeScene } from '~/views/scenes/welcome';

import { Header } from './header';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

// Modals are cards that slide up: iOS would draw a true modal over the fall alert.
const MODAL = { animation: 'slide_from_bottom' } as const;

export function Router() {
  const { t } = useTranslation();
  const colors = useTheme();
  const onboarded = useSettingsStore(state => state.onboarded);

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
      documentTitle={{ formatter: () => t('app.name') }}
      onStateChange={dismissReadNotice}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({
          title: t(`screens.${route.name}`),
          header: ({ options, back, navigation }) => (
            <Header
              title={options.title}
              onBack={back && navigation.goBack}
              modal={options.animation === MODAL.animation}
            />
          ),
        })}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
            <Stack.Screen name="Live" component={LiveScene} />
            <Stack.Screen name="Summary" component={SummaryScene} />
            <Stack.Screen name="Day" component={DayScene} />
            <Stack.Screen name="Descent" component={DescentScene} />
            <Stack.Screen name="SideBySide" component={SideBySideScene} />
            <Stack.Screen name="Correct" component={CorrectScene} />
            <Stack.Screen name="Season" component={SeasonScene} />
            <Stack.Screen name="ImportReport" component={ImportReportScene} />
            <Stack.Screen name="IndoorSetup" component={IndoorSetupScene} />
            <Stack.Screen name="NewSession" component={NewSessionScene} />
            <Stack.Screen
              name="Session"
              component={SessionScene}
              getId={({ params }) => params.sessionId}
            />
            <Stack.Screen name="Comparison" component={ComparisonScene} />
            <Stack.Screen name="Pupil" component={PupilScene} />
            <Stack.Screen name="Hall" component={HallScene} />
            <Stack.Screen name="Coach" component={CoachScene} />
            <Stack.Screen name="Drill" component={DrillScene} />
            <Stack.Screen name="PhoneCheck" component={PhoneCheckScene} />
            <Stack.Group screenOptions={MODAL}>
              <Stack.Screen name="Paywall" component={PaywallScene} />
              <Stack.Screen
                name="Picker"
                component={PickerScene}
                options={({ route }) => ({ title: t(`settings.${route.params.setting}`) })}
              />
              <Stack.Screen name="EmergencyNumber" component={EmergencyNumberScene} />
              <Stack.Screen name="Tempo" component={TempoScene} />
              <Stack.Screen name="DayNote" component={DayNoteScene} />
              <Stack.Screen name="PisteName" component={PisteNameScene} />
              <Stack.Screen name="PickDescent" component={PickDescentScene} />
              <Stack.Screen name="Share" component={ShareScene} />
              <Stack.Screen name="PupilNotes" component={PupilNotesScene} />
              <Stack.Screen name="MoveRun" component={MoveRunScene} />
              <Stack.Screen name="TakeHome" component={TakeHomeScene} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScene} />
            <Stack.Screen name="Permissions" component={PermissionsScene} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
