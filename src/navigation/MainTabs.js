import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AftercareScreen } from '../screens/Aftercare/AftercareScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TattooListScreen } from '../screens/TattooList/TattooListScreen';
import { fontFamilies, spacing, typography, useTheme } from '../theme';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;
const TABS = [
  { name: 'TattooList', title: 'Tattoos', icon: Images, component: TattooListScreen },
  { name: 'Aftercare', title: 'Aftercare', icon: HeartPulse, component: AftercareScreen },
  { name: 'Settings', title: 'Settings', icon: Settings, component: SettingsScreen },
];

/** The bottom tabs of a signed-in user. */
export function MainTabs() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...typography.caption, fontFamily: fontFamilies.semiBold },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: spacing.xs },
      }}
    >
      {TABS.map(({ name, title, icon: Icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, tabBarIcon: ({ color }) => <Icon size={22} color={color} /> }}
        />
      ))}
    </Tab.Navigator>
  );
}
