import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAP_CONTROL_MAX_FONT_SCALE, radii, shadows, spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, MaxFontScaleContext } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TripBanner } from '../trip/TripBanner';

/** The sharing and offline banners, which head every tab. The parent's `gap` separates them. */
export function StatusBanners() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  return (
    <MaxFontScaleContext value={MAP_CONTROL_MAX_FONT_SCALE}>
      <TripBanner />
      {isOffline && (
        <View style={styles.offline}>
          <Icon name="cloud-offline" size={16} color="warning" />
          <AppText
            role="alert"
            aria-live="polite"
            variant="captionStrong"
            color="warning"
            style={styles.label}
          >
            {t('common.offline')}
          </AppText>
        </View>
      )}
    </MaxFontScaleContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  offline: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.inset,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.warningTint,
    ...shadows.low,
  },
  label: { flexShrink: 1 },
}));
