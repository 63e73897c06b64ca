import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PrivacyLink } from '../src/components/auth/PrivacyLink';
import { ActionRow } from '../src/components/common/ActionRow';
import { AppText } from '../src/components/common/AppText';
import { Card } from '../src/components/common/Card';
import { TabScreen } from '../src/components/layout/TabScreen';
import { PastDueNotice } from '../src/components/premium/PastDueNotice';
import { AccountActions } from '../src/components/profile/AccountActions';
import { GuestCard } from '../src/components/profile/GuestCard';
import { IdentityCard } from '../src/components/profile/IdentityCard';
import { LanguageControl } from '../src/components/profile/LanguageControl';
import { RecentContributions } from '../src/components/profile/RecentContributions';
import { spacing } from '../src/constants/theme';
import { useCatalogue } from '../src/hooks/useCatalogue';
import { useIsScreenVisible } from '../src/hooks/useIsScreenVisible';
import { useRefreshUser, useUser } from '../src/hooks/useUser';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { source } = useCatalogue().network;
  const isVisible = useIsScreenVisible();
  const refreshUser = useRefreshUser();

  useEffect(() => {
    if (isVisible) void refreshUser();
  }, [isVisible, refreshUser]);

  return (
    <TabScreen title={t('common.tabs.Profile')}>
      {/* The key returns the list to its top when the rider signs in or out. */}
      <ScrollView key={user?.id} contentContainerStyle={styles.content}>
        <PastDueNotice />
        {user ? <IdentityCard user={user} /> : <GuestCard />}
        <Card>
          <ActionRow
            icon="help-circle-outline"
            label={t('profile.guide.title')}
            onPress={() => navigation.navigate('PointsGuide')}
          />
        </Card>
        {user && <RecentContributions />}
        {user && <AccountActions />}
        <LanguageControl />
        <View style={styles.footer}>
          <PrivacyLink />
          <AppText variant="caption" color="textSecondary" style={styles.source}>
            {source.isSample ? t('profile.sampleData') : t('profile.source', { name: source.name })}
          </AppText>
        </View>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  footer: { alignItems: 'center', paddingTop: spacing.sm },
  source: { textAlign: 'center' },
});
