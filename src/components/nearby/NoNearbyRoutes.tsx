import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogue } from '../../hooks/useCatalogue';
import type { TransitMode } from '../../models/api';
import type { LatLon } from '../../models/geo';
import { findNearbyRoutes, NEARBY_WIDE_RADIUS_M } from '../../services/nearby/findNearbyRoutes';
import { formatDistance, formatInteger } from '../../utils/format';
import { EmptyState } from '../common/EmptyState';

/** A rider this far from every stop is outside the area that the catalogue covers. */
const OUTSIDE_CITY_DISTANCE_M = 10_000;

interface NoNearbyRoutesProps {
  position: LatLon;
  radiusM: number;
  mode: TransitMode | null;
  /** True when routes of other modes pass within `radiusM`. */
  hasOtherModes: boolean;
  onWiden: () => void;
  onClearFilter: () => void;
}

export function NoNearbyRoutes({
  position,
  radiusM,
  mode,
  hasOtherModes,
  onWiden,
  onClearFilter,
}: NoNearbyRoutesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const nearest = useMemo(() => catalogue.findNearestStop(position), [catalogue, position]);
  const hasWiderResults = useMemo(
    () =>
      findNearbyRoutes(catalogue, position, NEARBY_WIDE_RADIUS_M).some(
        ({ route }) => mode === null || route.mode === mode,
      ),
    [catalogue, mode, position],
  );

  const radius = formatInteger(radiusM);
  const searchAction = {
    label: t('nearby.searchRoute'),
    onPress: () => navigation.navigate('RouteSearch'),
  };
  const widenAction = hasWiderResults
    ? {
        label: t('nearby.widen', { radius: formatInteger(NEARBY_WIDE_RADIUS_M) }),
        onPress: onWiden,
      }
    : undefined;

  if (mode !== null && hasOtherModes) {
    return (
      <EmptyState
        icon="filter"
        title={t('nearby.noRoutesInMode', { mode: t(`common.mode.${mode}`), radius })}
        message={t('nearby.otherModes')}
        action={widenAction ?? { label: t('nearby.showAllModes'), onPress: onClearFilter }}
      />
    );
  }
  if (!nearest || nearest.distanceM > OUTSIDE_CITY_DISTANCE_M) {
    return (
      <EmptyState
        icon="earth"
        title={t('nearby.outside.title')}
        message={t('nearby.outside.message')}
        action={searchAction}
      />
    );
  }
  return (
    <EmptyState
      icon="walk"
      title={t('nearby.noRoutes', { radius })}
      message={t('nearby.nearestStop', {
        stop: nearest.stop.name,
        distance: formatDistance(nearest.distanceM),
      })}
      action={widenAction ?? searchAction}
    />
  );
}
