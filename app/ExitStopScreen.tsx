import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../src/components/common/AppText';
import { Button } from '../src/components/common/Button';
import { CardRow } from '../src/components/common/CardRow';
import { EmptyState } from '../src/components/common/EmptyState';
import { StackScreen } from '../src/components/layout/StackScreen';
import { ExitStopOption } from '../src/components/trip/ExitStopOption';
import { spacing } from '../src/constants/theme';
import { useActiveTrip, useChooseExitStop } from '../src/hooks/useActiveTrip';
import { setExitStop, useTripStore } from '../src/stores/tripStore';

export function ExitStopScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeTrip = useActiveTrip();
  const chooseExitStop = useChooseExitStop();
  const isForegroundOnly = useTripStore((state) => state.trackingMode === 'foreground');
  const hasEnded = activeTrip === null;

  useEffect(() => {
    if (hasEnded) navigation.goBack();
  }, [hasEnded, navigation]);
  if (hasEnded) return null;

  const { route, stops, position, nextStop, exitStop } = activeTrip;
  const lastStop = stops[stops.length - 1];

  function selectStop(stopIndex: number | null): void {
    if (stopIndex === null) setExitStop(null);
    else void chooseExitStop(stopIndex);
    navigation.goBack();
  }

  return (
    <StackScreen
      title={t('trip.riding.chooseExit')}
      dismissal="close"
      isScrollable={false}
      footer={
        exitStop ? (
          <Button
            label={t('trip.exitStop.clear')}
            variant="tinted"
            icon="notifications-off-outline"
            onPress={() => selectStop(null)}
          />
        ) : undefined
      }
    >
      <AppText variant="detail" color="textSecondary" style={styles.hint}>
        {t(isForegroundOnly ? 'trip.exitStop.foregroundHint' : 'trip.exitStop.hint')}
      </AppText>
      <FlashList
        data={nextStop ? stops.slice(nextStop.index) : []}
        keyExtractor={(stop) => String(stop.index)}
        contentContainerStyle={styles.list}
        renderItem={({ item: stop, index }) => (
          <CardRow isFirst={index === 0} isLast={stop === lastStop} hasDivider={false}>
            <ExitStopOption
              name={stop.name}
              route={route}
              distanceM={stop.distanceAlongM - (position?.distanceAlongM ?? 0)}
              isLast={stop === lastStop}
              isSelected={stop === exitStop}
              onPress={() => selectStop(stop.index)}
            />
          </CardRow>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="flag-outline"
            title={t('trip.exitStop.emptyTitle')}
            message={t('trip.exitStop.emptyMessage')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xl, paddingBottom: spacing.inset, textAlign: 'center' },
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
