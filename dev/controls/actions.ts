import { TYPICAL_SPEED_MPS } from '../../src/constants/speeds';
import { getPositionAt, sliceShape } from '../../src/services/geometry/shape';
import { projectOntoShape } from '../../src/services/geometry/projection';
import { getLoadedCatalogue } from '../../src/stores/catalogueStore';
import { useSelectionStore } from '../../src/stores/selectionStore';
import { showToast } from '../../src/stores/toastStore';
import type { Fakes } from '../createFakes';

export interface DevActionGroup {
  title: string;
  actions: Record<string, () => unknown>;
}

const LANDMARKS = {
  Centro: { lat: 25.6745, lon: -100.315 },
  UANL: { lat: 25.7245, lon: -100.3085 },
  Tec: { lat: 25.6514, lon: -100.2925 },
  Saltillo: { lat: 25.4232, lon: -101.0053 },
};

/** Moves the simulated rider to the closest point of the selected route, and along it if `isRiding`. */
async function joinSelectedRoute({ location }: Fakes, isRiding: boolean): Promise<void> {
  const { index } = getLoadedCatalogue();
  const { routeId, directionId } = useSelectionStore.getState();
  const route = routeId === null ? undefined : index.getRoute(routeId);
  if (!route) return showToast({ message: 'Select a route first' });

  const direction = route.directions.find((item) => item.directionId === directionId);
  const shape = index.getShape(direction ?? route.directions[0]);
  const { distanceAlongM } = projectOntoShape(shape, await location.getCurrentPosition());
  const { lat, lon } = getPositionAt(shape, distanceAlongM);
  location.setPosition({ lat, lon });
  if (isRiding) {
    location.ride(
      sliceShape(shape, distanceAlongM, shape.lengthM),
      TYPICAL_SPEED_MPS[route.mode] * 2,
    );
  }
}

export function createDevActions(fakes: Fakes): DevActionGroup[] {
  const { billing, location, network, push } = fakes;
  return [
    {
      title: 'Move to',
      actions: Object.fromEntries(
        Object.entries(LANDMARKS).map(([name, point]) => [name, () => location.setPosition(point)]),
      ),
    },
    {
      title: 'Selected route',
      actions: {
        'Stand on it': () => joinSelectedRoute(fakes, false),
        'Ride along it': () => joinSelectedRoute(fakes, true),
      },
    },
    {
      title: 'Network',
      actions: {
        Online: () => network.setCondition('online'),
        Offline: () => network.setCondition('offline'),
        'Server error': () => network.setCondition('serverError'),
      },
    },
    {
      title: 'Location permission',
      actions: {
        Granted: () => location.setPermission('foreground', 'granted'),
        Approximate: () => location.setPermission('foreground', 'approximate'),
        Denied: () => location.setPermission('foreground', 'blocked'),
        'No background': () => location.setPermission('background', 'blocked'),
      },
    },
    {
      title: 'GPS signal',
      actions: { Good: () => location.setSignal(true), Lost: () => location.setSignal(false) },
    },
    {
      title: 'Store, after a test checkout',
      actions: {
        Paid: () => billing.emitSubscriptionState('active'),
        'Past due': () => billing.emitSubscriptionState('past_due'),
        Cancelled: () => billing.emitSubscriptionState('canceled'),
        Refunded: () => billing.emitSubscriptionState('refunded'),
        Unavailable: () => billing.setAvailable(false),
        Available: () => billing.setAvailable(true),
      },
    },
    {
      title: 'Ad',
      actions: {
        Placeholder: () => fakes.AdSlot.showProductionBanner(false),
        'Release banner': () => fakes.AdSlot.showProductionBanner(true),
      },
    },
    {
      title: 'Push',
      actions: {
        'Tap a message about a route': () =>
          push.emitMessage({ routeId: getLoadedCatalogue().index.network.routes[0].id }),
      },
    },
  ];
}
