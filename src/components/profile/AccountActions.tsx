import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useIsPremium } from '../../hooks/useIsPremium';
import { useSignOut } from '../../hooks/useSignOut';
import { ActionRow } from '../common/ActionRow';
import { Card, Divider, SectionTitle } from '../common/Card';

export function AccountActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const signOut = useMutation({ mutationFn: useSignOut() });
  return (
    <>
      <SectionTitle title={t('profile.account')} />
      <Card>
        <ActionRow
          icon="diamond-outline"
          label={t(isPremium ? 'profile.managePremium' : 'profile.goPremium')}
          onPress={() => navigation.navigate('Premium')}
        />
        <Divider />
        <ActionRow
          icon="log-out-outline"
          label={t(signOut.isPending ? 'profile.signingOut' : 'profile.signOut')}
          onPress={signOut.mutate}
        />
        <Divider />
        <ActionRow
          icon="trash-outline"
          label={t('profile.deleteData')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </>
  );
}
