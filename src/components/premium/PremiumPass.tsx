import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PASS_COLORS } from '../../constants/premiumPass';
import { radii, shadows, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText, MaxFontScaleContext } from '../common/AppText';
import { Icon } from '../common/Icon';

const PASS_WIDTH = 272;
const PASS_HEIGHT = 168;
const COMPACT_SCALE = 0.7;
const LINE_WIDTH = 7;
const LINE_PITCH = 13;
const OUTER_CURVE = { right: 34, bottom: 46, radius: 60 };

/** An illustration of Premium as a transit card, made out to `holderName` once it is owned. */
export function PremiumPass({ holderName }: { holderName?: string }) {
  const { t } = useTranslation();
  const scale = useIsCompact() ? COMPACT_SCALE : 1;
  return (
    <MaxFontScaleContext value={1}>
      <View
        aria-hidden
        style={[
          styles.stage,
          { height: (PASS_HEIGHT + spacing.lg) * scale, transform: [{ scale }] },
        ]}
      >
        <View style={[styles.card, styles.backCard]} />
        <View style={[styles.card, styles.frontCard]}>
          {PASS_COLORS.lines.map((borderColor, index) => (
            <View
              key={borderColor}
              style={[
                styles.line,
                {
                  borderColor,
                  right: OUTER_CURVE.right + index * LINE_PITCH,
                  bottom: OUTER_CURVE.bottom + index * LINE_PITCH,
                  borderBottomRightRadius: OUTER_CURVE.radius - index * LINE_PITCH,
                },
              ]}
            />
          ))}
          <View style={styles.interchange} />
          <View style={styles.vehicle}>
            <Icon name="bus" size={24} hexColor={PASS_COLORS.card} />
            <View style={styles.badge}>
              <Icon name="diamond" size={13} hexColor={PASS_COLORS.card} />
            </View>
          </View>
          <View>
            <AppText variant="captionStrong" style={styles.text}>
              Ahí Viene
            </AppText>
            <AppText variant="title" style={styles.name}>
              {t('premium.name')}
            </AppText>
          </View>
          <AppText variant="detailStrong" numberOfLines={1} style={styles.text}>
            {holderName ?? 'Monterrey'}
          </AppText>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    width: PASS_WIDTH,
    height: PASS_HEIGHT,
    borderRadius: radii.panel,
    borderCurve: 'continuous',
  },
  backCard: { backgroundColor: PASS_COLORS.gold, transform: [{ rotate: '5deg' }] },
  frontCard: {
    justifyContent: 'space-between',
    overflow: 'hidden',
    paddingHorizontal: spacing.md + spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.inset,
    backgroundColor: PASS_COLORS.card,
    transform: [{ rotate: '-4deg' }],
    ...shadows.high,
  },
  line: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRightWidth: LINE_WIDTH,
    borderBottomWidth: LINE_WIDTH,
  },
  interchange: {
    position: 'absolute',
    left: 44,
    bottom: OUTER_CURVE.bottom - 6,
    width: 17,
    height: 45,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: PASS_COLORS.card,
    backgroundColor: PASS_COLORS.text,
  },
  vehicle: {
    position: 'absolute',
    top: 30,
    right: 24,
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: PASS_COLORS.card,
    backgroundColor: PASS_COLORS.text,
  },
  badge: {
    position: 'absolute',
    top: -10,
    right: -12,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: PASS_COLORS.card,
    backgroundColor: PASS_COLORS.gold,
  },
  text: { color: PASS_COLORS.text },
  name: { color: PASS_COLORS.gold },
});
