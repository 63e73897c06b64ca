import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAP_CONTROL_MAX_FONT_SCALE, radii, shadows, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

interface SearchBarProps {
  /** `field` sits in the panel; `floating` and the narrow `button` sit over the map. */
  variant: 'field' | 'floating' | 'button';
}

export function SearchBar({ variant }: SearchBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const label = t(variant === 'field' ? 'map.searchPrompt' : 'map.searchAnother');
  const openSearch = () => navigation.navigate('RouteSearch');

  if (variant === 'button') {
    return (
      <View style={styles.button}>
        <IconButton variant="floating" icon="search" label={label} onPress={openSearch} />
      </View>
    );
  }
  return (
    <Touchable onPress={openSearch} style={[styles.bar, styles[variant]]}>
      <Icon name="search" color="textSecondary" />
      <AppText
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAP_CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: spacing.md,
  },
  field: {
    marginHorizontal: spacing.inset,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  floating: {
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.medium,
  },
  button: { position: 'absolute', top: '100%', left: spacing.inset, marginTop: spacing.sm },
  label: { flex: 1 },
}));
