import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { EndpointKind, Endpoints, MaxTransfers } from '../../models/plan';
import { MAX_WALK_M } from '../../services/planner/findCandidates';
import { formatDistance } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { MapPanel } from '../common/MapPanel';
import { describePoint } from './planText';

interface NoRoutePanelProps {
  endpoints: Endpoints;
  maxTransfers: MaxTransfers;
  onAllowTwoTransfers: () => void;
  onPick: (kind: EndpointKind) => void;
  onCoveredHeightChange: (height: number) => void;
}

export function NoRoutePanel({
  endpoints,
  maxTransfers,
  onAllowTwoTransfers,
  onPick,
  onCoveredHeightChange,
}: NoRoutePanelProps) {
  const { t } = useTranslation();
  const index = useCatalogue();
  const unservedKind = (['destination', 'origin'] as const).find((kind) => {
    const endpoint = endpoints[kind];
    return endpoint && !describePoint(t, index, endpoint).hasStopNearby;
  });
  const kindToChange = unservedKind ?? 'destination';
  const canSearchFurther = maxTransfers === 1;
  const searchHint = t(canSearchFurther ? 'plan.noRouteHint' : 'plan.noRouteWithTwoTransfers');

  return (
    <MapPanel onCoveredHeightChange={onCoveredHeightChange}>
      <View style={styles.content}>
        <AppText role="alert" aria-live="polite" variant="subheading" style={styles.text}>
          {t('plan.noRoute')}
        </AppText>
        <AppText variant="detail" color="textSecondary" style={[styles.text, styles.hint]}>
          {unservedKind
            ? t(`plan.noStopNear.${unservedKind}`, { distance: formatDistance(MAX_WALK_M) })
            : searchHint}
        </AppText>
        {(unservedKind || !canSearchFurther) && (
          <Button label={t(`plan.change.${kindToChange}`)} onPress={() => onPick(kindToChange)} />
        )}
        {canSearchFurther && (
          <Button
            label={t('plan.searchTwoTransfers')}
            variant={unservedKind ? 'plain' : 'primary'}
            size={unservedKind ? 'small' : 'large'}
            onPress={onAllowTwoTransfers}
          />
        )}
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  text: { textAlign: 'center' },
  hint: { marginBottom: spacing.sm },
});
