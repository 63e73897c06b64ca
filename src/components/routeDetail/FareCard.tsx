import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { Fare, Route } from '../../models/api';
import { parseCentavos } from '../../services/fares/calculateFare';
import { findFreeTransferModes } from '../../services/routeDetail/transferModes';
import { formatFare } from '../../utils/format';
import { formatMonth } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { PaymentPills } from '../route/PaymentPills';

function TransferRules({ fare }: { fare: Fare }) {
  const { t } = useTranslation();
  const freeModes = findFreeTransferModes(useCatalogue(), fare).map((mode) =>
    t(`common.mode.${mode}`),
  );
  const isAlwaysFree = fare.transferFree && fare.transferFreeFrom.length === 0;
  const isFreeFromModes = fare.transferFree && freeModes.length > 0;
  const percent = isAlwaysFree ? null : fare.transferDiscountPercent;

  const rules = [
    isAlwaysFree && t('routeDetail.fare.transferFree'),
    isFreeFromModes && t('routeDetail.fare.transferFreeFrom', { modes: freeModes.join(', ') }),
    percent &&
      t(
        isFreeFromModes
          ? 'routeDetail.fare.otherTransferDiscount'
          : 'routeDetail.fare.transferDiscount',
        { percent },
      ),
  ].filter(Boolean);
  if (rules.length === 0) return null;
  return (
    <>
      <Divider />
      <View style={styles.rules}>
        <Icon name="swap-horizontal" size={18} color="textSecondary" />
        <AppText variant="detail" color="textSecondary" style={styles.rulesText}>
          {rules.join(' ')}
        </AppText>
      </View>
    </>
  );
}

export function FareCard({ route }: { route: Route }) {
  const { t, i18n } = useTranslation();
  const fare = useCatalogue().getFare(route.fareId);
  const centavos = fare?.amountMXN ? parseCentavos(fare.amountMXN) : null;
  return (
    <Card>
      <View style={styles.fare}>
        <View style={styles.amountRow}>
          <AppText variant={centavos === null ? 'subheading' : 'heading'}>
            {formatFare(t, centavos)}
          </AppText>
          <View style={styles.pills}>
            <PaymentPills methods={fare?.paymentMethods ?? []} />
          </View>
        </View>
        {fare?.validFrom && (
          <AppText variant="detail" color="textSecondary">
            {t('routeDetail.fare.validFrom', { month: formatMonth(i18n.language, fare.validFrom) })}
          </AppText>
        )}
      </View>
      {fare && <TransferRules fare={fare} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  fare: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.inset },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  pills: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  rules: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  rulesText: { flex: 1, fontSize: 13, lineHeight: 18 },
});
