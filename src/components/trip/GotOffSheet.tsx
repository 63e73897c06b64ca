import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { useActiveTrip } from '../../hooks/useActiveTrip';
import { useServices } from '../../hooks/useServices';
import type { GotOffPrompt } from '../../models/trip';
import { confirmStillOnBoard } from '../../stores/tripStore';
import { Button } from '../common/Button';
import { FeatureRow } from '../common/FeatureRow';
import { Sheet } from '../common/Sheet';

const PROMPT_ICONS: Record<GotOffPrompt, IconName> = {
  exit_stop: 'flag',
  terminal: 'flag',
  stationary: 'hourglass',
};

export function GotOffSheet({ prompt }: { prompt: GotOffPrompt }) {
  const { t } = useTranslation();
  const { tripEngine } = useServices();
  const activeTrip = useActiveTrip();
  if (!activeTrip) return null;
  const keepSharing = () => confirmStillOnBoard(activeTrip.stops.length);

  return (
    <Sheet title={t('trip.prompt.title')} onClose={keepSharing}>
      <View style={styles.explanation}>
        <FeatureRow
          icon={PROMPT_ICONS[prompt]}
          title={t(`trip.prompt.${prompt}`, { stop: activeTrip.exitStop?.name })}
          detail={t('trip.prompt.reason')}
        />
      </View>
      <View style={styles.actions}>
        <Button label={t('trip.prompt.finish')} onPress={tripEngine.stop} />
        <Button label={t('trip.prompt.keepSharing')} variant="tinted" onPress={keepSharing} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingVertical: spacing.xs },
  actions: { gap: spacing.sm },
});
