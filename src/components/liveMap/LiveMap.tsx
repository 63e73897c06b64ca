import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useChooseExitStop, type ActiveTrip } from '../../hooks/useActiveTrip';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useCoarsePosition } from '../../hooks/useCoarsePosition';
import { useRiderLocation } from '../../hooks/useRiderLocation';
import type { RouteView } from '../../hooks/useRouteView';
import type { MapCamera, MapInsets } from '../../models/map';
import { measureDistance } from '../../services/geometry/distance';
import { chooseRiderStop } from '../../stores/riderStopStore';
import { selectRoute } from '../../stores/selectionStore';
import { IconButton } from '../common/IconButton';
import { TransitMap } from '../map/TransitMap';
import { getNetworkCamera, getRidingCamera, getRouteCamera } from './camera';
import {
  addOwnMarker,
  createNetworkLayers,
  createRouteLayers,
  createVehicleMarkers,
} from './scene';

/** A rider farther than this from the stop that they tapped is left out of the frame. */
const MAX_FRAMED_WALK_M = 2_000;

interface LiveMapProps {
  view: RouteView | null;
  /** Present while the rider is sharing a trip on the route of `view`. */
  trip: ActiveTrip | null;
  insets: MapInsets;
  selectedVehicleId: string | null;
  onVehiclePress?: (vehicleId: string) => void;
}

/** The Map tab's map. It alone re-renders at every position fix. */
export function LiveMap({ view, trip, insets, selectedVehicleId, onVehiclePress }: LiveMapProps) {
  const { t } = useTranslation();
  const index = useCatalogue();
  const { status, position, requestAccess } = useRiderLocation();
  const coarsePosition = useCoarsePosition();
  const chooseExitStop = useChooseExitStop();

  const { route, shape, stops } = view ?? {};
  const markedStop = (trip ? trip.exitStop : view?.riderStop) ?? null;
  const layers = useMemo(
    () =>
      route && shape && stops
        ? createRouteLayers(route, shape, stops, markedStop)
        : createNetworkLayers(index),
    [index, markedStop, route, shape, stops],
  );
  const vehicles = useMemo(() => {
    const markers = view ? createVehicleMarkers(t, view, selectedVehicleId) : [];
    return trip ? addOwnMarker(t, markers, trip) : markers;
  }, [selectedVehicleId, t, trip, view]);

  const camera = useMemo((): MapCamera | null => {
    if (trip?.position) return getRidingCamera(trip.position);
    if (!view) return getNetworkCamera(index, layers.lines, coarsePosition);
    const isRiderClose =
      coarsePosition &&
      view.riderStop &&
      measureDistance(coarsePosition, view.riderStop) <= MAX_FRAMED_WALK_M;
    return getRouteCamera(view, isRiderClose ? coarsePosition : null);
  }, [coarsePosition, index, layers.lines, trip, view]);

  // The camera follows until the rider moves the map, and again for each new subject.
  const subject = `${route?.id}:${view?.direction.directionId}:${trip !== null}`;
  const [following, setFollowing] = useState({ subject, isOn: true });
  if (following.subject !== subject) setFollowing({ subject, isOn: true });

  function recenterCamera(): void {
    setFollowing({ subject, isOn: true });
    if (status === 'undetermined' || status === 'denied') void requestAccess();
  }

  function handleStopPress(stopId: string): void {
    if (!view) {
      const line = index.network.routes.find(
        ({ mode, directions }) => mode === 'metro' && directions[0].stopIds.includes(stopId),
      );
      if (line) selectRoute(line.id);
      return;
    }
    const stopIndex = view.direction.stopIds.lastIndexOf(stopId);
    if (trip) chooseExitStop(stopIndex);
    else
      chooseRiderStop({
        routeId: view.route.id,
        directionId: view.direction.directionId,
        stopIndex,
      });
  }

  return (
    <>
      <TransitMap
        {...layers}
        vehicles={vehicles}
        pins={
          trip?.exitStop
            ? [{ kind: 'exit', lat: trip.exitStop.lat, lon: trip.exitStop.lon }]
            : undefined
        }
        rider={
          position && !trip?.position
            ? { lat: position.lat, lon: position.lon, accuracyM: position.accuracyM }
            : null
        }
        camera={following.isOn ? camera : null}
        insets={insets}
        onStopPress={handleStopPress}
        onVehiclePress={onVehiclePress}
        onUserMove={() => setFollowing({ subject, isOn: false })}
      />
      <View style={[styles.recenter, { bottom: insets.bottom + spacing.inset }]}>
        <IconButton
          variant="floating"
          icon={following.isOn && position ? 'navigate' : 'locate'}
          label={t('map.recenter')}
          onPress={recenterCamera}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  recenter: { position: 'absolute', right: spacing.inset },
});
