import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../src/components/common/AppText';
import { Card, SectionTitle } from '../src/components/common/Card';
import { FeatureRow } from '../src/components/common/FeatureRow';
import { StackScreen } from '../src/components/layout/StackScreen';
import { REPORT_ICONS } from '../src/constants/icons';
import { RULES } from '../src/constants/rules.generated';
import { spacing } from '../src/constants/theme';

const EARNING_RULES = [
  { type: 'saw_pass', icon: REPORT_ICONS.saw_pass, points: RULES.sawPassPoints },
  { type: 'boarded', icon: REPORT_ICONS.boarded, points: RULES.boardedPoints },
  { type: 'trip', icon: 'radio', points: 1 },
] as const;

export function PointsGuideScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('profile.guide.title')}>
      <View style={styles.sections}>
        <SectionTitle title={t('profile.guide.earning')} />
        <Card style={styles.card}>
          {EARNING_RULES.map(({ type, icon, points }) => (
            <FeatureRow
              key={type}
              icon={icon}
              title={t(`profile.history.type.${type}`)}
              detail={t(`profile.guide.${type}`, { max: RULES.tripMaxPoints })}
              trailing={<AppText variant="heading" color="live">{`+${points}`}</AppText>}
            />
          ))}
        </Card>
        <SectionTitle title={t('profile.guide.levels')} />
        <Card style={styles.card}>
          <FeatureRow
            icon="trophy"
            tone="live"
            title={t('profile.guide.levelsTitle')}
            detail={t('profile.guide.levelsDetail')}
          />
        </Card>
        <SectionTitle title={t('profile.guide.limits')} />
        <Card style={styles.card}>
          <FeatureRow
            icon="sunny"
            tone="warning"
            title={t('profile.guide.dailyCapTitle', { max: RULES.dailyPointsCap })}
            detail={t('profile.guide.dailyCap')}
          />
          <FeatureRow
            icon="timer"
            tone="warning"
            title={t('profile.guide.intervalTitle', { minutes: RULES.reportIntervalSeconds / 60 })}
            detail={t('profile.guide.interval', { distance: RULES.reportMaxDistanceM })}
          />
        </Card>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm, marginTop: -spacing.md },
  card: { gap: spacing.md, padding: spacing.md },
});
