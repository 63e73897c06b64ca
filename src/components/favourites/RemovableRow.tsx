import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const REMOVAL_SWIPE_DISTANCE = 96;

interface RemovableRowProps {
  /** Names the row in its remove button. */
  label: string;
  /** Shows a remove button, the alternative to swiping. */
  hasRemoveButton: boolean;
  onRemove: () => void;
  onSwipingChange?: (isSwiping: boolean) => void;
  children: ReactNode;
}

/** A row that a swipe to the left removes. */
export function RemovableRow({
  label,
  hasRemoveButton,
  onRemove,
  onSwipingChange,
  children,
}: RemovableRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Swipeable
      rightThreshold={REMOVAL_SWIPE_DISTANCE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipingChange?.(true)}
      onSwipeableClose={() => onSwipingChange?.(false)}
      onSwipeableOpen={onRemove}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.swipeAction}>
          <Icon name="trash" color="onButton" />
          <AppText variant="detailStrong" color="onButton">
            {t('favourites.removeShort')}
          </AppText>
        </View>
      )}
    >
      <View style={styles.content}>{children}</View>
      {hasRemoveButton && (
        <View style={styles.removeButton}>
          <IconButton
            icon="trash-outline"
            hexColor={colors.danger}
            label={t('favourites.removeRoute', { route: label })}
            onPress={onRemove}
          />
        </View>
      )}
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  content: { flex: 1 },
  removeButton: { paddingRight: spacing.inset },
  swipeAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: spacing.md,
    backgroundColor: colors.dangerButton,
  },
}));
