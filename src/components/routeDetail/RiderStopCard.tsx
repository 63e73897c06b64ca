import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface RiderStopCardProps {
  label: string;
  stopName: string;
  onPress: () => void;
}

/** A shortcut to the rider's stop, which may be far down the timeline. */
export function RiderStopCard({ label, stopName, onPress }: RiderStopCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={t('routeDetail.scrollToStopHint')}
      onPress={onPress}
      style={styles.card}
    >
      <Icon name="location" color="accent" />
      <View style={styles.text}>
        <AppText variant="captionStrong" color="accent">
          {label}
        </AppText>
        <AppText variant="detailStrong" numberOfLines={2}>
          {stopName}
        </AppText>
      </View>
      <Icon name="arrow-down" color="accent" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 18,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
}));
