import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapPanel } from '../src/components/common/MapPanel';
import { StatusBanners } from '../src/components/layout/StatusBanners';
import { HomePanel } from '../src/components/liveMap/HomePanel';
import { LiveMap } from '../src/components/liveMap/LiveMap';
import { RoutePanel } from '../src/components/liveMap/RoutePanel';
import { SearchBar } from '../src/components/liveMap/SearchBar';
import { VehicleSheet } from '../src/components/liveMap/VehicleSheet';
import { AdBanner } from '../src/components/premium/AdBanner';
import { RidingPanel } from '../src/components/trip/RidingPanel';
import { spacing } from '../src/constants/theme';
import { useActiveTrip } from '../src/hooks/useActiveTrip';
import { useBackHandler } from '../src/hooks/useBackHandler';
import { useInitialRoute } from '../src/hooks/useInitialRoute';
import { useIsCompact } from '../src/hooks/useIsCompact';
import { useIsProximityAlertOn } from '../src/hooks/useProximityAlert';
import { useRouteSelection, useRouteView } from '../src/hooks/useRouteView';
import { clearSelectedRoute } from '../src/stores/selectionStore';

export function MapScreen() {
  const safeArea = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const [topHeight, setTopHeight] = useState(safeArea.top);
  const [panelHeight, setPanelHeight] = useState(0);
  const [selectedVehicleId, setSelectedVehicleId] = useState<string | null>(null);
  useInitialRoute();

  // A rider on board may look up another route, such as their transfer, and then come back.
  const selection = useRouteSelection();
  const activeTrip = useActiveTrip();
  const trip = !selection || selection.route.id === activeTrip?.route.id ? activeTrip : null;
  const view = useRouteView(trip ?? selection, useIsProximityAlertOn(selection));
  const selectedArrival = view?.arrivals.find(({ vehicle }) => vehicle.id === selectedVehicleId);

  useBackHandler(useIsFocused() && selection !== null && !trip, clearSelectedRoute);

  const insets = useMemo(
    () => ({ top: topHeight, right: 0, bottom: panelHeight, left: 0 }),
    [panelHeight, topHeight],
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <LiveMap
          view={view}
          trip={trip}
          insets={insets}
          selectedVehicleId={selectedVehicleId}
          onVehiclePress={trip ? undefined : setSelectedVehicleId}
        />
        <View
          style={[styles.top, { paddingTop: safeArea.top + spacing.sm }]}
          onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}
        >
          <StatusBanners />
          {view && <SearchBar variant={isCompact || activeTrip ? 'button' : 'floating'} />}
        </View>
        {trip && (
          <MapPanel onCoveredHeightChange={setPanelHeight}>
            <RidingPanel activeTrip={trip} />
          </MapPanel>
        )}
        {view && !trip && (
          <RoutePanel
            key={view.route.id}
            view={view}
            onCoveredHeightChange={setPanelHeight}
            onVehiclePress={setSelectedVehicleId}
          />
        )}
        {!view && <HomePanel onCoveredHeightChange={setPanelHeight} />}
      </View>
      <AdBanner />
      {view && selectedArrival && (
        <VehicleSheet
          view={view}
          arrival={selectedArrival}
          onClose={() => setSelectedVehicleId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { gap: spacing.sm, paddingHorizontal: spacing.inset, pointerEvents: 'box-none' },
});
