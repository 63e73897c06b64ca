import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { createStylesHook } from '../../hooks/useTheme';
import type { Crowding } from '../../models/api';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const LEVELS: Crowding[] = ['low', 'medium', 'high'];

interface CrowdingPickerProps {
  value: Crowding | null;
  /** Pressing the selected level clears it. */
  onChange: (value: Crowding | null) => void;
}

export function CrowdingPicker({ value, onChange }: CrowdingPickerProps) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('report.crowdingQuestion')} style={styles.group}>
      {LEVELS.map((level, levelIndex) => {
        const isSelected = level === value;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Touchable
            key={level}
            role="radio"
            aria-checked={isSelected}
            style={[styles.tile, isSelected && styles.selectedTile]}
            onPress={() => {
              haptics.notifySelection();
              onChange(isSelected ? null : level);
            }}
          >
            <View style={styles.figures}>
              {LEVELS.map((figure, figureIndex) => (
                <View key={figure} style={figureIndex > levelIndex && styles.absentFigure}>
                  <Icon name="person" size={18} color={color} />
                </View>
              ))}
            </View>
            <AppText variant="detailStrong" color={color} style={styles.label}>
              {t(`common.crowding.${level}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.fill,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  figures: { flexDirection: 'row', gap: 2 },
  absentFigure: { opacity: 0.22 },
  label: { textAlign: 'center' },
}));
