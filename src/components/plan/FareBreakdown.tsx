import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PlanOption } from '../../models/plan';
import { formatFare } from '../../utils/format';
import { AppText } from '../common/AppText';
import { PaymentPills } from '../route/PaymentPills';
import { RouteBadge } from '../route/RouteBadge';

/** The fare and payment methods of each leg. */
export function FareBreakdown({ option: { legs, fare } }: { option: PlanOption }) {
  const { t } = useTranslation();
  return (
    <View style={styles.breakdown}>
      <AppText role="heading" variant="detailStrong" color="textSecondary">
        {t('plan.fareTitle')}
      </AppText>
      {fare.legs.map(({ centavos, isFreeTransfer, paymentMethods }, legIndex) => (
        <View key={legIndex} style={styles.leg}>
          <View style={styles.row}>
            <RouteBadge route={legs[legIndex].route} size="small" />
            <AppText variant="detail" numberOfLines={1} style={styles.name}>
              {legs[legIndex].route.name}
            </AppText>
            <AppText variant="detailStrong">
              {isFreeTransfer ? t('plan.freeTransfer') : formatFare(t, centavos)}
            </AppText>
          </View>
          <View style={styles.pills}>
            <PaymentPills methods={paymentMethods} />
          </View>
        </View>
      ))}
      {fare.discountedCentavos !== null && (
        <AppText variant="detail">
          {t('plan.discountedFare', { fare: formatFare(t, fare.discountedCentavos) })}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('plan.estimateNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: 10 },
  leg: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
