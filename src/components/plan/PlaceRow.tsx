import { View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface PlaceRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  onPress: () => void;
}

/** A place that the rider can choose without moving the map. */
export function PlaceRow({ icon, title, detail, onPress }: PlaceRowProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={17} color="accent" />
      </View>
      <View style={styles.text}>
        <AppText variant="detailStrong" numberOfLines={1}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.inset, minHeight: 46 },
  iconCircle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
}));
