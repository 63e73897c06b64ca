import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CredentialsForm } from '../src/components/auth/CredentialsForm';
import { GoogleSignInButton } from '../src/components/auth/GoogleSignInButton';
import { PrivacyLink } from '../src/components/auth/PrivacyLink';
import { AppText } from '../src/components/common/AppText';
import { Notice } from '../src/components/common/Notice';
import { SegmentedControl } from '../src/components/common/SegmentedControl';
import { StackScreen } from '../src/components/layout/StackScreen';
import { spacing } from '../src/constants/theme';
import { useUser } from '../src/hooks/useUser';
import type { RootStackParamList } from '../src/models/navigation';
import { setPendingAction, useSignInStore } from '../src/stores/sessionStore';

const MODES = ['signIn', 'register'] as const;

export function SignInScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'SignIn'>) {
  const { t } = useTranslation();
  const isSignedIn = useUser() !== null;
  const [mode, setMode] = useState(route.params?.mode ?? 'signIn');

  useEffect(
    () => navigation.addListener('beforeRemove', () => setPendingAction(null)),
    [navigation],
  );

  useEffect(() => {
    if (!isSignedIn) return;
    const { pendingAction } = useSignInStore.getState();
    Keyboard.dismiss();
    navigation.goBack();
    pendingAction?.();
  }, [isSignedIn, navigation]);

  return (
    <StackScreen dismissal="close">
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {t(`auth.title.${mode}`)}
        </AppText>
        <AppText color="textSecondary">{t('auth.introduction')}</AppText>
      </View>
      {route.params?.isSessionExpired && <Notice icon="time" message={t('auth.sessionExpired')} />}
      <SegmentedControl
        label={t('auth.modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`auth.mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <CredentialsForm isRegistering={mode === 'register'} />
      <GoogleSignInButton />
      <PrivacyLink />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginTop: -spacing.sm },
});
