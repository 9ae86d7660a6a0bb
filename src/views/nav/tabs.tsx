import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useImportFlow } from '~/hooks/useImportFlow';
import { useTheme } from '~/hooks/useTheme';
import type { TabRoutes } from '~/lib/routes';
import { SIZES } from '~/util/theme';
import { Icon } from '~/views/components/icon';
import { AppText } from '~/views/components/text';
import { HistoryScene } from '~/views/scenes/history';
import { HomeScene } from '~/views/scenes/home';
import { ProgressScene } from '~/views/scenes/progress';
import { SettingsScene } from '~/views/scenes/settings';

import { Header } from './header';

const Tab = createBottomTabNavigator<TabRoutes>();
const ICONS = {
  Home: 'home',
  History: 'list',
  Progress: 'stats-chart',
  Settings: 'settings',
} as const;

export function Tabs() {
  const { t } = useTranslation();
  const colors = useTheme();
  const { bottom } = useSafeAreaInsets();
  useImportFlow();

  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        title: t(`tabs.${name}`),
        header: () => <Header title={t(name === 'Home' ? 'app.name' : `tabs.${name}`)} />,
        tabBarStyle: {
          backgroundColor: colors.brand,
          borderTopWidth: 0,
          height: SIZES.header + bottom,
        },
        tabBarActiveBackgroundColor: colors.brandDeep,
        tabBarLabelPosition: 'below-icon',
        tabBarIcon: ({ focused }) => (
          <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} color="onBrand" />
        ),
        tabBarLabel: ({ children }) => (
          <AppText size="tiny" maxScale={1} weight="bold" color="onBrand">
            {children}
          </AppText>
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScene} />
      <Tab.Screen name="History" component={HistoryScene} />
      <Tab.Screen name="Progress" component={ProgressScene} />
      <Tab.Screen name="Settings" component={SettingsScene} />
    </Tab.Navigator>
  );
}
