import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MODE_ICONS } from '../../constants/icons';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { createStylesHook } from '../../hooks/useTheme';
import type { TransitMode } from '../../models/api';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const MODES = [null, 'bus', 'transmetro', 'metro'] as const;

interface ModeFilterProps {
  /** Null selects every mode. */
  value: TransitMode | null;
  onChange: (mode: TransitMode | null) => void;
}

export function ModeFilter({ value, onChange }: ModeFilterProps) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('common.modeFilter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.chips}
      >
        {MODES.map((mode) => {
          const isSelected = mode === value;
          const color = isSelected ? 'onInverse' : 'text';
          return (
            <Touchable
              key={mode ?? 'all'}
              role="radio"
              aria-checked={isSelected}
              style={styles.target}
              onPress={() => {
                haptics.notifySelection();
                onChange(mode);
              }}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                {/* Transmetro shares the bus glyph, which would not tell the two chips apart. */}
                {mode !== null && mode !== 'transmetro' && (
                  <Icon name={MODE_ICONS[mode]} size={14} color={color} />
                )}
                <AppText variant="detailStrong" color={color} style={styles.label}>
                  {mode === null ? t('common.allModes') : t(`common.mode.${mode}`)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chips: { gap: 6, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    backgroundColor: colors.fillStrong,
  },
  selectedChip: { backgroundColor: colors.inverse },
  label: { fontSize: 13 },
}));
