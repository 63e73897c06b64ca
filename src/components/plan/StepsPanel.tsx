import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createStylesHook } from '../../hooks/useTheme';
import type { PlanOption } from '../../models/plan';
import { formatFare } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { MapPanel } from '../common/MapPanel';
import { SegmentedControl } from '../common/SegmentedControl';
import { FareBreakdown } from './FareBreakdown';
import { LegSteps } from './LegSteps';
import { formatTransferCount, formatTravelTime } from './planText';
import { usePanelToggle } from './usePanelToggle';

interface StepsPanelProps {
  option: PlanOption;
  legIndex: number;
  liveStatus: ReactNode;
  onSelectLeg: (legIndex: number) => void;
  onClose: () => void;
  onCoveredHeightChange: (height: number) => void;
}

/** An opened option, one leg at a time. A short phone shows the steps only when pulled up. */
export function StepsPanel({
  option,
  legIndex,
  liveStatus,
  onSelectLeg,
  onClose,
  onCoveredHeightChange,
}: StepsPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { isExpanded, toggle, panelProps } = usePanelToggle();
  const { legs, fare, durationSeconds } = option;
  const steps = <LegSteps option={option} legIndex={legIndex} liveStatus={liveStatus} />;

  return (
    <MapPanel
      {...panelProps}
      onCoveredHeightChange={onCoveredHeightChange}
      details={
        <View style={styles.section}>
          {isCompact && steps}
          <View style={styles.divider} />
          <FareBreakdown option={option} />
        </View>
      }
    >
      <View style={styles.section}>
        <View style={styles.header}>
          <IconButton icon="chevron-back" label={t('plan.backToOptions')} onPress={onClose} />
          <View style={styles.title}>
            <AppText role="heading" variant="subheading">
              {formatTravelTime(t, durationSeconds)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {isCompact
                ? t('plan.estimatedTime')
                : `${t('plan.estimatedTime')} · ${formatTransferCount(t, option)}`}
            </AppText>
          </View>
          <AppText variant={fare.totalCentavos === null ? 'detailStrong' : 'heading'}>
            {formatFare(t, fare.totalCentavos)}
          </AppText>
        </View>
        {legs.length > 1 && (
          <SegmentedControl
            label={t('plan.legs')}
            options={legs.map(({ route }, value) => ({
              value,
              label: t('plan.legLabel', { number: value + 1, route: route.code }),
            }))}
            value={legIndex}
            onChange={onSelectLeg}
          />
        )}
        {isCompact ? (
          <Button
            label={t(isExpanded ? 'plan.showMap' : 'plan.showSteps')}
            variant="tinted"
            size="small"
            onPress={toggle}
          />
        ) : (
          steps
        )}
      </View>
    </MapPanel>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  section: {
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.inset,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginLeft: -spacing.xs,
  },
  title: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
}));
