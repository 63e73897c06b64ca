import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../constants/icons';
import { usePremiumOffer, type Checkout, type CheckoutStatus } from '../../hooks/useCheckout';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUser } from '../../hooks/useUser';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import type { Tone } from '../common/Pill';
import { PlanCard } from './PlanCard';

const NOTICE_STYLES: Record<CheckoutStatus | 'offline', { icon: IconName; tone: Tone }> = {
  cancelled: { icon: 'information-circle', tone: 'accent' },
  none: { icon: 'information-circle', tone: 'accent' },
  pending: { icon: 'time', tone: 'accent' },
  unverified: { icon: 'shield-checkmark', tone: 'accent' },
  offline: { icon: 'cloud-offline', tone: 'warning' },
  unavailable: { icon: 'storefront', tone: 'warning' },
  other_account: { icon: 'person-circle', tone: 'warning' },
  refused: { icon: 'card', tone: 'danger' },
  invalid: { icon: 'alert-circle', tone: 'danger' },
};

/** The price or the state of the purchase, and the one action that follows from it. */
export function CheckoutFooter({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isOffline = useIsOffline();
  const offer = usePremiumOffer();

  const renderNotice = (status: keyof typeof NOTICE_STYLES) => (
    <Notice {...NOTICE_STYLES[status]} message={t(`premium.status.${status}`)} />
  );

  // A payment exists or is on its way, so the rider must not be offered a second one.
  if (checkout.status === 'unverified' || checkout.status === 'pending') {
    return (
      <>
        {renderNotice(checkout.status)}
        <Button
          variant="tinted"
          label={t('premium.checkAgain')}
          isLoading={checkout.isChecking}
          onPress={checkout.checkAgain}
        />
      </>
    );
  }
  if (isOffline || offer.isError) {
    return (
      <>
        {renderNotice(isOffline ? 'offline' : 'unavailable')}
        {!isOffline && (
          <Button variant="tinted" label={t('common.retry')} onPress={() => void offer.refetch()} />
        )}
      </>
    );
  }
  return (
    <>
      {checkout.status && renderNotice(checkout.status)}
      {offer.data && <PlanCard displayPrice={offer.data.displayPrice} />}
      <Button
        label={user ? t('premium.subscribe') : t('premium.signInToSubscribe')}
        isLoading={offer.isPending || checkout.isBuying}
        isDisabled={checkout.isRestoring}
        onPress={() =>
          user ? checkout.buy(user.purchaseAccountId) : navigation.navigate('SignIn')
        }
      />
    </>
  );
}
