import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createStylesHook } from '../../hooks/useTheme';
import type { Plan, PlanOption, PlanWalk } from '../../models/plan';
import { formatDistance } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MapPanel } from '../common/MapPanel';
import { Touchable } from '../common/Touchable';
import { OptionCard } from './OptionCard';
import { formatTravelTime } from './planText';
import { usePanelToggle } from './usePanelToggle';

interface OptionsPanelProps {
  plan: Plan;
  shownOption: PlanOption | null;
  /** Present when the rider has moved away from the planned "My location". */
  onRefreshLocation?: () => void;
  onOpenOption: (optionId: string) => void;
  onCoveredHeightChange: (height: number) => void;
}

const getBadgeSequence = ({ legs }: PlanOption) => legs.map(({ route }) => route.code).join();

function HeaderLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={() => onPress()} style={useStyles().link}>
      <AppText variant="detailStrong" color="accent" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

function WalkCard({ walk }: { walk: PlanWalk }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.walkCard}>
      <Icon name="walk" size={28} color="accent" />
      <View style={styles.walkText}>
        <AppText variant="bodyStrong">{t('plan.walkTitle')}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t('plan.walkDetail', { distance: formatDistance(walk.distanceM) })}
        </AppText>
      </View>
      <AppText variant="subheading">{formatTravelTime(t, walk.durationSeconds)}</AppText>
    </View>
  );
}

export function OptionsPanel({
  plan: { walk, options },
  shownOption,
  onRefreshLocation,
  onOpenOption,
  onCoveredHeightChange,
}: OptionsPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isExpanded, toggle, panelProps } = usePanelToggle();
  // A second card must leave enough map to show the trip.
  const visibleCardCount = useIsCompact() || options[0]?.legs.length > 2 ? 1 : 2;

  const badgeSequences = options.map(getBadgeSequence);
  const cards = [
    ...(walk ? [<WalkCard key="walk" walk={walk} />] : []),
    ...options.map((option) => (
      <OptionCard
        key={option.id}
        option={option}
        isShown={option === shownOption}
        hasRouteNames={
          badgeSequences.filter((badges) => badges === getBadgeSequence(option)).length > 1
        }
        onPress={() => onOpenOption(option.id)}
      />
    )),
  ];
  const hiddenCards = cards.slice(visibleCardCount);

  return (
    <MapPanel
      {...panelProps}
      onCoveredHeightChange={onCoveredHeightChange}
      details={
        <View style={styles.list}>
          {hiddenCards}
          <AppText variant="caption" color="textSecondary" style={styles.footnote}>
            {t('plan.estimateNote')}
          </AppText>
        </View>
      }
    >
      <View style={styles.list}>
        <View style={styles.header}>
          {onRefreshLocation ? (
            <HeaderLink label={t('plan.refreshRiderLocation')} onPress={onRefreshLocation} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {t('plan.estimatedTimes')}
            </AppText>
          )}
          {hiddenCards.length > 0 && (
            <HeaderLink
              label={
                isExpanded ? t('plan.showMap') : t('plan.showAllOptions', { count: options.length })
              }
              onPress={toggle}
            />
          )}
        </View>
        {cards.slice(0, visibleCardCount)}
      </View>
    </MapPanel>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.inset,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
  },
  link: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -14 },
  footnote: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  walkCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.inset,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.accentTint,
  },
  walkText: { flex: 1 },
}));
