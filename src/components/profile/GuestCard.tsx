import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { GoogleSignInButton } from '../auth/GoogleSignInButton';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FeatureRow } from '../common/FeatureRow';

export function GuestCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {t('profile.guest.title')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('profile.guest.message')}
        </AppText>
      </View>
      <View style={styles.group}>
        <FeatureRow icon="radio" title={t('profile.guest.report')} />
        <FeatureRow icon="trophy" tone="live" title={t('profile.guest.points')} />
        <FeatureRow icon="star" tone="warning" title={t('profile.guest.favourites')} />
      </View>
      <View style={styles.group}>
        <Button
          label={t('profile.guest.register')}
          onPress={() => navigation.navigate('SignIn', { mode: 'register' })}
        />
        <Button
          label={t('profile.guest.signIn')}
          variant="tinted"
          onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
        />
        <GoogleSignInButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  heading: { gap: spacing.xs },
  group: { gap: spacing.sm },
});
