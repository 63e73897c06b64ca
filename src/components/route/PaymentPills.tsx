import { useTranslation } from 'react-i18next';

import { PAYMENT_ICONS } from '../../constants/icons';
import type { PaymentMethod } from '../../models/api';
import { Pill } from '../common/Pill';

/** One pill a method, then "No cash" where it applies. The parent lays them out. */
export function PaymentPills({ methods }: { methods: readonly PaymentMethod[] }) {
  const { t } = useTranslation();
  return (
    <>
      {methods.map((method) => (
        <Pill
          key={method}
          icon={PAYMENT_ICONS[method]}
          label={t(`common.paymentMethod.${method}`)}
        />
      ))}
      {methods.length > 0 && !methods.includes('cash') && (
        <Pill tone="warning" label={t('common.noCash')} />
      )}
    </>
  );
}
