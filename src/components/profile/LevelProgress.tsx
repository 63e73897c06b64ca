import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RULES } from '../../constants/rules.generated';
import { spacing } from '../../constants/theme';
import type { User } from '../../models/api';
import { formatInteger } from '../../utils/format';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

interface LevelProgressProps {
  user: User;
  variant?: 'title' | 'subheading';
}

export function LevelProgress({ user, variant = 'title' }: LevelProgressProps) {
  const { t } = useTranslation();
  const { level, points, pointsToday, levelStartPoints, nextLevelPoints } = user;
  const nextLevel = level + 1;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant={variant}>{t('profile.level', { level })}</AppText>
        <AppText variant="bodyStrong">{t('common.points', { count: points })}</AppText>
      </View>
      <ProgressBar
        value={(points - levelStartPoints) / (nextLevelPoints - levelStartPoints)}
        label={t('profile.levelProgress', { level: nextLevel })}
      />
      <View style={styles.row}>
        <AppText variant="detail" color="textSecondary">
          {t('profile.toNextLevel', {
            points: formatInteger(nextLevelPoints - points),
            level: nextLevel,
          })}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('profile.today', { points: pointsToday, max: RULES.dailyPointsCap })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
