import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { useRiderLocation } from '../../hooks/useRiderLocation';
import { EmptyState, LoadingState } from '../common/EmptyState';

/** Explains why there is no position to search from, and offers the next step. */
export function LocationState() {
  const { status, requestAccess } = useRiderLocation();
  const { t } = useTranslation();
  const { location } = useAdapters();
  const openSettings = { label: t('common.openSettings'), onPress: location.openSettings };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === 'locating' && <LoadingState message={t('nearby.locating')} />}
      {status === 'undetermined' && (
        <EmptyState
          icon="navigate"
          title={t('nearby.undetermined.title')}
          message={t('nearby.undetermined.message')}
          action={{ label: t('nearby.undetermined.action'), onPress: requestAccess }}
        />
      )}
      {(status === 'denied' || status === 'unavailable') && (
        <EmptyState
          icon="location-outline"
          title={t(`nearby.${status}.title`)}
          message={t(`nearby.${status}.message`)}
          action={openSettings}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
