import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PrivacyLink } from '../src/components/auth/PrivacyLink';
import { AppText } from '../src/components/common/AppText';
import { Button } from '../src/components/common/Button';
import { Card } from '../src/components/common/Card';
import { FeatureRow } from '../src/components/common/FeatureRow';
import { Notice } from '../src/components/common/Notice';
import { Sheet } from '../src/components/common/Sheet';
import { StackScreen } from '../src/components/layout/StackScreen';
import { RULES } from '../src/constants/rules.generated';
import { spacing } from '../src/constants/theme';
import { useAdapters } from '../src/hooks/useAdapters';
import { useDeleteAccount } from '../src/hooks/useDeleteAccount';
import { useOpenSubscriptionManagement } from '../src/hooks/usePurchases';
import { useRequireSignIn } from '../src/hooks/useSignIn';
import { useUser } from '../src/hooks/useUser';

const STAGES = [
  { key: 'now', icon: 'lock-closed' },
  { key: 'later', icon: 'trash' },
  { key: 'final', icon: 'ban' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { store } = useAdapters().billing;
  const deletion = useDeleteAccount();
  const requireSignIn = useRequireSignIn();
  const openManagement = useOpenSubscriptionManagement();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation() {
    deletion.reset();
    setIsConfirming(true);
  }

  const isRenewing =
    user?.subscriptionStatus === 'active' || user?.subscriptionStatus === 'past_due';
  const billingNotice = (
    <Notice
      icon="card"
      message={t('deletion.billing', { store: t(`premium.store.${store}`) })}
      action={{ label: t('premium.manage'), onPress: openManagement }}
    />
  );

  return (
    <StackScreen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.continue')}
          onPress={() => requireSignIn(openConfirmation)}
        />
      }
    >
      <AppText role="heading" variant="heading">
        {t('deletion.heading')}
      </AppText>
      <Card style={styles.stages}>
        {STAGES.map(({ key, icon }) => (
          <FeatureRow
            key={key}
            icon={icon}
            tone="danger"
            title={t(`deletion.stages.${key}.title`, { days: RULES.deletionDays })}
            detail={t(`deletion.stages.${key}.description`)}
          />
        ))}
      </Card>
      {billingNotice}
      <PrivacyLink />

      {isConfirming && user && (
        <Sheet title={t('deletion.confirmTitle')} onClose={() => setIsConfirming(false)}>
          <AppText color="textSecondary">
            {t('deletion.confirmMessage', { account: user.email ?? user.displayName })}
          </AppText>
          {isRenewing && billingNotice}
          {deletion.isError && <Notice tone="danger" message={t('deletion.failed')} />}
          <Button
            variant="danger"
            icon="trash"
            label={t('deletion.confirm')}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate(user.id, { onSuccess: () => navigation.goBack() })}
          />
          <Button
            variant="neutral"
            label={t('deletion.keep')}
            isDisabled={deletion.isPending}
            onPress={navigation.goBack}
          />
        </Sheet>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  stages: { gap: spacing.md, padding: spacing.md },
});
