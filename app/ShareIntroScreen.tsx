import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '../src/components/common/AppText';
import { Button } from '../src/components/common/Button';
import { FeatureRow } from '../src/components/common/FeatureRow';
import { Notice } from '../src/components/common/Notice';
import { StackScreen } from '../src/components/layout/StackScreen';
import { ShareIllustration } from '../src/components/trip/ShareIllustration';
import { RULES } from '../src/constants/rules.generated';
import { useAdapters } from '../src/hooks/useAdapters';
import { useCatalogue } from '../src/hooks/useCatalogue';
import { useIsCompact } from '../src/hooks/useIsCompact';
import { useStartTrip } from '../src/hooks/useStartSharing';
import type { RootStackParamList } from '../src/models/navigation';
import { markIntroSeen } from '../src/stores/tripStore';

/** Says what others see and discloses the use of background location, before any prompt. */
export function ShareIntroScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<RootStackParamList, 'ShareIntro'>) {
  const { t } = useTranslation();
  const { location, notifier } = useAdapters();
  const route = useCatalogue().getRoute(params.routeId);
  const isCompact = useIsCompact();
  const startTrip = useStartTrip();

  const consent = useMutation({
    mutationFn: async (scope: 'background' | 'foreground') => {
      const permission = await location.requestForegroundPermission();
      if (permission.status !== 'granted') return 'denied';
      if (!permission.isPrecise) return 'imprecise';
      if (scope === 'background') {
        await location.requestBackgroundPermission();
        await notifier.requestPermission(t('trip.channelName'));
      }
      markIntroSeen();
      if (navigation.isFocused()) {
        navigation.goBack();
        void startTrip(params);
      }
      return null;
    },
  });
  const failure = consent.isError ? 'unavailable' : consent.data;

  return (
    <StackScreen
      dismissal="close"
      footer={
        <>
          {failure && (
            <Notice
              message={t(`trip.failure.${failure}`)}
              action={{ label: t('common.openSettings'), onPress: location.openSettings }}
            />
          )}
          <Button
            label={t('trip.intro.accept')}
            isLoading={consent.isPending}
            onPress={() => consent.mutate('background')}
          />
          <Button
            label={t('trip.intro.foregroundOnly')}
            variant="plain"
            size="small"
            isDisabled={consent.isPending}
            onPress={() => consent.mutate('foreground')}
          />
        </>
      }
    >
      {route && !isCompact && <ShareIllustration route={route} />}
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
        {t('trip.intro.title')}
      </AppText>
      <FeatureRow
        icon="shield-checkmark"
        title={t('trip.intro.anonymousTitle')}
        detail={t('trip.intro.anonymous')}
      />
      <FeatureRow
        icon="location"
        title={t('trip.intro.backgroundTitle')}
        detail={t('trip.intro.background')}
      />
      <FeatureRow
        icon="sparkles"
        tone="live"
        title={t('trip.intro.pointsTitle')}
        detail={t('trip.intro.points', { max: RULES.tripMaxPoints })}
      />
    </StackScreen>
  );
}
