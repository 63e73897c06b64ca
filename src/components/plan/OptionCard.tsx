import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createStylesHook } from '../../hooks/useTheme';
import type { PlanOption } from '../../models/plan';
import { formatDistance, formatFare } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { PaymentPills } from '../route/PaymentPills';
import { RouteBadge } from '../route/RouteBadge';
import {
  formatStopNames,
  formatTransferCount,
  formatTravelTime,
  MIN_SHOWN_WALK_M,
} from './planText';

interface OptionCardProps {
  option: PlanOption;
  isShown: boolean;
  /** Set when another option has the same badges, so that only the names tell them apart. */
  hasRouteNames: boolean;
  onPress: () => void;
}

function WalkDistance({ distanceM }: { distanceM: number }) {
  const { t } = useTranslation();
  const distance = formatDistance(distanceM);
  return (
    <View style={useStyles().walk}>
      <Icon name="walk" size={14} color="textSecondary" />
      <AppText
        aria-label={t('plan.walkToStop', { distance })}
        variant="captionStrong"
        color="textSecondary"
      >
        {distance}
      </AppText>
    </View>
  );
}

function LegChain({ option: { legs, finalWalkM } }: { option: PlanOption }) {
  const renderWalk = (distanceM: number) =>
    distanceM >= MIN_SHOWN_WALK_M ? [<WalkDistance key="walk" distanceM={distanceM} />] : [];
  const links = [
    ...legs.flatMap(({ route, walkM }) => [
      ...renderWalk(walkM),
      <RouteBadge key="route" route={route} size="small" hasModeIcon={route.mode === 'metro'} />,
    ]),
    ...renderWalk(finalWalkM),
  ];
  return (
    <View style={useStyles().row}>
      {links.map((link, linkIndex) => (
        <Fragment key={linkIndex}>
          {linkIndex > 0 && <Icon name="chevron-forward" size={10} color="textSecondary" />}
          {link}
        </Fragment>
      ))}
    </View>
  );
}

export function OptionCard({ option, isShown, hasRouteNames, onPress }: OptionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const fareVariant = isCompact ? 'subheading' : 'heading';
  const { fare, legs } = option;
  const doesPaymentVary =
    fare.paymentMethods.length === 0 && fare.legs.some((leg) => leg.paymentMethods.length > 0);

  return (
    <Touchable onPress={() => onPress()} style={[styles.card, isShown && styles.shownCard]}>
      <View style={styles.header}>
        <AppText variant={isCompact ? 'bodyStrong' : 'subheading'}>
          {formatTravelTime(t, option.durationSeconds)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.grow}>
          {formatTransferCount(t, option)}
        </AppText>
        <AppText variant={fare.totalCentavos === null ? 'detailStrong' : fareVariant}>
          {formatFare(t, fare.totalCentavos)}
        </AppText>
      </View>
      {fare.discountedCentavos !== null && (
        <AppText variant="caption" color="textSecondary" style={styles.discount}>
          {t('plan.discountedFare', { fare: formatFare(t, fare.discountedCentavos) })}
        </AppText>
      )}
      <LegChain option={option} />
      {hasRouteNames && (
        <AppText variant="captionStrong" numberOfLines={2}>
          {legs.map(({ route }) => route.name).join(' + ')}
        </AppText>
      )}
      <AppText variant="detail" style={styles.stopNames}>
        {formatStopNames(option)}
      </AppText>
      <View style={styles.row}>
        <PaymentPills methods={fare.paymentMethods} />
        {doesPaymentVary && <Pill tone="warning" label={t('plan.paymentVaries')} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: 5,
    paddingHorizontal: 10,
    paddingTop: 6,
    paddingBottom: 9,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: 2,
    borderColor: colors.border,
  },
  shownCard: { borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  grow: { flex: 1 },
  discount: { marginTop: -7, textAlign: 'right' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  walk: { flexDirection: 'row', alignItems: 'center' },
  stopNames: { fontSize: 13, lineHeight: 17 },
}));
