import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

/** Follows "I boarded", in place of the arrival time, which a rider on board no longer needs. */
export function ShareOffer({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.offer}>
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong" color="live">
          {t('map.shareOfferTitle')}
        </AppText>
        <AppText variant="detail">{t('map.shareOfferMessage')}</AppText>
      </View>
      <IconButton
        variant="plain"
        icon="close"
        label={t('map.dismissShareOffer')}
        onPress={onDismiss}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginTop: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.liveTint,
  },
  text: { flex: 1, gap: 2, paddingVertical: spacing.inset, paddingLeft: spacing.inset },
}));
