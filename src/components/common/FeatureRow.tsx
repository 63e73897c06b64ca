import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_COLORS, type Tone } from './Pill';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  trailing?: ReactNode;
}

/** One point of an explanation: an icon on a tinted disc, a title and an optional detail. */
export function FeatureRow({ icon, title, detail, tone = 'accent', trailing }: FeatureRowProps) {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];
  return (
    <View style={styles.row}>
      <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} color={text} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.inset },
  disc: {
    alignSelf: 'flex-start',
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
