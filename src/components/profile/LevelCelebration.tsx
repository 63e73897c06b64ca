import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { radii, shadows, spacing, spring, type ColorName } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { useSessionStore } from '../../stores/sessionStore';
import { AppText } from '../common/AppText';

const CELEBRATION_DURATION_MS = 3_000;
const BACKDROP_OPACITY = 0.5;
const RAY_COUNT = 12;
const RAY_COLORS: ColorName[] = ['accent', 'live', 'danger'];

function CelebrationCard({ level, onFinish }: { level: number; onFinish: (level: null) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const styles = useStyles();
  const title = t('trip.levelUp.title', { level });
  const entrance = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: entrance.get() * BACKDROP_OPACITY }));
  const cardStyle = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ scale: 0.8 + entrance.get() * 0.2 }],
  }));
  const raysStyle = useAnimatedStyle(() => ({
    transform: [{ scale: entrance.get() }, { rotate: `${entrance.get() * 90}deg` }],
  }));

  useEffect(() => {
    entrance.set(withSpring(1, spring));
    haptics.notifySuccess();
    AccessibilityInfo.announceForAccessibility(title);
    const timeout = setTimeout(() => onFinish(null), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [entrance, haptics, onFinish, title]);

  return (
    <View style={styles.overlay}>
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <Animated.View style={[styles.card, cardStyle]}>
        <View aria-hidden style={styles.emblem}>
          <Animated.View style={[styles.rays, raysStyle]}>
            {Array.from({ length: RAY_COUNT }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.ray,
                  {
                    backgroundColor: colors[RAY_COLORS[index % RAY_COLORS.length]],
                    transform: [
                      { rotate: `${(index * 360) / RAY_COUNT}deg` },
                      { translateY: index % 2 === 0 ? -60 : -52 },
                    ],
                  },
                ]}
              />
            ))}
          </Animated.View>
          <View style={styles.medal}>
            <AppText variant="display" color="onButton" maxFontSizeMultiplier={1}>
              {level}
            </AppText>
          </View>
        </View>
        <AppText role="alert" variant="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary" style={styles.text}>
          {t('trip.levelUp.message')}
        </AppText>
      </Animated.View>
    </View>
  );
}

/** Briefly shows each level that the user reaches, without blocking touches. */
export function LevelCelebration({ isDeferred }: { isDeferred: boolean }) {
  const [reachedLevel, setReachedLevel] = useState<number | null>(null);

  useEffect(
    () =>
      useSessionStore.subscribe(({ user }, { user: previousUser }) => {
        if (!user || user.id !== previousUser?.id) setReachedLevel(null);
        else if (user.level > previousUser.level) setReachedLevel(user.level);
      }),
    [],
  );

  if (reachedLevel === null || isDeferred) return null;
  return <CelebrationCard level={reachedLevel} onFinish={setReachedLevel} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.high,
  },
  emblem: {
    width: 140,
    height: 140,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rays: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  ray: { position: 'absolute', width: 6, height: 14, borderRadius: radii.pill },
  medal: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.button,
  },
  text: { textAlign: 'center' },
}));
