import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../src/components/common/Icon';
import { fonts } from '../src/constants/theme';
import { useTheme } from '../src/hooks/useTheme';
import type { TabParamList } from '../src/models/navigation';
import { FavouritesScreen } from './FavouritesScreen';
import { MapScreen } from './MapScreen';
import { NearbyScreen } from './NearbyScreen';
import { PlanScreen } from './PlanScreen';
import { ProfileScreen } from './ProfileScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 54;
const LABEL_STYLE = {
  fontFamily: fonts.medium,
  fontWeight: 'normal',
  fontSize: 11,
  lineHeight: 14,
} as const;
const TAB_ICONS = {
  Map: 'map',
  Nearby: 'navigate',
  Plan: 'trail-sign',
  Favourites: 'star',
  Profile: 'person-circle',
} as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: LABEL_STYLE,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused, color }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            hexColor={color as string}
          />
        ),
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Nearby" component={NearbyScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
