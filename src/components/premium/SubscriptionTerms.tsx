import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { PrivacyLink } from '../auth/PrivacyLink';
import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';

const TERMS_URLS = {
  app_store: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  google_play: 'https://play.google.com/about/play-terms/',
};

export function SubscriptionTerms() {
  const { t } = useTranslation();
  const { store } = useAdapters().billing;
  return (
    <View>
      <AppText variant="caption" color="textSecondary" style={styles.terms}>
        {t('premium.renewalTerms', { store: t(`premium.store.${store}`) })}
      </AppText>
      <View style={styles.links}>
        <TextLink label={t('premium.termsOfUse')} url={TERMS_URLS[store]} />
        <PrivacyLink />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: spacing.sm, textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
