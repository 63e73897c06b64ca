import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRouteActivity } from '../../hooks/useActivity';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useRiderStop } from '../../hooks/useRiderStop';
import type { DirectionId, Route, RouteDirection } from '../../models/api';
import { listArrivals } from '../../services/arrivals/arrivals';
import { createTimeline, type TimelineItem } from '../../services/routeDetail/timeline';
import { CardRow } from '../common/CardRow';
import { formatEstimate } from '../route/arrivalText';
import { DirectionControl } from '../route/DirectionControl';
import { CatalogueSourceNote } from './CatalogueSourceNote';
import { FareCard } from './FareCard';
import { ReportFeed } from './ReportFeed';
import { RiderStopCard } from './RiderStopCard';
import { RouteTitle } from './RouteHeader';
import { StopRow } from './StopRow';
import { VehicleRow } from './VehicleRow';

/** Places the rider's stop low in the viewport, which leaves room for the incoming vehicles. */
const RIDER_STOP_VIEW_POSITION = 0.7;
const MAX_INITIALLY_VISIBLE_STOP_INDEX = 3;

interface RouteTimelineProps extends Pick<ScrollViewProps, 'onScroll'> {
  route: Route;
  direction: RouteDirection;
  onDirectionChange: (directionId: DirectionId) => void;
}

/** The scrolling content of Route Detail: the route's facts, then its stops and vehicles. */
export function RouteTimeline({
  route,
  direction,
  onDirectionChange,
  onScroll,
}: RouteTimelineProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const stops = useCatalogue().getDirectionStops(direction);
  const activity = useRouteActivity(route.id);
  const riderStop = useRiderStop(route, direction);

  const { vehicles, serverNowMs } = activity;
  const riderStopIndex = riderStop?.index ?? null;
  const arrivals = useMemo(
    () =>
      listArrivals({
        direction,
        mode: route.mode,
        riderStopIndex,
        vehicles,
        serverTimeMs: serverNowMs,
      }),
    [direction, riderStopIndex, route.mode, serverNowMs, vehicles],
  );
  const items = useMemo(() => createTimeline(stops, arrivals), [arrivals, stops]);

  const isRiderStop = (item: TimelineItem) => item.type === 'stop' && item.stop === riderStop;
  const riderStopTitle = t(
    route.mode === 'metro' ? 'routeDetail.yourStation' : 'routeDetail.yourStop',
  );
  const estimate = arrivals.find((arrival) => arrival.status === 'incoming')?.estimate;
  const estimateText = estimate && t('routeDetail.estimate', { range: formatEstimate(estimate) });
  const riderStopLabel = [riderStopTitle, estimateText].filter(Boolean).join(' · ');

  function scrollToRiderStop(): void {
    void listRef.current?.scrollToIndex({
      index: items.findIndex(isRiderStop),
      viewPosition: RIDER_STOP_VIEW_POSITION,
      animated: true,
    });
  }

  function renderItem({ item, index }: ListRenderItemInfo<TimelineItem>) {
    const position = { isFirst: index === 0, isLast: index === items.length - 1 };
    return (
      <View style={styles.item}>
        <CardRow {...position} hasDivider={false}>
          {item.type === 'stop' ? (
            <StopRow
              route={route}
              directionId={direction.directionId}
              stop={item.stop}
              riderStopLabel={isRiderStop(item) ? riderStopLabel : undefined}
              {...position}
            />
          ) : (
            <VehicleRow route={route} arrival={item.arrival} {...position} />
          )}
        </CardRow>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={onScroll}
      ListHeaderComponent={
        <>
          <RouteTitle route={route} direction={direction} />
          <View style={styles.facts}>
            <FareCard route={route} />

            <ReportFeed route={route} activity={activity} />
            <View style={styles.directionControl}>
              <DirectionControl
                route={route}
                value={direction.directionId}
                onChange={onDirectionChange}
              />
            </View>
            {riderStop && riderStop.index > MAX_INITIALLY_VISIBLE_STOP_INDEX && (
              <RiderStopCard
                label={riderStopLabel}
                stopName={riderStop.name}
                onPress={scrollToRiderStop}
              />
            )}
          </View>
        </>
      }
      ListFooterComponent={CatalogueSourceNote}
    />
  );
}

const styles = StyleSheet.create({
  directionControl: { paddingTop: spacing.sm },
  facts: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.inset,
    paddingBottom: spacing.sm,
  },
  item: { paddingHorizontal: spacing.md },
});
