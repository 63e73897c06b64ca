import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import { TripOverlays } from '../src/components/trip/TripOverlays';
import { useTheme } from '../src/hooks/useTheme';
import type { RootStackParamList } from '../src/models/navigation';
import { AppEffects } from './AppEffects';
import { ContributionHistoryScreen } from './ContributionHistoryScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditNameScreen } from './EditNameScreen';
import { ExitStopScreen } from './ExitStopScreen';
import { PointsGuideScreen } from './PointsGuideScreen';
import { PremiumScreen } from './PremiumScreen';
import { RouteDetailScreen } from './RouteDetailScreen';
import { RouteSearchScreen } from './RouteSearchScreen';
import { ShareIntroScreen } from './ShareIntroScreen';
import { SignInScreen } from './SignInScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const ROUTE_LINK_PATTERN = /^\/?route\/([^/?#]+)/;

/** `ahiviene://route/<route id>` opens that route on the Map. Other links open the app as it is. */
const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['ahiviene://'],
  getStateFromPath: (path) => {
    const routeId = ROUTE_LINK_PATTERN.exec(path)?.[1];
    if (routeId === undefined) return undefined;
    const mapRoute = { name: 'Map', params: { routeId: decodeURIComponent(routeId) } };
    return { routes: [{ name: 'Tabs', state: { routes: [mapRoute] } }] };
  },
  getPathFromState: () => '/',
};

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    const { accent: primary, background, surface: card, text, border } = colors;
    return { ...base, colors: { ...base.colors, primary, background, card, text, border } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="RouteSearch"
            component={RouteSearchScreen}
            options={{ animation: 'fade', animationDuration: 150 }}
          />
          <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
          <Stack.Screen name="ContributionHistory" component={ContributionHistoryScreen} />
          <Stack.Screen name="PointsGuide" component={PointsGuideScreen} />
          <Stack.Screen name="EditName" component={EditNameScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          {/* Cards, not native modals: on iOS a modal would cover toasts and sheets. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 280 }}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="ShareIntro" component={ShareIntroScreen} />
            <Stack.Screen name="ExitStop" component={ExitStopScreen} />
            <Stack.Screen name="Premium" component={PremiumScreen} />
          </Stack.Group>
        </Stack.Navigator>
        {isReady && <AppEffects />}
        {isReady && <TripOverlays />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
