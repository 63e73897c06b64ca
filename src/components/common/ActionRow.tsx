import { StyleSheet } from 'react-native';

import type { IconName } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ActionRowProps {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A settings-style row for use inside a `Card`. */
export function ActionRow({ icon, label, value, isDestructive, onPress }: ActionRowProps) {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} color={color} />
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="detail" color="textSecondary">
          {value}
        </AppText>
      )}
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inset,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
