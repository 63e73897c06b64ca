import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { Contribution } from '../../models/api';
import { formatDay, formatTime } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RouteBadge } from '../route/RouteBadge';

export function ContributionRow({
  contribution,
  nowMs,
}: {
  contribution: Contribution;
  nowMs: number;
}) {
  const { t, i18n } = useTranslation();
  const { type, routeId, amount, durationSeconds, createdAt } = contribution;
  const route = useCatalogue().getRoute(routeId);
  const details = [`${formatDay(t, i18n.language, createdAt, nowMs)}, ${formatTime(createdAt)}`];
  if (durationSeconds !== null) {
    details.push(t('profile.history.minutes', { minutes: Math.floor(durationSeconds / 60) }));
  }

  return (
    <View accessible style={styles.row}>
      <View style={styles.badge}>
        {route ? <RouteBadge route={route} /> : <Icon name="bus-outline" color="textSecondary" />}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t(`profile.history.type.${type}`)}</AppText>
        <AppText variant="detail" color="textSecondary">
          {details.join(' · ')}
        </AppText>
      </View>
      <AppText
        variant="bodyStrong"
        color={amount > 0 ? 'live' : 'textSecondary'}
      >{`+${amount}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inset,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  badge: { minWidth: 44, alignItems: 'center' },
  text: { flex: 1 },
});
