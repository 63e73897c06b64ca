import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useLocationStatus } from '../../hooks/useRiderLocation';
import { createStylesHook } from '../../hooks/useTheme';
import type { EndpointKind, Endpoints } from '../../models/plan';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { getEndpointLabel } from './planText';

const ENDPOINT_ICONS = {
  origin: { name: 'radio-button-on', color: 'rider' },
  destination: { name: 'location', color: 'dangerButton' },
} as const;

interface EndpointsCardProps {
  endpoints: Endpoints;
  pickingKind: EndpointKind | null;
  onPick: (kind: EndpointKind) => void;
  onSwap: () => void;
}

export function EndpointsCard({ endpoints, pickingKind, onPick, onSwap }: EndpointsCardProps) {
  const { t } = useTranslation();
  const index = useCatalogue();
  const hasLocation = useLocationStatus() === 'ready';
  const styles = useStyles();

  function getLabel(kind: EndpointKind): string | null {
    const endpoint = endpoints[kind];
    if (endpoint) return getEndpointLabel(t, index, endpoint);
    return kind === 'origin' && hasLocation ? t('plan.myLocation') : null;
  }

  function renderField(kind: EndpointKind) {
    const label = getLabel(kind);
    const place = label ?? t(`plan.placeholder.${kind}`);
    const isPicking = kind === pickingKind;
    const restingColor = label ? 'text' : 'textSecondary';
    return (
      <Touchable
        aria-label={t('plan.endpointLabel', { kind: t(`plan.${kind}`), place })}
        onPress={() => onPick(kind)}
        style={[styles.field, isPicking && styles.pickingField]}
      >
        <Icon {...ENDPOINT_ICONS[kind]} size={18} />
        <AppText
          variant="bodyStrong"
          color={isPicking ? 'accent' : restingColor}
          numberOfLines={1}
          style={styles.grow}
        >
          {place}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.card}>
      <View style={styles.grow}>
        {renderField('origin')}
        <View style={[styles.divider, pickingKind && styles.hiddenDivider]} />
        {renderField('destination')}
      </View>
      <IconButton
        icon="swap-vertical"
        label={t('plan.swap')}
        isDisabled={!endpoints.origin || !endpoints.destination}
        onPress={onSwap}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: 6,
    borderRadius: radii.panel,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    ...shadows.medium,
  },
  grow: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    borderRadius: radii.card,
  },
  pickingField: { backgroundColor: colors.accentTint },
  divider: { height: 1, marginHorizontal: spacing.inset, backgroundColor: colors.border },
  hiddenDivider: { opacity: 0 },
}));
