import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ContributionsState } from '../../hooks/useContributions';
import { EmptyState, LoadingState } from '../common/EmptyState';

/** The loading, failed or empty state of the contribution history; nothing once it has rows. */
export function ContributionsStatus({ contributions }: { contributions: ContributionsState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, status, retry } = contributions;

  if (status === 'loading') return <LoadingState />;
  if (status !== 'ready') {
    return (
      <EmptyState
        icon={status === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={t(`profile.history.${status}Title`)}
        message={t('profile.history.errorMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (items.length > 0) return null;
  return (
    <EmptyState
      icon="sparkles-outline"
      title={t('profile.history.emptyTitle')}
      message={t('profile.history.emptyMessage')}
      action={{
        label: t('profile.history.openMap'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  );
}
