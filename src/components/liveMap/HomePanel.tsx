import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLatestActivity } from '../../hooks/useActivity';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useLocationStatus } from '../../hooks/useRiderLocation';
import { useRouteSuggestions } from '../../hooks/useRouteSuggestions';
import { selectRoute } from '../../stores/selectionStore';
import { formatDistance } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Card';
import { MapPanel } from '../common/MapPanel';
import { Pill } from '../common/Pill';
import { ActivityAge } from '../route/ActivityAge';
import { RouteRow } from '../route/RouteRow';
import { LocationPrompt } from './LocationPrompt';
import { SearchBar } from './SearchBar';

/** The Map's panel while no route is selected. */
export function HomePanel({
  onCoveredHeightChange,
}: {
  onCoveredHeightChange: (height: number) => void;
}) {
  const { t } = useTranslation();
  const { isSample } = useCatalogue().network.source;
  const activity = useLatestActivity();
  const suggestions = useRouteSuggestions(activity.ageSecondsByRouteId);
  const locationStatus = useLocationStatus();
  const needsLocation = locationStatus === 'undetermined' || locationStatus === 'denied';
  const visibleCount = (useIsCompact() ? 1 : 3) - Number(needsLocation);

  const rows = suggestions.map(({ route, group, distanceM }, rowIndex) => {
    const whereabouts =
      distanceM === null
        ? route.directions.map(({ headsign }) => headsign).join(' – ')
        : t('map.distanceAway', { distance: formatDistance(distanceM) });
    const isGroupStart = group !== suggestions[rowIndex - 1]?.group;
    return (
      <Fragment key={route.id}>
        {isGroupStart ? (
          <View style={styles.groupTitle}>
            <AppText role="heading" variant="detailStrong" color="textSecondary">
              {t(`map.suggestions.${group}`)}
            </AppText>
            {isSample && rowIndex === 0 && (
              <Pill icon="flask" tone="warning" label={t('common.sampleData')} />
            )}
          </View>
        ) : (
          <Divider />
        )}
        <RouteRow
          route={route}
          detail={`${t(`common.mode.${route.mode}`)} · ${whereabouts}`}
          status={<ActivityAge routeId={route.id} activity={activity} />}
          onPress={() => selectRoute(route.id)}
        />
      </Fragment>
    );
  });

  return (
    <MapPanel
      onCoveredHeightChange={onCoveredHeightChange}
      details={rows.length > visibleCount && rows.slice(visibleCount)}
    >
      <SearchBar variant="field" />
      {needsLocation && <LocationPrompt />}
      {rows.slice(0, visibleCount)}
      {Math.min(rows.length, visibleCount) === 0 && <View style={styles.spacer} />}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  groupTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.inset,
  },
  spacer: { height: spacing.inset },
});
