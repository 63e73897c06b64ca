import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { haptics } = useAdapters();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.notifySelection();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="detailStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={3}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control + 2,
    backgroundColor: colors.fillStrong,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  selectedSegment: { backgroundColor: isDark ? colors.border : colors.surface, ...shadows.low },
  label: { textAlign: 'center' },
}));
